import { z } from 'zod';
import {
  BUILDING_TYPES,
  ENERGY_CLASSES,
  type BuildingType,
  type Diagnostic,
} from '../domain/diagnostic';
import type { LatLon } from '../domain/geo';
import {
  buildRowAddress,
  splitStreetAddress,
  type RowAddress,
} from '../domain/prospecting/rowAddress';

export const BUILDING_TYPE_VALUES: Record<BuildingType, string> = {
  house: 'maison',
  flat: 'appartement',
  building: 'immeuble',
};

const lineSchema = z.object({
  numero_dpe: z.string(),
  etiquette_dpe: z.enum(ENERGY_CLASSES),
  etiquette_ges: z.string().nullish(),
  date_etablissement_dpe: z.iso.date(),
  type_batiment: z.string().nullish(),
  surface_habitable_logement: z.number().nullish(),
  surface_habitable_immeuble: z.number().nullish(),
  conso_5_usages_par_m2_ep: z.number().nullish(),
  periode_construction: z.string().nullish(),
  adresse_ban: z.string().nullish(),
  adresse_brut: z.string().nullish(),
  code_postal_ban: z.string().nullish(),
  nom_commune_ban: z.string().nullish(),
  code_insee_ban: z.string().nullish(),
  numero_dpe_remplace: z.string().nullish(),
  _geopoint: z.string().nullish(),
});
type DiagnosticLine = z.infer<typeof lineSchema>;

export const DIAGNOSTIC_FIELDS = Object.keys(lineSchema.shape);

/** Captures the street line, the postcode and the municipality. */
const ADDRESS_LABEL_REGEX = /^(.*?)[\s,]+(\d{5})\s+(.+)$/;

/** The geocoded label loses the house number when only the street matched; the typed one keeps it. */
function parseAddress(line: DiagnosticLine): RowAddress {
  const [, geocodedLine = '', postcode = '', municipality = ''] =
    ADDRESS_LABEL_REGEX.exec(line.adresse_ban ?? '') ?? [];
  const locality = {
    postcode: line.code_postal_ban ?? postcode,
    municipality: line.nom_commune_ban ?? municipality,
    inseeCode: line.code_insee_ban ?? '',
  };
  const geocodedAddress = buildRowAddress(splitStreetAddress(geocodedLine), locality);
  if (geocodedAddress.precision === 'exact') return geocodedAddress;

  const typedAddress = splitStreetAddress(
    line.adresse_brut?.replace(ADDRESS_LABEL_REGEX, '$1') ?? '',
  );
  if (typedAddress.street === '') return geocodedAddress;
  return { ...typedAddress, ...locality, precision: 'street' };
}

/** `text` is `lat,lon`, the reverse of the request parameters. */
function parseGeopoint(text: string): LatLon | null {
  const [lat, lon] = text.split(',').map(Number);
  return lat && lon ? { lat, lon } : null;
}

/** Reads `avant 1948`, `1948-1974` and `après 2021`. */
function parseConstructionPeriod(text: string): Diagnostic['constructionPeriod'] {
  const [firstYear, secondYear = null] = text.match(/\d{4}/g)?.map(Number) ?? [];
  if (firstYear === undefined) return null;
  if (text.startsWith('avant')) return { startYear: null, endYear: firstYear };
  return { startYear: firstYear, endYear: secondYear };
}

export function parseDiagnostic(item: unknown): Diagnostic | null {
  const line = lineSchema.safeParse(item).data;
  if (!line) return null;
  const buildingType =
    BUILDING_TYPES.find((type) => BUILDING_TYPE_VALUES[type] === line.type_batiment) ?? null;
  const livingAreaM2 =
    buildingType === 'building' ? line.surface_habitable_immeuble : line.surface_habitable_logement;
  return {
    id: line.numero_dpe,
    energyClass: line.etiquette_dpe,
    emissionsClass: ENERGY_CLASSES.find((value) => value === line.etiquette_ges) ?? null,
    date: line.date_etablissement_dpe,
    buildingType,
    livingAreaM2: livingAreaM2 || null,
    consumptionKwhPerM2: line.conso_5_usages_par_m2_ep ?? null,
    constructionPeriod: parseConstructionPeriod(line.periode_construction ?? ''),
    replacedId: line.numero_dpe_remplace || null,
    address: parseAddress(line),
    point: parseGeopoint(line._geopoint ?? ''),
  };
}
