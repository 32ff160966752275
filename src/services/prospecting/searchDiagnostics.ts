import type { DiagnosticArea } from '../../api/diagnosticSource';
import { EMPTY_RECORD_LIST, type RecordList } from '../../domain/collections';
import {
  removeSupersededDiagnostics,
  sumClassCounts,
  type Diagnostic,
} from '../../domain/diagnostic';
import type { DiagnosticFilters } from '../../domain/prospecting/filters';
import { assertWithinLimit, MAX_COUNTS, type Limit } from '../../domain/prospecting/limits';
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
import { getDiagnosticArea, getDiagnosticCountsQuery, isOverseasExtent } from './diagnosticCounts';
import { geocodeAddresses } from './geocodeAddresses';
import type { SearchContext } from './searchContext';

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

async function loadDiagnosticsByMunicipality(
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

function loadDiagnosticsInExtent(
  context: SearchContext,
  extent: SearchExtent,
  filters: DiagnosticFilters,
): Promise<RecordList<Diagnostic>> {
  context.reportStep('counting');
  return extent.kind !== 'municipality' && isOverseasExtent(extent)
    ? loadDiagnosticsByMunicipality(context, extent, filters)
    : loadDiagnostics(context, getDiagnosticArea(extent), filters, 'rows');
}

async function buildRows(
  context: SearchContext,
  diagnostics: Diagnostic[],
  extent: SearchExtent,
): Promise<DiagnosticRow[]> {
  const addresses = diagnostics.map(({ address }) => address);
  const getLocality = createLocalityResolver(extent, addresses);
  const findMatch = isOverseasExtent(extent) ? await geocodeAddresses(context, addresses) : null;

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
  const { records, skippedCount } = await loadDiagnosticsInExtent(context, extent, filters);
  const diagnostics = removeSupersededDiagnostics(records);
  const omittedCounts = { skipped: skippedCount, superseded: records.length - diagnostics.length };
  const rows = await buildRows(context, diagnostics, extent);
  if (extent.kind === 'municipality' || !isOverseasExtent(extent)) {
    return buildReadyResult(rows, omittedCounts);
  }

  const { items, unlocatedCount } = selectInExtent(rows, extent);
  return buildReadyResult(items, { ...omittedCounts, unlocated: unlocatedCount });
}
