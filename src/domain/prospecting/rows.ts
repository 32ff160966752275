import { getStreetSortKey } from '../address';
import type { Diagnostic } from '../diagnostic';
import type { LatLon } from '../geo';
import type { LocatedParcel, Parcel, ParcelArea } from '../parcel';
import { formatParcelLabel } from '../parcelReference';
import { formatCitedParcel, formatPermitNumber, type Permit } from '../permit';
import { normalizeText } from '../text';
import type { Sector, Zone } from '../zone';
import type { RowAddress } from './rowAddress';

export type RowPosition = { point: LatLon; isApproximate: boolean };

type RowLocation = {
  address: RowAddress;
  /** The 14-character ids of parcels of today's cadastre. A diagnostic has none. */
  parcelIds: string[];
  position: RowPosition | null;
};

/** Computed once per row, so that sorting and searching only compare strings. */
type RowKeys = { streetSortKey: string; searchableText: string };

type BaseRow = RowLocation &
  RowKeys & {
    /** The same in every run of a query. */
    id: string;
  };

/** `builtRatio` (0 to 1) and `unbuiltAreaM2` are relative to the area that the row shows. */
export type Footprint = { builtAreaM2: number; builtRatio: number; unbuiltAreaM2: number };

export type ParcelRow = BaseRow & {
  dataset: 'parcels';
  parcel: Parcel;
  area: ParcelArea;
  /** The zone at the row's position; a parcel can extend into others. */
  zone: Zone | Sector | null;
  /** Null when the extent has too many buildings to download. */
  footprint: Footprint | null;
};
export type DiagnosticRow = BaseRow & { dataset: 'diagnostics'; diagnostic: Diagnostic };
export type PermitRow = BaseRow & { dataset: 'permits'; permit: Permit };
export type ProspectingRow = ParcelRow | DiagnosticRow | PermitRow;

/** The input and output of each stage of the parcel pipeline that runs on the device. */
export type ParcelCandidate = LocatedParcel & Pick<ParcelRow, 'area' | 'zone' | 'footprint'>;

function buildStreetSortKey(address: RowAddress): string {
  const rank = address.precision === 'municipality' ? 1 : 0;
  return `${rank}${address.inseeCode}${getStreetSortKey(address)}`;
}

function buildSearchableText(address: RowAddress, details: string): string {
  const { houseNumber, street, postcode, municipality } = address;
  return normalizeText(`${houseNumber} ${street} ${postcode} ${municipality} ${details}`);
}

export function buildParcelRow(
  candidate: Omit<ParcelCandidate, 'bounds'>,
  address: RowAddress,
): ParcelRow {
  const { parcel, area, zone, footprint, point } = candidate;
  const label = formatParcelLabel(parcel);
  const details = `${parcel.id} ${label} ${label.replaceAll(' ', '')} ${zone?.code ?? ''}`;
  return {
    dataset: 'parcels',
    id: parcel.id,
    parcel,
    area,
    zone,
    footprint,
    address,
    parcelIds: [parcel.id],
    position: { point, isApproximate: false },
    streetSortKey: buildStreetSortKey(address),
    searchableText: buildSearchableText(address, details),
  };
}

export function buildDiagnosticRow(
  diagnostic: Diagnostic,
  position: RowPosition | null,
): DiagnosticRow {
  const { id, address } = diagnostic;
  return {
    dataset: 'diagnostics',
    id,
    diagnostic,
    address,
    parcelIds: [],
    position,
    streetSortKey: buildStreetSortKey(address),
    searchableText: buildSearchableText(address, id),
  };
}

export function buildPermitRow(permit: Permit, location: RowLocation): PermitRow {
  const details = [
    permit.id,
    formatPermitNumber(permit),
    permit.applicant?.name ?? '',
    ...permit.citedParcels.map(formatCitedParcel),
    ...location.parcelIds,
  ];
  return {
    dataset: 'permits',
    id: permit.id,
    permit,
    ...location,
    streetSortKey: buildStreetSortKey(location.address),
    searchableText: buildSearchableText(location.address, details.join(' ')),
  };
}
