import { EMPTY_RECORD_LIST, type RecordList } from '../../domain/collections';
import { getCityCode } from '../../domain/inseeCode';
import type { Municipality } from '../../domain/municipality';
import { DEFAULT_PREFIX } from '../../domain/parcelReference';
import { mergePermits, type Permit } from '../../domain/permit';
import type { PermitFilters } from '../../domain/prospecting/filters';
import { assertWithinLimit, LimitExceededError, MAX_COUNTS } from '../../domain/prospecting/limits';
import { filterPermits, filterPermitsBySection } from '../../domain/prospecting/permitFilter';
import {
  getExtentBounds,
  type SearchExtent,
  type SpatialExtent,
} from '../../domain/prospecting/searchExtent';
import { mapInTimeSlices } from '../../domain/scheduling';
import type { SearchContext } from './searchContext';

/** The permits that can be in an extent. `municipalityNames` is keyed by city code. */
type PermitCandidates = RecordList<Permit> & { municipalityNames: Map<string, string> };

/** A permit keeps the code under which it was filed. Maps each former code to the current one. */
async function loadCurrentCodes(
  { sources, signal }: SearchContext,
  cityCodes: string[],
): Promise<Map<string, string>> {
  const currentCodes = new Map<string, string>();
  await Promise.all(
    cityCodes.map(async (cityCode) => {
      const formerCodes = await sources.municipalities.listFormerCodes(cityCode, signal);
      for (const formerCode of formerCodes) currentCodes.set(formerCode, cityCode);
    }),
  );
  return currentCodes;
}

/** Returns the merged permits that match `filters`, under their commune's current code. */
async function loadMatchingPermits(
  { sources, signal }: SearchContext,
  cityCodes: string[],
  currentCodes: Map<string, string>,
  filters: PermitFilters,
): Promise<RecordList<Permit>> {
  if (cityCodes.length === 0) return EMPTY_RECORD_LIST;
  const communeCodes = [...new Set([...cityCodes, ...currentCodes.keys()])];
  // A count takes as long as the download of one commune, so only several are counted.
  if (cityCodes.length > 1) {
    assertWithinLimit(
      'candidates',
      await sources.permits.countPermitRecords(communeCodes, filters, signal),
    );
  }
  const { records, skippedCount } = await sources.permits.listPermitRecords(
    communeCodes,
    filters,
    signal,
  );
  assertWithinLimit('candidates', records.length);

  function updateCode(permit: Permit): Permit {
    const inseeCode = currentCodes.get(permit.inseeCode);
    return inseeCode ? { ...permit, inseeCode } : permit;
  }

  const permits = filterPermits(mergePermits(records), filters);
  return { records: await mapInTimeSlices(permits, updateCode, signal), skippedCount };
}

async function loadMunicipalityPermits(
  context: SearchContext,
  { inseeCode, name }: Municipality,
  filters: PermitFilters,
): Promise<PermitCandidates> {
  const cityCode = getCityCode(inseeCode);
  const currentCodes = await loadCurrentCodes(context, [cityCode]);
  const permits = await loadMatchingPermits(context, [cityCode], currentCodes, filters);

  const isConfirmed = (permit: Permit): boolean =>
    inseeCode === cityCode || permit.inseeCode === inseeCode;
  // A permit that names no arrondissement stays a candidate until it is positioned.
  const records = permits.records.filter(
    (permit) => isConfirmed(permit) || permit.inseeCode === cityCode,
  );
  const confirmedCount = records.filter(isConfirmed).length;
  if (confirmedCount > MAX_COUNTS.rows) {
    throw new LimitExceededError('rows', confirmedCount === records.length ? confirmedCount : null);
  }
  return { ...permits, records, municipalityNames: new Map([[cityCode, name]]) };
}

/** Permits have no coordinates, so the cadastre tells which communes and sections to look in. */
async function loadSpatialPermits(
  context: SearchContext,
  extent: SpatialExtent,
  filters: PermitFilters,
): Promise<PermitCandidates> {
  const sections = await context.sources.parcels.listSections(
    getExtentBounds(extent),
    context.signal,
  );
  const municipalityNames = new Map<string, string>();
  const prefixedCityCodes = new Set<string>();
  for (const { inseeCode, municipality, prefix } of sections.records) {
    municipalityNames.set(getCityCode(inseeCode), municipality);
    // The land of a former commune has its own prefix.
    if (prefix !== DEFAULT_PREFIX) prefixedCityCodes.add(getCityCode(inseeCode));
  }
  const currentCodes = await loadCurrentCodes(context, [...prefixedCityCodes]);
  const permits = await loadMatchingPermits(
    context,
    [...municipalityNames.keys()],
    currentCodes,
    filters,
  );
  return {
    records: filterPermitsBySection(permits.records, sections.records),
    skippedCount: permits.skippedCount + sections.skippedCount,
    municipalityNames,
  };
}

export function loadPermits(
  context: SearchContext,
  extent: SearchExtent,
  filters: PermitFilters,
): Promise<PermitCandidates> {
  return extent.kind === 'municipality'
    ? loadMunicipalityPermits(context, extent.municipality, filters)
    : loadSpatialPermits(context, extent, filters);
}
