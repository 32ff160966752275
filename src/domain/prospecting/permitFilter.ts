import { getCityCode } from '../inseeCode';
import type { Permit } from '../permit';
import type { CadastralSection } from '../transaction';
import { isDateInBounds, resolveDateRange } from './dateRange';
import type { PermitFilters } from './filters';

/** `municipality` is the city's name, also in an arrondissement. */
export type SectionWithMunicipality = CadastralSection & { municipality: string };

export function filterPermits(permits: Permit[], filters: PermitFilters): Permit[] {
  const { permitKinds, permitStatuses, projectType, minDwellingCount = 0 } = filters;
  const dateBounds = resolveDateRange(filters.dateRange);
  return permits.filter(
    (permit) =>
      (!permitKinds || permitKinds.includes(permit.kind)) &&
      (!permitStatuses || permitStatuses.some((status) => status === permit.status)) &&
      (!projectType || projectType === permit.projectType) &&
      (permit.dwellingCount ?? 0) >= minDwellingCount &&
      isDateInBounds(permit.date, dateBounds),
  );
}

/** Drops the permits that are outside `sections` for certain, which saves positioning them. */
export function filterPermitsBySection(
  permits: Permit[],
  sections: SectionWithMunicipality[],
): Permit[] {
  const sectionsByCode = new Map<string, Set<string>>();
  for (const { inseeCode, section } of sections) {
    // A permit of an unknown arrondissement has the city's code.
    for (const code of [inseeCode, getCityCode(inseeCode)]) {
      sectionsByCode.set(code, (sectionsByCode.get(code) ?? new Set<string>()).add(section));
    }
  }
  return permits.filter(({ inseeCode, citedParcels }) => {
    const extentSections = sectionsByCode.get(inseeCode);
    if (!extentSections) return false;
    return (
      citedParcels.length === 0 || citedParcels.some(({ section }) => extentSections.has(section))
    );
  });
}
