import type { Building } from '../../domain/building';
import type { RecordList } from '../../domain/collections';
import { ResultLimitError } from '../../domain/errors';
import type { Bounds } from '../../domain/geo';
import type { Parcel } from '../../domain/parcel';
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

function getNeighborsQuery(
  { sources }: ServiceContext,
  parcel: Parcel,
  bounds: Bounds,
): Query<RecordList<Parcel>> {
  return {
    queryKey: ['planNeighbors', parcel.id, bounds],
    async queryFn() {
      const list = await sources.parcels.listParcelsInBounds(bounds, LIST_OPTIONS);
      return { ...list, records: list.records.filter(({ id }) => id !== parcel.id) };
    },
  };
}

function getBuildingsQuery(
  { sources }: ServiceContext,
  bounds: Bounds,
): Query<RecordList<Building>> {
  return {
    queryKey: ['planBuildings', bounds],
    queryFn: () => sources.parcels.listBuildings(bounds, LIST_OPTIONS),
  };
}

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
  const [map, neighbors, buildings] = await Promise.all([
    loadFramedImage(context, job, frame),
    loadPlanLayer(context, getNeighborsQuery(context, job.parcel, frame.bounds)),
    showBuilt
      ? loadPlanLayer(context, getBuildingsQuery(context, frame.bounds))
      : ({ status: 'hidden' } as const),
  ]);
  return buildCadastralPlan(job, { map, neighbors, buildings, showParcelNumbers });
}
