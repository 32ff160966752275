import { chooseFrame } from '../../pdf/map/chooseFrame';
import { buildCadastralPlan, CADASTRAL_FIGURE_HEIGHT_MM } from '../../pdf/templates/cadastralPlan';
import type { DocumentBody } from '../../pdf/templates/parcelDocument';
import type { ServiceContext } from '../serviceContext';
import { loadFramedImage, type DocumentJob } from './documentData';
import { loadCadastreLayers } from './loadCadastreLayers';

export async function loadCadastralPlan(
  context: ServiceContext,
  job: DocumentJob,
): Promise<DocumentBody> {
  const frameOptions = { heightMm: CADASTRAL_FIGURE_HEIGHT_MM, scale: job.scale };
  const frame = chooseFrame(job.parcel.geometry, job.shapes, frameOptions);
  const [map, layers] = await Promise.all([
    loadFramedImage(context, job, frame),
    loadCadastreLayers(context, job.parcel, frame.bounds),
  ]);
  return buildCadastralPlan(job, { map, layers });
}
