import { z } from 'zod';
import { getGeometryBounds } from '../domain/bounds';
import { computeGeometryArea } from '../domain/geometry';
import type { FiscalSubdivision, Locality } from '../domain/matrix';
import type { Parcel } from '../domain/parcel';
import { compareText } from '../domain/text';
import type { ApiClients } from './apiClients';
import { CADASTRE_NAMESPACE } from './cadastreLayers';
import { matchAll, matchBounds, matchEqual } from './cql';
import { parseMultiPolygon } from './parseGeometry';
import { optionalTextSchema, parseJsonReply, parseRecords } from './parseReply';
import { formatToponym } from './toponym';
import type { WfsLayer } from './wfsClient';

export type MatrixSource = {
  /** Returns every lieu-dit of the municipality: Etalab has no spatial query. */
  listLocalities(inseeCode: string): Promise<Locality[]>;
  /** Sorted by letter. */
  listSubdivisions(parcel: Parcel): Promise<FiscalSubdivision[]>;
};

const subdivisionSchema = z.object({ lettre: optionalTextSchema });

const SUBDIVISION_LAYER: WfsLayer<FiscalSubdivision> = {
  source: 'cadastre',
  typeName: `${CADASTRE_NAMESPACE}:subdivision_fiscale`,
  propertyNames: ['lettre', 'geom'],
  parseFeature(feature) {
    const properties = subdivisionSchema.safeParse(feature.properties).data;
    const geometry = parseMultiPolygon(feature.geometry);
    if (!properties || !geometry) return null;
    return { letter: properties.lettre, measuredAreaM2: computeGeometryArea(geometry), geometry };
  },
};

const collectionSchema = z.object({ features: z.array(z.unknown()) });

const localitySchema = z.object({
  properties: z.object({ nom: optionalTextSchema }),
  geometry: z.unknown(),
});

function parseLocality(item: unknown): Locality | null {
  const feature = localitySchema.safeParse(item).data;
  const geometry = parseMultiPolygon(feature?.geometry);
  if (!feature || !geometry) return null;
  const name = feature.properties.nom;
  return { name: name && formatToponym(name), geometry };
}

export function createMatrixSource({ http, wfs }: ApiClients): MatrixSource {
  return {
    async listLocalities(inseeCode) {
      const municipalityPath = `/bundler/cadastre-etalab/communes/${encodeURIComponent(inseeCode)}`;
      const { status, body } = await http.fetchText({
        source: 'cadastre',
        endpoint: 'etalabCadastre',
        path: `${municipalityPath}/geojson/lieux_dits`,
        // A municipality without a mapped lieu-dit has no file.
        acceptedStatuses: [404],
      });
      if (status === 404) return [];
      const { features } = parseJsonReply('cadastre', body, collectionSchema);
      const { records } = await parseRecords('cadastre', features, parseLocality);
      return records;
    },

    async listSubdivisions(parcel) {
      // The bounds let the service use its spatial index; a filter on an id alone can time out.
      const filter = matchAll([
        matchBounds('geom', getGeometryBounds(parcel.geometry)),
        matchEqual('idu_parcel', parcel.id),
      ]);
      const { records } = await wfs.listFeatures(SUBDIVISION_LAYER, filter);
      return records.sort((first, second) => compareText(first.letter ?? '', second.letter ?? ''));
    },
  };
}
