import type { LatLon } from './geo';
import { getDepartmentCode } from './inseeCode';
import type { ParcelReference } from './parcelReference';

/** Alsace-Moselle and Mayotte have their own land registers, which DVF does not include. */
const UNCOVERED_DEPARTMENT_CODES = ['57', '67', '68', '976'];

/** The unit in which DVF is requested. */
export type CadastralSection = Omit<ParcelReference, 'number'>;

export type TransactionKind =
  'sale' | 'offPlanSale' | 'auction' | 'buildingLandSale' | 'exchange' | 'expropriation' | 'other';

/** The premises that have a floor area, and so a price per m². */
export const PROPERTY_TYPES = ['house', 'flat', 'commercial'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];
export type PremisesType = PropertyType | 'outbuilding';

/** One fiscal land use within a parcel. `label` is the tax office's French term. */
export type LandUse = { code: string; label: string; areaM2: number | null };

/** One DVF row: a combination of premises and a land use on one parcel of a transaction. */
export type TransactionRow = {
  /** Changes with each DVF delivery, so it is never stored. */
  transactionId: string;
  date: string;
  kind: TransactionKind;
  /** In euros, for the whole transaction. */
  price: number | null;
  parcelId: string;
  /** The centroid of the parcel. */
  point: LatLon | null;
  address: string | null;
  municipality: string | null;
  premisesType: PremisesType | null;
  builtSurfaceM2: number | null;
  landUse: LandUse | null;
};

export type TransactionParcel = { id: string; point: LatLon | null; landUses: LandUse[] };

/** The contribution of one transaction to the medians. */
export type PriceSample = { propertyType: PropertyType; pricePerM2: number };

export type Transaction = Pick<
  TransactionRow,
  'date' | 'kind' | 'price' | 'address' | 'municipality'
> & {
  id: string;
  parcels: TransactionParcel[];
  premisesCounts: Record<PremisesType, number>;
  builtSurfaceM2: number | null;
  landSurfaceM2: number | null;
  /** Set only for the sale of a single house, flat or commercial unit. */
  pricePerM2: number | null;
  priceSample: PriceSample | null;
};

/** `skippedCount` is the number of malformed rows that were left out. */
export type ParcelTransactions =
  | { status: 'notCovered' }
  | { status: 'covered'; transactions: Transaction[]; skippedCount: number };

export function isCoveredByDvf(inseeCode: string): boolean {
  return !UNCOVERED_DEPARTMENT_CODES.includes(getDepartmentCode(inseeCode));
}

export function formatSectionId({ inseeCode, prefix, section }: CadastralSection): string {
  return `${inseeCode}${prefix}${section}`;
}

/** Returns the types that name a transaction: outbuildings count only when sold alone. */
export function listMainPremisesTypes({ premisesCounts }: Transaction): PremisesType[] {
  const propertyTypes = PROPERTY_TYPES.filter((type) => premisesCounts[type] > 0);
  if (propertyTypes.length > 0) return propertyTypes;
  return premisesCounts.outbuilding > 0 ? ['outbuilding'] : [];
}
