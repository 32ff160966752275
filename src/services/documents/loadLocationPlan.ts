import { buildLocationPlan, chooseLocationFrames } from '../../pdf/templates/locationPlan';
import type { DocumentBody } from '../../pdf/templates/parcelDocument';
import type { ServiceContext } from '../serviceContext';
import { loadAddresses, loadFramedImage, type DocumentJob } from './documentData';

export async function loadLocationPlan(
  context: ServiceContext,
  job: DocumentJob,
): Promise<DocumentBody> {
  const frames = chooseLocationFrames(job);
  const [wideMap, closeMap, addresses] = await Promise.all([
    loadFramedImage(context, job, frames.wide),
    loadFramedImage(context, job, frames.close),
    loadAddresses(context, job),
  ]);
  return buildLocationPlan(job, { wideMap, closeMap, addresses });
}
