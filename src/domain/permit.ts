import { deduplicateByKey } from './collections';
import { stripLeadingZeros, type ParcelReference } from './parcelReference';

export const PERMIT_KINDS = ['PC', 'DP', 'PA', 'PD'] as const;
export type PermitKind = (typeof PERMIT_KINDS)[number];

/** `granted` only means that no later event was reported. */
export const PERMIT_STATUSES = ['granted', 'started', 'completed', 'cancelled'] as const;
export type PermitStatus = (typeof PERMIT_STATUSES)[number];

export const PROJECT_TYPES = ['newBuilding', 'existingBuilding'] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

export type PremisesUse =
  | 'housing'
  | 'hotel'
  | 'offices'
  | 'retail'
  | 'industry'
  | 'agriculture'
  | 'warehouse'
  | 'publicService';

/** A permit cites a parcel without its prefix, as it was numbered at filing time. */
export type CitedParcel = Pick<ParcelReference, 'section' | 'number'>;

/** A granted planning authorisation, as declared. */
export type Permit = {
  /** The kind and the number: permits of different kinds can share a number. */
  id: string;
  kind: PermitKind;
  number: string;
  status: PermitStatus | null;
  /** The date on which it was granted. */
  date: string;
  worksStartDate: string | null;
  worksEndDate: string | null;
  projectType: ProjectType | null;
  dwellingCount: number | null;
  housingAreaM2: number | null;
  premisesAreaM2: number | null;
  premisesUse: PremisesUse | null;
  landAreaM2: number | null;
  /** Only a legal entity with a SIREN. */
  applicant: { name: string; siren: string } | null;
  /** The arrondissement when it is known; otherwise the commune's code at filing time. */
  inseeCode: string;
  /** The three address fields are empty when not declared. */
  houseNumber: string;
  street: string;
  postcode: string;
  citedParcels: CitedParcel[];
};

function mergePermitPair(first: Permit, second: Permit): Permit {
  const { houseNumber, street } = first.street ? first : second;
  return {
    ...first,
    houseNumber,
    street,
    postcode: first.postcode || second.postcode,
    status: first.status ?? second.status,
    worksStartDate: first.worksStartDate ?? second.worksStartDate,
    worksEndDate: first.worksEndDate ?? second.worksEndDate,
    projectType: first.projectType ?? second.projectType,
    dwellingCount: first.dwellingCount ?? second.dwellingCount,
    housingAreaM2: first.housingAreaM2 ?? second.housingAreaM2,
    premisesAreaM2: first.premisesAreaM2 ?? second.premisesAreaM2,
    premisesUse: first.premisesUse ?? second.premisesUse,
    landAreaM2: first.landAreaM2 ?? second.landAreaM2,
    applicant: first.applicant ?? second.applicant,
    citedParcels: deduplicateByKey(
      [...first.citedParcels, ...second.citedParcels],
      formatCitedParcel,
    ),
  };
}

/** Returns one permit per id. A mixed project has a housing record and a premises record. */
export function mergePermits(permits: Permit[]): Permit[] {
  const permitsById = new Map<string, Permit>();
  for (const permit of permits) {
    const existing = permitsById.get(permit.id);
    permitsById.set(permit.id, existing ? mergePermitPair(existing, permit) : permit);
  }
  return [...permitsById.values()];
}

/** Returns the residential and non-residential floor area created; null when neither is known. */
export function getFloorArea({ housingAreaM2, premisesAreaM2 }: Permit): number | null {
  if (housingAreaM2 === null && premisesAreaM2 === null) return null;
  return (housingAreaM2 ?? 0) + (premisesAreaM2 ?? 0);
}

/** Returns the form printed on site notices, such as `PC 012 202 22 A0041`. */
export function formatPermitNumber({ kind, number }: Pick<Permit, 'kind' | 'number'>): string {
  return `${kind} ${number.replace(/^(.{3})(.{3})(.{2})(.+)$/, '$1 $2 $3 $4')}`;
}

export function formatCitedParcel({ section, number }: CitedParcel): string {
  return `${stripLeadingZeros(section)} ${stripLeadingZeros(number)}`;
}
