import { listZoneShares } from '../../domain/parcelZoning';
import { chooseFrame } from '../../pdf/map/chooseFrame';
import type { DocumentBody } from '../../pdf/templates/parcelDocument';
import {
  buildUrbanPlanExtract,
  URBAN_PLAN_FRAME,
} from '../../pdf/templates/urbanPlan/urbanPlanExtract';
import { clipZonesToFrame } from '../../pdf/templates/urbanPlan/zoneFigure';
import { fetchSupplementary } from '../fetchSupplementary';
import { getZonesInBoundsQuery, loadUrbanPlanReport } from '../reports/urbanPlanQueries';
import type { ServiceContext } from '../serviceContext';
import { loadFramedImage, type DocumentJob } from './documentData';

export async function loadUrbanPlanExtract(
  context: ServiceContext,
  job: DocumentJob,
): Promise<DocumentBody> {
  const frame = chooseFrame(job.parcel.geometry, job.shapes, URBAN_PLAN_FRAME);
  const [map, report, frameZones] = await Promise.all([
    loadFramedImage(context, job, frame),
    loadUrbanPlanReport(context, job.parcel),
    fetchSupplementary(context, getZonesInBoundsQuery(context, frame.bounds)),
  ]);
  const hasNeighborZones = frameZones.status === 'verified';
  const parcelZones = listZoneShares(report.zoning).map(({ zone }) => zone);
  const zones = hasNeighborZones ? frameZones.value : { records: parcelZones, skippedCount: 0 };
  const visibleZones = { ...zones, records: await clipZonesToFrame(zones.records, frame) };
  return buildUrbanPlanExtract(job, { map, report, visibleZones, hasNeighborZones });
}
