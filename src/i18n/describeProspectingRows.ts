import { formatStreetAddress } from '../domain/address';
import type { Diagnostic } from '../domain/diagnostic';
import type { Dataset } from '../domain/prospecting/query';
import type { ReadyResult } from '../domain/prospecting/result';
import type { RowAddress } from '../domain/prospecting/rowAddress';
import type { Localization } from './localization';

const OMISSION_CAUSES = ['skipped', 'superseded', 'unlocated'] as const;

/** Interpolated in place of a value, to split a translation around it. No table contains it. */
const VALUE_MARKER = '\0';

export function describeRowCount(dataset: Dataset, count: number, { t }: Localization): string {
  return t(`prospectingData.rowCounts.${dataset}`, { count });
}

/** Like `describeRowAddress` for a whole list, where a call of `t` per row would dominate. */
export function createRowAddressDescriber({ t }: Localization): (address: RowAddress) => string {
  const values = { address: VALUE_MARKER, municipality: VALUE_MARKER };
  const noneParts = t('prospectingData.address.none', values).split(VALUE_MARKER);
  const nearNumberParts = t('prospectingData.address.nearNumber', values).split(VALUE_MARKER);
  const nearLocalityParts = t('prospectingData.address.nearLocality', values).split(VALUE_MARKER);
  return (address) => {
    if (address.precision === 'municipality') return noneParts.join(address.municipality).trim();
    const line = formatStreetAddress(address);
    if (address.precision !== 'nearby') return line;
    return (address.houseNumber === '' ? nearLocalityParts : nearNumberParts).join(line);
  };
}

/** Returns the street line, never empty. A neighbour's address reads "Near 18 Rue Haute". */
export function describeRowAddress(address: RowAddress, localization: Localization): string {
  return createRowAddressDescriber(localization)(address);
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
  { rows, omittedCounts, lacksAddressLinks }: ReadyResult,
  { t }: Localization,
): string[] {
  const sentences: string[] = [];
  for (const cause of OMISSION_CAUSES) {
    const count = omittedCounts[cause];
    if (count > 0) sentences.push(t(`prospectingData.omissions.${cause}`, { count }));
  }
  const [firstRow] = rows;
  if (firstRow?.dataset === 'parcels' && !firstRow.footprint) {
    sentences.push(t('prospectingData.omissions.footprints'));
  }
  if (lacksAddressLinks) sentences.push(t('prospectingData.omissions.addressLinks'));
  return sentences;
}
