import { formatStreetAddress } from '../domain/address';
import type { Diagnostic } from '../domain/diagnostic';
import type { Dataset } from '../domain/prospecting/query';
import type { ReadyResult } from '../domain/prospecting/result';
import type { RowAddress } from '../domain/prospecting/rowAddress';
import type { Localization } from './localization';

const OMISSION_CAUSES = ['skipped', 'superseded', 'unlocated'] as const;

export function describeRowCount(dataset: Dataset, count: number, { t }: Localization): string {
  return t(`prospectingData.rowCounts.${dataset}`, { count });
}

/** Returns the street line, never empty. A neighbour's address reads "Near 18 Rue Haute". */
export function describeRowAddress(address: RowAddress, { t }: Localization): string {
  if (address.precision === 'municipality') {
    return t('prospectingData.address.none', { municipality: address.municipality }).trim();
  }
  const line = formatStreetAddress(address);
  if (address.precision !== 'nearby') return line;
  const key = address.houseNumber === '' ? 'nearLocality' : 'nearNumber';
  return t(`prospectingData.address.${key}`, { address: line });
}

/** Names the precision, with the distance of a neighbour's address. */
export function describeAddressPrecision(
  address: RowAddress,
  { t, formatDistance }: Localization,
): string {
  if (address.precision !== 'nearby') return t(`prospectingData.precisions.${address.precision}`);
  return t('prospectingData.address.nearbyPrecision', {
    distance: formatDistance(address.distanceM),
  });
}

export function describeConstructionPeriod(
  { constructionPeriod }: Diagnostic,
  { t }: Localization,
): string | null {
  if (!constructionPeriod) return null;
  const { startYear, endYear } = constructionPeriod;
  if (startYear === null) return t('prospectingData.constructionPeriods.before', { year: endYear });
  if (endYear === null) return t('prospectingData.constructionPeriods.after', { year: startYear });
  return `${startYear}–${endYear}`;
}

/** Returns one sentence for each thing that `result` leaves out. */
export function describeOmissions(
  { rows, omittedCounts }: ReadyResult,
  { t }: Localization,
): string[] {
  const sentences: string[] = [];
  for (const cause of OMISSION_CAUSES) {
    const count = omittedCounts[cause];
    if (count > 0) sentences.push(t(`prospectingData.omissions.${cause}`, { count }));
  }
  const [firstRow] = rows;
  if (firstRow?.dataset === 'parcels' && !firstRow.footprint)
    sentences.push(t('prospectingData.omissions.footprints'));
  return sentences;
}
