import { chooseFrame } from '../../pdf/map/chooseFrame';
import { buildMatrixStatement, MATRIX_FRAME } from '../../pdf/templates/matrix/matrixStatement';
import type { DocumentBody } from '../../pdf/templates/parcelDocument';
import { settleSupplementary } from '../fetchSupplementary';
import { loadMatrixReport } from '../reports/matrixQueries';
import type { ServiceContext } from '../serviceContext';
import { loadAddresses, loadFramedImage, type DocumentJob } from './documentData';
import { loadCadastreLayers } from './loadCadastreLayers';

export async function loadMatrixStatement(
  context: ServiceContext,
  job: DocumentJob,
): Promise<DocumentBody> {
  const frame = chooseFrame(job.parcel.geometry, job.shapes, MATRIX_FRAME);
  const [map, layers, report, addresses] = await Promise.all([
    loadFramedImage(context, job, frame),
    settleSupplementary(loadCadastreLayers(context, job.parcel, frame.bounds)),
    loadMatrixReport(context, job.parcel),
    loadAddresses(context, job),
  ]);
  return buildMatrixStatement(job, { map, layers, report, addresses });
}
