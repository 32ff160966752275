import { getBoundsCenter, getGeometryBounds, getPointBounds } from '../../domain/bounds';
import { isNearFrance } from '../../domain/coverage';
import { toFailure } from '../../domain/failure';
import { findParcelAt } from '../../domain/findParcelAt';
import type { Bounds } from '../../domain/geo';
import type { Parcel } from '../../domain/parcel';
import { listTilesInBounds } from '../../domain/webMercator';
import { getMapZoom } from '../../storage/mapStore';
import type { PointLookup, Selection } from '../../storage/selectionStore';
import type { CameraService } from '../map/cameraService';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';
import { getParcelCellQuery, PARCEL_CELL_ZOOM } from './parcelQueries';

const MIN_PREFETCH_ZOOM = 17;

export type SelectionService = {
  /** Selects `parcel` and frames it above its sheet. */
  selectParcel(parcel: Parcel): void;
  /** Writes its outcome to the selection store, unless a later call has replaced it. */
  selectParcelAt(lookup: PointLookup): Promise<void>;
  /** Repeats the lookup if it failed. */
  retryLookup(): Promise<void>;
  clearSelection(): void;
  /** From zoom 17, loads the visible parcels so that a tap needs no request. */
  prefetchVisibleParcels(): Promise<void>;
};

function resolveLookup(lookup: PointLookup, nearbyParcels: Parcel[]): Selection {
  const parcel = findParcelAt(nearbyParcels, lookup.point, lookup.snapRadiusM);
  if (parcel) return { status: 'selected', parcel };
  return { status: nearbyParcels.length > 0 ? 'noParcel' : 'noCoverage', lookup };
}

export function createSelectionService(
  context: ServiceContext,
  camera: CameraService,
): SelectionService {
  const { stores, queryClient, platform } = context;

  function listCellQueries(bounds: Bounds): Query<Parcel[]>[] {
    if (!isNearFrance(getBoundsCenter(bounds))) return [];
    const cells = listTilesInBounds(bounds, PARCEL_CELL_ZOOM);
    return cells.map((cell) => getParcelCellQuery(context, cell));
  }

  function applySelection(selection: Selection, origin: PointLookup['origin']): void {
    stores.selection.setState(selection, true);
    if (selection.status !== 'selected') return;
    platform.playHaptic('selection');
    const bounds = getGeometryBounds(selection.parcel.geometry);
    if (origin === 'tap') camera.keepAboveSheet(bounds);
    else camera.showAboveSheet(bounds);
  }

  async function loadSelection(
    lookup: PointLookup,
    queries: Query<Parcel[]>[],
  ): Promise<Selection> {
    try {
      const cells = await Promise.all(queries.map((query) => queryClient.fetchQuery(query)));
      return resolveLookup(lookup, cells.flat());
    } catch (error) {
      return { status: 'failed', lookup, failure: toFailure(error) };
    }
  }

  async function selectParcelAt(lookup: PointLookup): Promise<void> {
    const queries = listCellQueries(getPointBounds(lookup.point, lookup.snapRadiusM));
    const loadedCells = queries.map((query) => queryClient.getQueryData<Parcel[]>(query.queryKey));
    if (loadedCells.every((cell) => cell !== undefined)) {
      applySelection(resolveLookup(lookup, loadedCells.flat()), lookup.origin);
      return;
    }

    const loadingState: Selection = { status: 'loading', lookup };
    stores.selection.setState(loadingState, true);
    const selection = await loadSelection(lookup, queries);
    if (stores.selection.getState() === loadingState) applySelection(selection, lookup.origin);
  }

  return {
    selectParcel: (parcel) => applySelection({ status: 'selected', parcel }, 'search'),
    selectParcelAt,
    clearSelection: () => stores.selection.setState({ status: 'none' }, true),

    async retryLookup() {
      const selection = stores.selection.getState();
      if (selection.status === 'failed') await selectParcelAt(selection.lookup);
    },

    async prefetchVisibleParcels() {
      const mapState = stores.map.getState();
      if (getMapZoom(mapState) < MIN_PREFETCH_ZOOM) return;
      const queries = listCellQueries(mapState.visibleBounds);
      await Promise.all(queries.map((query) => queryClient.prefetchQuery(query)));
    },
  };
}
