import { z } from 'zod';
import { getGeometryBounds } from '../domain/bounds';
import { deduplicateByKey } from '../domain/collections';
import { toLatLon } from '../domain/geo';
import { isInseeCode } from '../domain/inseeCode';
import type { Municipality } from '../domain/municipality';
import type { ApiClients } from './apiClients';
import { parseMultiPolygon } from './parseGeometry';
import { parseRecords } from './parseReply';

export type MunicipalitySource = {
  /**
   * Searches by name, or by five-character code. INSEE codes and postcodes overlap, so a code
   * returns the municipality with that INSEE code first, then those with that postcode.
   */
  searchMunicipalities(text: string, signal?: AbortSignal): Promise<Municipality[]>;
  /** Returns the INSEE codes that the commune, or the communes merged into it, had before. */
  listFormerCodes(inseeCode: string, signal?: AbortSignal): Promise<string[]>;
};

const NAME_RESULT_COUNT = 15;
/** A rural postcode serves up to 46 communes. */
const POSTCODE_RESULT_COUNT = 60;

const communeSchema = z.object({
  code: z.string().refine(isInseeCode),
  nom: z.string(),
  codesPostaux: z.array(z.string()).default([]),
  centre: z.object({ coordinates: z.tuple([z.number(), z.number()]) }).nullish(),
  bbox: z.unknown().optional(),
});

const formerCodesSchema = z.array(z.object({ anciensCodes: z.array(z.string()).default([]) }));

function parseMunicipality(item: unknown): Municipality | null {
  const commune = communeSchema.safeParse(item).data;
  if (!commune) return null;
  const boundingPolygon = parseMultiPolygon(commune.bbox);
  return {
    inseeCode: commune.code,
    name: commune.nom,
    postcodes: commune.codesPostaux,
    center: commune.centre ? toLatLon(commune.centre.coordinates) : null,
    bounds: boundingPolygon && getGeometryBounds(boundingPolygon),
  };
}

/** Finds a postcode or an INSEE code in text such as `75 018` or `Blassac 43380`. */
function findCode(text: string): string | undefined {
  const words = text
    .toUpperCase()
    .replace(/(\d)\s+(\d{3})\b/, '$1$2')
    .split(/\W+/);
  return words.find(isInseeCode);
}

/** Removes a department in brackets, and writes `18ème` as the official `18e`. */
function cleanName(text: string): string {
  return text
    .replace(/\(.*\)/, '')
    .replace(/(\d)\s*[eè]me\b/i, '$1e')
    .trim();
}

export function createMunicipalitySource({ http }: ApiClients): MunicipalitySource {
  async function listMunicipalities(
    filterParams: Record<string, string>,
    signal?: AbortSignal,
  ): Promise<Municipality[]> {
    const params = {
      type: 'commune-actuelle,arrondissement-municipal',
      fields: Object.keys(communeSchema.shape).join(','),
      limit: String(NAME_RESULT_COUNT),
      ...filterParams,
    };
    const items = await http.fetchJson(
      { source: 'municipalities', endpoint: 'municipalities', path: '/communes', params, signal },
      z.array(z.unknown()),
    );
    const { records } = await parseRecords('municipalities', items, parseMunicipality);
    return records;
  }

  return {
    async searchMunicipalities(text, signal) {
      const code = findCode(text);
      if (!code) {
        const name = cleanName(text);
        return name === '' ? [] : listMunicipalities({ nom: name, boost: 'population' }, signal);
      }
      const matches = await Promise.all([
        listMunicipalities({ code }, signal),
        listMunicipalities({ codePostal: code, limit: String(POSTCODE_RESULT_COUNT) }, signal),
      ]);
      return deduplicateByKey(matches.flat(), (municipality) => municipality.inseeCode);
    },

    async listFormerCodes(inseeCode, signal) {
      const params = { code: inseeCode, fields: 'anciensCodes', limit: '1' };
      const [commune] = await http.fetchJson(
        { source: 'municipalities', endpoint: 'municipalities', path: '/communes', params, signal },
        formerCodesSchema,
      );
      return commune?.anciensCodes.filter(isInseeCode) ?? [];
    },
  };
}
