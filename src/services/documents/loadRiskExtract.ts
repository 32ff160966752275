import { chooseFrame } from '../../pdf/map/chooseFrame';
import type { DocumentBody } from '../../pdf/templates/parcelDocument';
import { buildRiskExtract, RISK_FRAME } from '../../pdf/templates/risk/riskExtract';
import { loadRiskReport } from '../reports/riskQueries';
import type { ServiceContext } from '../serviceContext';
import { loadFramedImage, type DocumentJob } from './documentData';

export async function loadRiskExtract(
  context: ServiceContext,
  job: DocumentJob,
): Promise<DocumentBody> {
  const frame = chooseFrame(job.parcel.geometry, job.shapes, RISK_FRAME);
  const [map, report] = await Promise.all([
    loadFramedImage(context, job, frame),
    loadRiskReport(context, job.parcel),
  ]);
  return buildRiskExtract(job, { map, report });
}
