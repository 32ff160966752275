import { buildLandValueNotice } from '../../pdf/templates/landValue/landValueNotice';
import { getCutoffDistance } from '../../pdf/templates/landValue/listedSales';
import { chooseSalesFrame } from '../../pdf/templates/landValue/salesFigure';
import type { DocumentBody } from '../../pdf/templates/parcelDocument';
import { loadLandValueReport } from '../reports/transactionQueries';
import type { ServiceContext } from '../serviceContext';
import { loadFramedImage, type DocumentJob } from './documentData';

export async function loadLandValueNotice(
  context: ServiceContext,
  job: DocumentJob,
): Promise<DocumentBody> {
  const frame = chooseSalesFrame(job);
  const [map, report] = await Promise.all([
    loadFramedImage(context, job, frame),
    loadLandValueReport(context, job.parcel, new Date()),
  ]);
  const cutoffDistanceM = getCutoffDistance(report);
  const closeFrame = cutoffDistanceM === null ? frame : chooseSalesFrame(job, cutoffDistanceM);
  const closeMap =
    closeFrame.scale < frame.scale ? await loadFramedImage(context, job, closeFrame) : null;
  return buildLandValueNotice(job, { report, map, closeMap });
}
