import { z } from 'zod';
import {
  HAZARD_TYPES,
  type Exposure,
  type Hazard,
  type HazardFamily,
  type HazardType,
  type RiskLevel,
  type RiskSummary,
} from '../domain/risk';
import { normalizeText } from '../domain/text';
import { optionalTextSchema } from './parseReply';
import { toHttpsUrl } from './url';

const REPLY_KEYS: Record<HazardType, string> = {
  flood: 'inondation',
  groundwater: 'remonteeNappe',
  coastal: 'risqueCotier',
  earthquake: 'seisme',
  landslide: 'mouvementTerrain',
  coastalErosion: 'reculTraitCote',
  clay: 'retraitGonflementArgile',
  avalanche: 'avalanche',
  wildfire: 'feuForet',
  volcano: 'eruptionVolcanique',
  cyclone: 'cyclone',
  radon: 'radon',
  industrialSite: 'icpe',
  nuclear: 'nucleaire',
  pipeline: 'canalisationsMatieresDangereuses',
  soilPollution: 'pollutionSols',
  damFailure: 'ruptureBarrage',
  mining: 'risqueMinier',
};

const LEVELS_BY_WORD: Record<string, RiskLevel> = {
  faible: 'low',
  modere: 'moderate',
  important: 'high',
};

const entrySchema = z.object({
  /** Describes the municipality, not the address. */
  present: z.boolean().nullish(),
  libelle: optionalTextSchema,
  libelleStatutCommune: optionalTextSchema,
  libelleStatutAdresse: optionalTextSchema,
});
type HazardEntry = z.infer<typeof entrySchema>;

const entriesSchema = z.record(z.string(), entrySchema.nullable()).nullish();

function parseExposure(
  entry: HazardEntry | null,
  field: 'libelleStatutAdresse' | 'libelleStatutCommune',
): Exposure {
  const statusText = normalizeText(entry?.[field] ?? '');
  if (statusText === '' && entry?.present === false) return { status: 'notListed' };
  if (statusText === 'risque non concerne') return { status: 'notConcerned' };
  const match = /^risque (?:existant|concerne)(?: (.+))?$/.exec(statusText);
  if (!match) return { status: 'notEstablished' };
  return { status: 'concerned', level: LEVELS_BY_WORD[match[1] ?? ''] ?? null };
}

/** Returns every known hazard of `family`, even when `entries` lacks it, then the unknown ones. */
function parseHazards(family: HazardFamily, entries: Record<string, HazardEntry | null>): Hazard[] {
  const typesByKey = new Map(HAZARD_TYPES[family].map((type) => [REPLY_KEYS[type], type]));
  const keys = new Set([...typesByKey.keys(), ...Object.keys(entries)]);
  return [...keys].map((key) => {
    const entry = entries[key] ?? null;
    return {
      type: typesByKey.get(key) ?? null,
      providerLabel: entry?.libelle ?? key,
      family,
      atAddress: parseExposure(entry, 'libelleStatutAdresse'),
      inMunicipality: parseExposure(entry, 'libelleStatutCommune'),
    };
  });
}

/** Parses to null when the reply lists no hazard. */
export const riskSummarySchema = z
  .object({
    adresse: z.object({ libelle: optionalTextSchema }).nullish(),
    commune: z.object({ codeInsee: optionalTextSchema }).nullish(),
    url: optionalTextSchema,
    risquesNaturels: entriesSchema,
    risquesTechnologiques: entriesSchema,
  })
  .transform((reply): RiskSummary | null => {
    const naturalEntries = reply.risquesNaturels ?? {};
    const technologicalEntries = reply.risquesTechnologiques ?? {};
    if (Object.keys({ ...naturalEntries, ...technologicalEntries }).length === 0) return null;
    return {
      hazards: [
        ...parseHazards('natural', naturalEntries),
        ...parseHazards('technological', technologicalEntries),
      ],
      address: reply.adresse?.libelle ?? null,
      inseeCode: reply.commune?.codeInsee ?? null,
      url: toHttpsUrl(reply.url),
    };
  });
