import { getGeometryBounds } from '../../domain/bounds';
import { mergeRecordLists, type RecordList } from '../../domain/collections';
import { SourceError } from '../../domain/errors';
import type { Bounds } from '../../domain/geo';
import type { Parcel } from '../../domain/parcel';
import { computeParcelZoning, listZoneShares, type ParcelZoning } from '../../domain/parcelZoning';
import { selectParcelRules, type UrbanPlanReport } from '../../domain/urbanRule';
import { mapVerifiable } from '../../domain/verifiable';
import type { Sector, Zone } from '../../domain/zone';
import { fetchSupplementary } from '../fetchSupplementary';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

/** Returns the zones and sectors that overlap `bounds`, with their whole geometry. */
export function getZonesInBoundsQuery(
  { sources }: ServiceContext,
  bounds: Bounds,
): Query<RecordList<Zone | Sector>> {
  return {
    queryKey: ['zonesInBounds', bounds],
    async queryFn() {
      const [zones, sectors] = await Promise.all([
        sources.zones.listZones(bounds),
        sources.zones.listSectors(bounds),
      ]);
      return mergeRecordLists<Zone | Sector>([zones, sectors]);
    },
  };
}

export function getParcelZoningQuery(context: ServiceContext, parcel: Parcel): Query<ParcelZoning> {
  const { queryClient, sources } = context;
  return {
    queryKey: ['parcelZoning', parcel.id],
    async queryFn() {
      const bounds = getGeometryBounds(parcel.geometry);
      const zones = await queryClient.fetchQuery(getZonesInBoundsQuery(context, bounds));
      const zoning = await computeParcelZoning(parcel.geometry, zones.records);
      if (zoning) return zoning;
      // The malformed zone can be the parcel's, so "nothing published" would be a guess.
      if (zones.skippedCount > 0) throw new SourceError('invalidResponse', 'urbanPlan');
      const isUnderNationalRules = await sources.urbanRules.isUnderNationalRules(parcel.inseeCode);
      return { status: isUnderNationalRules ? 'nationalRules' : 'nothingPublished' };
    },
  };
}

/** Loads the data of the urban plan extract. Every part but the zoning is supplementary. */
export async function loadUrbanPlanReport(
  context: ServiceContext,
  parcel: Parcel,
): Promise<UrbanPlanReport> {
  const { urbanRules } = context.sources;
  const { id, geometry } = parcel;
  const [zoning, nearbyPlans, prescriptions, easements, preemptionRights] = await Promise.all([
    context.queryClient.fetchQuery(getParcelZoningQuery(context, parcel)),
    fetchSupplementary(context, {
      queryKey: ['urbanPlans', id],
      queryFn: () => urbanRules.listPlans(geometry),
    }),
    fetchSupplementary(context, {
      queryKey: ['prescriptions', id],
      queryFn: async () =>
        selectParcelRules(geometry, await urbanRules.listPrescriptions(geometry)),
    }),
    fetchSupplementary(context, {
      queryKey: ['easements', id],
      queryFn: async () => selectParcelRules(geometry, await urbanRules.listEasements(geometry)),
    }),
    fetchSupplementary(context, {
      queryKey: ['preemptionRights', id],
      queryFn: async () =>
        selectParcelRules(geometry, await urbanRules.listPreemptionAreas(geometry)),
    }),
  ]);
  // A parcel on a municipal border also touches the neighbour's plan.
  const planIds = listZoneShares(zoning).map(({ zone }) => zone.planId);
  const plans = mapVerifiable(nearbyPlans, (candidates) =>
    candidates.filter((plan) => planIds.includes(plan.id)),
  );
  return { zoning, plans, prescriptions, easements, preemptionRights };
}
