import type { ExportRecord } from '../domain/exports/exportRecord';
import type { ExportProgress, UnsavedOutcome } from '../domain/exports/exportRequest';
import { toIsoDate } from '../domain/prospecting/dateRange';
import { countActiveFilters } from '../domain/prospecting/filters';
import { MAX_COUNTS } from '../domain/prospecting/limits';
import type { ProspectingQuery } from '../domain/prospecting/query';
import { joinDetails } from '../domain/text';
import { describeExtent, describeFilters } from './describeProspectingQuery';
import type { Localization } from './localization';

const MAX_FILE_NAME_FILTER_COUNT = 3;

type ExportCriteria = Pick<ExportRecord, 'query' | 'searchText'>;

/** Returns a name such as "Permits · Valmery (10510)". */
export function getExportName(query: ProspectingQuery, localization: Localization): string {
  return joinDetails([
    localization.t(`prospectingData.shortDatasets.${query.dataset}`),
    describeExtent(query.extent, localization),
  ]);
}

function hasFilters({ query, searchText }: ExportCriteria): boolean {
  return countActiveFilters(query.filters) > 0 || searchText.trim() !== '';
}

/** Returns the filters in words, followed by the text search. */
export function describeExportFilters(
  { query, searchText }: ExportCriteria,
  localization: Localization,
): string {
  const filters = describeFilters(query.filters, localization);
  const text = searchText.trim();
  if (text === '') return filters;
  return joinDetails([
    countActiveFilters(query.filters) > 0 ? filters : null,
    localization.t('exports.searchText', { text }),
  ]);
}

/** Returns the dataset, the extent, the first filters and the date. */
export function listFileNameParts(
  criteria: ExportCriteria,
  createdAt: Date,
  localization: Localization,
): string[] {
  // File names keep only letters and digits, where `2 000 m²` would become `2-000-m`.
  const filters = describeExportFilters(criteria, localization)
    .replace(/(\d)[\u00a0,](?=\d{3})/g, '$1')
    .replaceAll('²', '2')
    .replaceAll('%', ' pct')
    .split(' · ', MAX_FILE_NAME_FILTER_COUNT);
  return [
    localization.t(`prospectingData.shortDatasets.${criteria.query.dataset}`),
    describeExtent(criteria.query.extent, localization),
    ...(hasFilters(criteria) ? filters : []),
    toIsoDate(createdAt),
  ];
}

/** Returns a sentence such as "3 new rows since 8 Jan 2027". */
export function describeComparison(
  { newRowCount, previousCreatedAt }: NonNullable<ExportRecord['comparison']>,
  { t, formatDate }: Localization,
): string {
  const date = formatDate(previousCreatedAt);
  if (newRowCount === 0) return t('exports.comparison.none', { date });
  return t('exports.comparison.newSince', { count: newRowCount, date });
}

export function describeExportProgress(progress: ExportProgress, { t }: Localization): string {
  return progress.phase === 'search'
    ? t(`prospectingData.steps.${progress.step}`)
    : t(`exports.steps.${progress.step}`);
}

export function describeUnsavedOutcome(
  outcome: UnsavedOutcome,
  { t }: Localization,
): { title: string; message: string } {
  const title = t(`exports.rerun.${outcome.status}.title`);
  if (outcome.status === 'overLimit' && outcome.limit === 'rows' && outcome.matchCount !== null) {
    const counts = { matchCount: outcome.matchCount, maxCount: MAX_COUNTS.rows };
    return { title, message: t('exports.rerun.overLimit.countedMessage', counts) };
  }
  return { title, message: t(`exports.rerun.${outcome.status}.message`) };
}
