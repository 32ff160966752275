import type { DiagnosticArea, DiagnosticSource } from '../../src/api/diagnosticSource';
import type { Diagnostic, EnergyClassCounts } from '../../src/domain/diagnostic';
import { isDateInBounds, resolveDateRange } from '../../src/domain/prospecting/dateRange';
import {
  hasAreaRange,
  isAreaInRange,
  type DiagnosticFilters,
} from '../../src/domain/prospecting/filters';
import { isPointInExtent } from '../../src/domain/prospecting/searchExtent';
import { createDiagnostics } from '../fixtures/diagnostics';
import { simulateListRequest, simulateRequest, type FakeContext } from './fakeContext';

const ZERO_COUNTS: EnergyClassCounts = { A: 0, B: 0, C: 0, D: 0, E: 0, F: 0, G: 0 };

function isInArea({ address, point }: Diagnostic, area: DiagnosticArea): boolean {
  if (area.kind === 'municipalities') return area.inseeCodes.includes(address.inseeCode);
  return point !== null && isPointInExtent(point, area);
}

function hasMatchingLivingArea(
  { buildingType, livingAreaM2 }: Diagnostic,
  filters: DiagnosticFilters,
): boolean {
  if (!hasAreaRange(filters)) return true;
  const hasOnlyBuildings = filters.buildingTypes?.every((type) => type === 'building');
  if (buildingType === 'building' && !hasOnlyBuildings) return false;
  return livingAreaM2 !== null && isAreaInRange(livingAreaM2, filters);
}

export function createFakeDiagnosticSource(context: FakeContext): DiagnosticSource {
  let diagnostics: Diagnostic[] | undefined;

  function findDiagnostics(area: DiagnosticArea, filters: DiagnosticFilters): Diagnostic[] {
    diagnostics ??= createDiagnostics(context.fixture);
    const { energyClasses, buildingTypes } = filters;
    const dateBounds = resolveDateRange(filters.dateRange);
    return diagnostics.filter(
      (diagnostic) =>
        (!energyClasses || energyClasses.includes(diagnostic.energyClass)) &&
        (!buildingTypes || buildingTypes.some((type) => type === diagnostic.buildingType)) &&
        isDateInBounds(diagnostic.date, dateBounds) &&
        hasMatchingLivingArea(diagnostic, filters) &&
        isInArea(diagnostic, area),
    );
  }

  return {
    countDiagnostics(area, filters) {
      function getRecords(): EnergyClassCounts {
        const counts = { ...ZERO_COUNTS };
        const matches = findDiagnostics(area, { ...filters, energyClasses: undefined });
        for (const { energyClass } of matches) counts[energyClass]++;
        return counts;
      }
      return simulateRequest(context, 'diagnostics', { getRecords, empty: ZERO_COUNTS });
    },

    listDiagnostics: (area, filters, options) =>
      simulateListRequest(context, 'diagnostics', () => findDiagnostics(area, filters), options),
  };
}
