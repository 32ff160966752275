import type { DiagnosticArea } from '../../api/diagnosticSource';
import { EMPTY_RECORD_LIST } from '../../domain/batches';
import { areBoundsOverlapping } from '../../domain/bounds';
import type { RecordList } from '../../domain/collections';
import { METROPOLITAN_FRANCE_BOUNDS } from '../../domain/coverage';
import {
  removeSupersededDiagnostics,
  sumClassCounts,
  type Diagnostic,
  type EnergyClassCounts,
} from '../../domain/diagnostic';
import type { DiagnosticFilters } from '../../domain/prospecting/filters';
import { assertWithinLimit, MAX_COUNTS, type Limit } from '../../domain/prospecting/limits';
import { isOverseasCode } from '../../domain/prospecting/municipalityCodes';
import { createLocalityResolver } from '../../domain/prospecting/locality';
import { buildReadyResult, type ReadyResult } from '../../domain/prospecting/result';
import {
  buildDiagnosticRow,
  type DiagnosticRow,
  type RowPosition,
} from '../../domain/prospecting/rows';
import {
  getExtentBounds,
  type SearchExtent,
  type SpatialExtent,
} from '../../domain/prospecting/searchExtent';
import { selectInExtent } from '../../domain/prospecting/selectInExtent';
import { mapInTimeSlices } from '../../domain/scheduling';
import type { Query } from '../query';
import { geocodeAddresses } from './geocodeAddresses';
import type { QueryContext, SearchContext } from './searchContext';

/** ADEME's positions are wrong overseas, so there the rows are found by commune and geocoded. */
export function isOverseas(extent: SearchExtent): boolean {
  if (extent.kind === 'municipality') return isOverseasCode(extent.municipality.inseeCode);
  return !areBoundsOverlapping(getExtentBounds(extent), METROPOLITAN_FRANCE_BOUNDS);
}

export function getDiagnosticArea(extent: SearchExtent): DiagnosticArea {
  if (extent.kind !== 'municipality') return extent;
  return { kind: 'municipalities', inseeCodes: [extent.municipality.inseeCode] };
}

export function getDiagnosticCountsQuery(
  { sources }: QueryContext,
  area: DiagnosticArea,
  filters: DiagnosticFilters,
): Query<EnergyClassCounts> {
  return {
    queryKey: ['diagnosticCounts', area, { ...filters, energyClasses: undefined }],
    queryFn: () => sources.diagnostics.countDiagnostics(area, filters),
  };
}

async function loadDiagnostics(
  context: SearchContext,
  area: DiagnosticArea,
  filters: DiagnosticFilters,
  limit: Limit,
): Promise<RecordList<Diagnostic>> {
  const { sources, queryClient, signal, reportStep } = context;
  const counts = await queryClient.fetchQuery(getDiagnosticCountsQuery(context, area, filters));
  assertWithinLimit(limit, sumClassCounts(counts, filters.energyClasses));
  reportStep('diagnostics');
  return sources.diagnostics.listDiagnostics(area, filters, {
    maxCount: MAX_COUNTS.candidates,
    signal,
  });
}

async function loadByMunicipality(
  context: SearchContext,
  extent: SpatialExtent,
  filters: DiagnosticFilters,
): Promise<RecordList<Diagnostic>> {
  const sections = await context.sources.parcels.listSections(
    getExtentBounds(extent),
    context.signal,
  );
  const inseeCodes = [...new Set(sections.records.map(({ inseeCode }) => inseeCode))];
  if (inseeCodes.length === 0) return EMPTY_RECORD_LIST;
  return loadDiagnostics(context, { kind: 'municipalities', inseeCodes }, filters, 'candidates');
}

function loadExtent(
  context: SearchContext,
  extent: SearchExtent,
  filters: DiagnosticFilters,
): Promise<RecordList<Diagnostic>> {
  context.reportStep('counting');
  return extent.kind !== 'municipality' && isOverseas(extent)
    ? loadByMunicipality(context, extent, filters)
    : loadDiagnostics(context, getDiagnosticArea(extent), filters, 'rows');
}

async function buildRows(
  context: SearchContext,
  diagnostics: Diagnostic[],
  extent: SearchExtent,
): Promise<DiagnosticRow[]> {
  const addresses = diagnostics.map(({ address }) => address);
  const getLocality = createLocalityResolver(extent, addresses);
  const findMatch = isOverseas(extent) ? await geocodeAddresses(context, addresses) : null;

  function getPosition({ address, point }: Diagnostic): RowPosition | null {
    if (!findMatch) return point && { point, isApproximate: address.precision !== 'exact' };
    const match = findMatch(address);
    return match && { point: match.point, isApproximate: match.houseNumber === '' };
  }

  function buildRow(diagnostic: Diagnostic): DiagnosticRow {
    const { address } = diagnostic;
    const locality =
      address.municipality === '' ? getLocality(address.inseeCode, address.inseeCode) : null;
    return buildDiagnosticRow(
      { ...diagnostic, address: { ...address, ...locality } },
      getPosition(diagnostic),
    );
  }

  return mapInTimeSlices(diagnostics, buildRow, context.signal);
}

export async function searchDiagnostics(
  context: SearchContext,
  extent: SearchExtent,
  filters: DiagnosticFilters,
): Promise<ReadyResult> {
  const { records, skippedCount } = await loadExtent(context, extent, filters);
  const diagnostics = removeSupersededDiagnostics(records);
  const omittedCounts = { skipped: skippedCount, superseded: records.length - diagnostics.length };
  const rows = await buildRows(context, diagnostics, extent);
  if (extent.kind === 'municipality' || !isOverseas(extent)) {
    return buildReadyResult(rows, omittedCounts);
  }

  const { items, unlocatedCount } = selectInExtent(rows, extent);
  return buildReadyResult(items, { ...omittedCounts, unlocated: unlocatedCount });
}
