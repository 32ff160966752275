import type { Building } from '../../domain/building';
import { mergeRecordLists, type RecordList } from '../../domain/collections';
import { ResultLimitError } from '../../domain/errors';
import { isAreaInRange, type ParcelFilters } from '../../domain/prospecting/filters';
import { assertWithinLimit, LimitExceededError, MAX_COUNTS } from '../../domain/prospecting/limits';
import { createLocalityResolver } from '../../domain/prospecting/locality';
import {
  assignFootprints,
  assignZones,
  createCandidates,
  filterByZone,
  getParcelsBounds,
  hasZoneFilter,
} from '../../domain/prospecting/parcelCandidates';
import { buildReadyResult, type ProspectingResult } from '../../domain/prospecting/result';
import { toRowAddress } from '../../domain/prospecting/rowAddress';
import {
  buildParcelRow,
  type ParcelCandidate,
  type ParcelRow,
} from '../../domain/prospecting/rows';
import { isPointInExtent, type SearchExtent } from '../../domain/prospecting/searchExtent';
import { mapInTimeSlices } from '../../domain/scheduling';
import type { Sector, Zone } from '../../domain/zone';
import { loadAddressMatcher } from './loadAddressMatcher';
import { fetchParcelCountRange, getExactCount } from './parcelCounts';
import type { SearchContext } from './searchContext';

/** Each stage passes the candidates on, and adds the malformed records of its replies. */
type CandidateList = RecordList<ParcelCandidate>;

async function loadCandidates(
  context: SearchContext,
  extent: SearchExtent,
  filters: ParcelFilters,
): Promise<CandidateList> {
  const { sources, signal, reportStep } = context;
  reportStep('counting');
  const countRange = await fetchParcelCountRange(context, extent, filters);
  if (countRange) {
    if (countRange.minCount > MAX_COUNTS.rows) {
      throw new LimitExceededError('rows', getExactCount(countRange));
    }
    assertWithinLimit('candidates', countRange.maxCount);
  }

  reportStep('parcels');
  const parcels = await sources.parcels.listParcels(extent, filters, {
    maxCount: MAX_COUNTS.candidates,
    signal,
  });
  const candidates = await createCandidates(parcels.records, signal);
  const records = candidates.filter(
    ({ area, point }) =>
      isAreaInRange(area.areaM2, filters) &&
      (extent.kind !== 'nearby' || isPointInExtent(point, extent)),
  );
  return { records, skippedCount: parcels.skippedCount };
}

async function addZones(
  { sources, signal, reportStep }: SearchContext,
  { records, skippedCount }: CandidateList,
): Promise<CandidateList> {
  reportStep('zones');
  const bounds = getParcelsBounds(records);
  const zones = mergeRecordLists<Zone | Sector>(
    await Promise.all([
      sources.zones.listZones(bounds, { signal }),
      sources.zones.listSectors(bounds, { signal }),
    ]),
  );
  return {
    records: await assignZones(records, zones.records, signal),
    skippedCount: skippedCount + zones.skippedCount,
  };
}

/** Returns null when there are too many buildings and no filter needs them. */
async function loadBuildings(
  { sources, signal }: SearchContext,
  candidates: ParcelCandidate[],
  { maxBuiltRatio }: ParcelFilters,
): Promise<RecordList<Building> | null> {
  const bounds = getParcelsBounds(candidates);
  try {
    return await sources.parcels.listBuildings(bounds, { maxCount: MAX_COUNTS.buildings, signal });
  } catch (error) {
    if (!(error instanceof ResultLimitError)) throw error;
    if (maxBuiltRatio === undefined) return null;
    throw new LimitExceededError('buildings', error.matchCount);
  }
}

async function addFootprints(
  context: SearchContext,
  candidates: CandidateList,
  filters: ParcelFilters,
): Promise<CandidateList> {
  if (candidates.records.length === 0) return candidates;
  context.reportStep('buildings');
  const buildings = await loadBuildings(context, candidates.records, filters);
  if (!buildings) return candidates;

  context.reportStep('footprints');
  const { maxBuiltRatio = 1 } = filters;
  const records = await assignFootprints(candidates.records, buildings.records, context.signal);
  return {
    records: records.filter(({ footprint }) => footprint && footprint.builtRatio <= maxBuiltRatio),
    skippedCount: candidates.skippedCount + buildings.skippedCount,
  };
}

async function buildAddressedRows(
  context: SearchContext,
  { records, skippedCount }: CandidateList,
  extent: SearchExtent,
): Promise<ProspectingResult> {
  if (records.length === 0) return buildReadyResult([], { skipped: skippedCount });
  context.reportStep('addresses');
  const matcher = await loadAddressMatcher(context, records);
  const getLocality = createLocalityResolver(extent, matcher.addresses);

  function buildRow(candidate: ParcelCandidate): ParcelRow {
    const { parcel } = candidate;
    const locality = getLocality(parcel.inseeCode, parcel.municipality);
    return buildParcelRow(
      candidate,
      toRowAddress(matcher.matchAddresses(parcel, candidate), locality),
    );
  }

  const rows = await mapInTimeSlices(records, buildRow, context.signal);
  const result = buildReadyResult(rows, { skipped: skippedCount + matcher.skippedCount });
  return { ...result, lacksAddressLinks: !matcher.hasLinks };
}

/** Tests the parcels rather than the reply, which includes the zones of neighbouring communes. */
function findMissingZoning(
  candidates: ParcelCandidate[],
  filters: ParcelFilters,
): ProspectingResult | null {
  if (!hasZoneFilter(filters)) return null;
  if (candidates.every(({ zone }) => zone === null)) {
    return { status: 'noZoning', reason: 'unpublished' };
  }
  if (filters.zoneTypes && candidates.every(({ zone }) => zone?.kind !== 'zone')) {
    return { status: 'noZoning', reason: 'carteCommunale' };
  }
  return null;
}

export async function searchParcels(
  context: SearchContext,
  extent: SearchExtent,
  filters: ParcelFilters,
): Promise<ProspectingResult> {
  let candidates = await loadCandidates(context, extent, filters);
  if (candidates.records.length === 0) {
    return buildReadyResult([], { skipped: candidates.skippedCount });
  }

  candidates = await addZones(context, candidates);
  const missingZoning = findMissingZoning(candidates.records, filters);
  if (missingZoning) return missingZoning;
  candidates = { ...candidates, records: filterByZone(candidates.records, filters) };
  if (filters.maxBuiltRatio === undefined) assertWithinLimit('rows', candidates.records.length);

  candidates = await addFootprints(context, candidates, filters);
  assertWithinLimit('rows', candidates.records.length);

  return buildAddressedRows(context, candidates, extent);
}
