import type { RecordList } from '../../domain/collections';
import { getCityCode, isArrondissementCode } from '../../domain/inseeCode';
import { locateParcel } from '../../domain/parcel';
import type { Permit } from '../../domain/permit';
import type { PermitFilters } from '../../domain/prospecting/filters';
import { assertWithinLimit } from '../../domain/prospecting/limits';
import { createLocalityResolver } from '../../domain/prospecting/locality';
import {
  createSiteLocator,
  filterPermitsByAddress,
  getDeclaredAddress,
  type PermitSite,
} from '../../domain/prospecting/permitSite';
import { buildReadyResult, type ReadyResult } from '../../domain/prospecting/result';
import { toRowAddress } from '../../domain/prospecting/rowAddress';
import { buildPermitRow, type PermitRow } from '../../domain/prospecting/rows';
import type { SearchExtent } from '../../domain/prospecting/searchExtent';
import { selectInExtent, type ExtentSelection } from '../../domain/prospecting/selectInExtent';
import { mapInTimeSlices } from '../../domain/scheduling';
import { geocodeAddresses } from './geocodeAddresses';
import { loadAddressMatcherById } from './loadAddressMatcher';
import { loadPermits } from './loadPermits';
import type { SearchContext } from './searchContext';

async function locateSites(
  context: SearchContext,
  allPermits: Permit[],
  extent: SearchExtent,
): Promise<RecordList<PermitSite>> {
  const { sources, signal, reportStep } = context;
  // Every address is geocoded, since the match also repairs a truncated street name.
  const findMatch = await geocodeAddresses(context, allPermits);
  const permits = filterPermitsByAddress(extent, allPermits, findMatch);

  reportStep('citedParcels');
  const references = permits.flatMap(({ inseeCode, citedParcels }) =>
    citedParcels.map(({ section, number }) => ({ inseeCode, section, number })),
  );
  const parcels = await sources.parcels.listParcelsByNumber(references, signal);
  const locateSite = createSiteLocator(parcels.records);
  const records = await mapInTimeSlices(
    permits,
    (permit) => locateSite(permit, findMatch(permit)),
    signal,
  );
  return { records, skippedCount: parcels.skippedCount };
}

function selectSitesInMunicipality(
  sites: PermitSite[],
  inseeCode: string,
): ExtentSelection<PermitSite> {
  if (!isArrondissementCode(inseeCode)) return { items: sites, unlocatedCount: 0 };
  return {
    items: sites.filter((site) => site.inseeCode === inseeCode),
    unlocatedCount: sites.filter((site) => !isArrondissementCode(site.inseeCode)).length,
  };
}

/** A row has the declared address, or else its parcel's, or else the municipality alone. */
async function buildRows(
  context: SearchContext,
  sites: PermitSite[],
  extent: SearchExtent,
  municipalityNames: Map<string, string>,
): Promise<RecordList<PermitRow>> {
  context.reportStep('addresses');
  const unaddressedParcels = await mapInTimeSlices(
    sites.filter(({ permit }) => permit.street === '').flatMap(({ parcels }) => parcels[0] ?? []),
    locateParcel,
    context.signal,
  );
  const { matchAddresses, skippedCount } = await loadAddressMatcherById(
    context,
    unaddressedParcels,
  );
  const geocodedAddresses = sites.flatMap((site) => site.geocodedAddress ?? []);
  const getLocality = createLocalityResolver(extent, geocodedAddresses);

  function buildRow(site: PermitSite): PermitRow {
    const { permit, parcels, position, inseeCode } = site;
    const locality = getLocality(
      inseeCode,
      municipalityNames.get(getCityCode(inseeCode)) ?? inseeCode,
    );
    const address =
      permit.street === '' && parcels[0]
        ? toRowAddress(matchAddresses(parcels[0]), locality)
        : getDeclaredAddress(site, locality);
    return buildPermitRow(permit, { address, position, parcelIds: parcels.map(({ id }) => id) });
  }

  return { records: await mapInTimeSlices(sites, buildRow, context.signal), skippedCount };
}

export async function searchPermits(
  context: SearchContext,
  extent: SearchExtent,
  filters: PermitFilters,
): Promise<ReadyResult> {
  context.reportStep('permits');
  const permits = await loadPermits(context, extent, filters);
  const sites = await locateSites(context, permits.records, extent);
  const { items, unlocatedCount } =
    extent.kind === 'municipality'
      ? selectSitesInMunicipality(sites.records, extent.municipality.inseeCode)
      : selectInExtent(sites.records, extent);
  assertWithinLimit('rows', items.length);

  const rows = await buildRows(context, items, extent, permits.municipalityNames);
  return buildReadyResult(rows.records, {
    skipped: permits.skippedCount + sites.skippedCount + rows.skippedCount,
    unlocated: unlocatedCount,
  });
}
