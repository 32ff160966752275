import type { DiagnosticArea } from '../../api/diagnosticSource';
import { areBoundsOverlapping } from '../../domain/bounds';
import { METROPOLITAN_FRANCE_BOUNDS } from '../../domain/coverage';
import type { EnergyClassCounts } from '../../domain/diagnostic';
import { isOverseasCode } from '../../domain/inseeCode';
import type { DiagnosticFilters } from '../../domain/prospecting/filters';
import { getExtentBounds, type SearchExtent } from '../../domain/prospecting/searchExtent';
import type { Query } from '../query';
import type { QueryContext } from './searchContext';

/** ADEME's positions are wrong overseas, so there the rows are found by commune and geocoded. */
export function isOverseasExtent(extent: SearchExtent): boolean {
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
