import type { Building } from '../../domain/building';
import type { RecordList } from '../../domain/collections';
import { ResultLimitError } from '../../domain/errors';
import type { Bounds } from '../../domain/geo';
import type { Parcel } from '../../domain/parcel';
import type { CadastreLayers, PlanLayer } from '../../pdf/templates/cadastreLayers';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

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

export async function loadCadastreLayers(
  context: ServiceContext,
  parcel: Parcel,
  bounds: Bounds,
): Promise<CadastreLayers> {
  const { showBuilt, showParcelNumbers } = context.stores.settings.getState();
  const [neighbors, buildings] = await Promise.all([
    loadPlanLayer(context, getNeighborsQuery(context, parcel, bounds)),
    showBuilt
      ? loadPlanLayer(context, getBuildingsQuery(context, bounds))
      : ({ status: 'hidden' } as const),
  ]);
  return { neighbors, buildings, showParcelNumbers };
}
