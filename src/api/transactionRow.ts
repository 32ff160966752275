import { z } from 'zod';
import type { LandUse, PremisesType, TransactionKind, TransactionRow } from '../domain/transaction';
import { formatStreetName } from './toponym';

const rowSchema = z.object({
  id_mutation: z.string().min(1),
  date_mutation: z.iso.date(),
  nature_mutation: z.string().nullish(),
  valeur_fonciere: z.number().nullable(),
  id_parcelle: z.string(),
  nom_commune: z.string().nullish(),
  adresse_numero: z.number().nullish(),
  adresse_suffixe: z.string().nullish(),
  adresse_nom_voie: z.string().nullish(),
  code_type_local: z.string().nullish(),
  surface_reelle_bati: z.number().nullish(),
  code_nature_culture: z.string().nullish(),
  nature_culture: z.string().nullish(),
  code_nature_culture_speciale: z.string().nullish(),
  nature_culture_speciale: z.string().nullish(),
  surface_terrain: z.number().nullish(),
  longitude: z.number().nullish(),
  latitude: z.number().nullish(),
});
type DvfRow = z.infer<typeof rowSchema>;

const KINDS_BY_NATURE: Record<string, TransactionKind> = {
  Vente: 'sale',
  "Vente en l'état futur d'achèvement": 'offPlanSale',
  'Vente terrain à bâtir': 'buildingLandSale',
  Adjudication: 'auction',
  Echange: 'exchange',
  Expropriation: 'expropriation',
};

const PREMISES_TYPES_BY_CODE: Record<string, PremisesType> = {
  1: 'house',
  2: 'flat',
  3: 'outbuilding',
  4: 'commercial',
};

/** The tax office gives unnumbered premises a fictitious house number from this value up. */
const FIRST_FICTITIOUS_HOUSE_NUMBER = 5000;

function parseAddress(row: DvfRow): string | null {
  if (!row.adresse_nom_voie) return null;
  const street = formatStreetName(row.adresse_nom_voie);
  if (!row.adresse_numero || row.adresse_numero >= FIRST_FICTITIOUS_HOUSE_NUMBER) return street;
  return `${row.adresse_numero}${row.adresse_suffixe ?? ''} ${street}`;
}

function parseLandUse(row: DvfRow): LandUse | null {
  if (!row.code_nature_culture) return null;
  const name = row.nature_culture || row.code_nature_culture;
  const label = name.charAt(0).toUpperCase() + name.slice(1);
  return {
    code: [row.code_nature_culture, row.code_nature_culture_speciale].filter(Boolean).join('-'),
    label: row.nature_culture_speciale ? `${label} (${row.nature_culture_speciale})` : label,
    areaM2: row.surface_terrain || null,
  };
}

/** Returns null for a malformed row. */
export function parseTransactionRow(item: unknown): TransactionRow | null {
  const row = rowSchema.safeParse(item).data;
  if (!row) return null;
  const { latitude: lat, longitude: lon } = row;
  return {
    transactionId: row.id_mutation,
    date: row.date_mutation,
    kind: KINDS_BY_NATURE[row.nature_mutation ?? ''] ?? 'other',
    price: row.valeur_fonciere,
    parcelId: row.id_parcelle,
    point: typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : null,
    address: parseAddress(row),
    municipality: row.nom_commune || null,
    premisesType: PREMISES_TYPES_BY_CODE[row.code_type_local ?? ''] ?? null,
    builtSurfaceM2: row.surface_reelle_bati || null,
    landUse: parseLandUse(row),
  };
}
