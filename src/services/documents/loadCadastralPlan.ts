import type { RecordList } from '../../domain/collections';
import { ResultLimitError } from '../../domain/errors';
import { chooseFrame } from '../../pdf/map/chooseFrame';
import {
  buildCadastralPlan,
  CADASTRAL_FIGURE_HEIGHT_MM,
  type PlanLayer,
} from '../../pdf/templates/cadastralPlan';
import type { DocumentBody } from '../../pdf/templates/parcelDocument';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';
import { loadFramedImage, type DocumentJob } from './documentData';

/** With more outlines than this in one figure, the average one is about 3 mm wide. */
const LIST_OPTIONS = { maxCount: 3000 };

async function loadPlanLayer<Item>(
  { queryClient }: ServiceContext,
  query: Query<RecordList<Item>>,
): Promise<PlanLayer<Item>> {
  try {
    const list = await queryClient.fetchQuery(query);
    return { status: 'loaded', ...list };
  } catch (error) {
    if (error instanceof ResultLimitError) return { status: 'overLimit' };
    throw error;
  }
}

export async function loadCadastralPlan(
  context: ServiceContext,
  job: DocumentJob,
): Promise<DocumentBody> {
  const { showBuilt, showParcelNumbers } = context.stores.settings.getState();
  const frameOptions = { heightMm: CADASTRAL_FIGURE_HEIGHT_MM, scale: job.scale };
  const frame = chooseFrame(job.parcel.geometry, job.shapes, frameOptions);
  const parcelsQuery = {
    queryKey: ['planParcels', frame.bounds],
    queryFn: () => context.sources.parcels.listParcelsInBounds(frame.bounds, LIST_OPTIONS),
  };
  const buildingsQuery = {
    queryKey: ['planBuildings', frame.bounds],
    queryFn: () => context.sources.parcels.listBuildings(frame.bounds, LIST_OPTIONS),
  };
  const [map, parcels, buildings] = await Promise.all([
    loadFramedImage(context, job, frame),
    loadPlanLayer(context, parcelsQuery),
    showBuilt ? loadPlanLayer(context, buildingsQuery) : ({ status: 'hidden' } as const),
  ]);
  return buildCadastralPlan(job, { map, parcels, buildings, showParcelNumbers });
}
