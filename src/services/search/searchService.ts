import type { AddressSuggestion } from '../../domain/address';
import { formatCoordinates } from '../../domain/coordinates';
import { isNearFrance } from '../../domain/coverage';
import type { LatLon } from '../../domain/geo';
import { findLabelPosition } from '../../domain/geometry';
import type { Parcel } from '../../domain/parcel';
import { addSearchEntry, type SearchEntry } from '../../domain/searchEntry';
import { STREET_ZOOM, type CameraService } from '../map/cameraService';
import type { SelectionService } from '../parcels/selectionService';
import type { ServiceContext } from '../serviceContext';

/** An address point often lies in the road, just outside its parcel. */
export const ADDRESS_SNAP_RADIUS_M = 20;
/** The base maps have little detail outside France. */
const OUTSIDE_FRANCE_ZOOM = 6;

const ZOOM_BY_ADDRESS_KIND = {
  street: STREET_ZOOM,
  locality: 16,
  municipality: 15,
};

/** Each method moves the map at once, and resolves when the search is saved as a recent one. */
export type SearchService = {
  openAddress(suggestion: AddressSuggestion): Promise<void>;
  openCoordinates(point: LatLon): Promise<void>;
  openParcel(parcel: Parcel): Promise<void>;
  openRecentSearch(entry: SearchEntry): Promise<void>;
  clearRecentSearches(): Promise<void>;
};

export function createSearchService(
  { stores, platform }: ServiceContext,
  camera: CameraService,
  selection: SelectionService,
): SearchService {
  function createEntryMetadata(): Pick<SearchEntry, 'id' | 'createdAt'> {
    return { id: platform.createUuid(), createdAt: new Date().toISOString() };
  }

  function saveEntry(entry: SearchEntry): Promise<void> {
    return stores.searches.update((entries) => addSearchEntry(entries, entry));
  }

  function openEntry(entry: SearchEntry): Promise<void> {
    const { point } = entry;
    if (entry.mode === 'address' && entry.addressKind !== 'housenumber') {
      camera.showPoint(point, ZOOM_BY_ADDRESS_KIND[entry.addressKind]);
      selection.clearSelection();
    } else {
      const snapRadiusM = entry.mode === 'address' ? ADDRESS_SNAP_RADIUS_M : 0;
      camera.showPoint(point, isNearFrance(point) ? STREET_ZOOM : OUTSIDE_FRANCE_ZOOM);
      void selection.selectParcelAt({ point, origin: 'search', snapRadiusM });
    }
    return saveEntry(entry);
  }

  return {
    openAddress: ({ kind, name, context, point }) =>
      openEntry({
        ...createEntryMetadata(),
        mode: 'address',
        addressKind: kind,
        query: name,
        context,
        point,
      }),

    openCoordinates: (point) =>
      openEntry({
        ...createEntryMetadata(),
        mode: 'coords',
        query: formatCoordinates(point),
        context: '',
        point,
      }),

    openParcel(parcel) {
      selection.selectParcel(parcel);
      return saveEntry({
        ...createEntryMetadata(),
        mode: 'reference',
        query: parcel.id,
        context: parcel.municipality,
        // A recent search finds its parcel by `point`, so it is the farthest from the boundary.
        point: findLabelPosition(parcel.geometry).point,
      });
    },

    openRecentSearch: (entry) => openEntry({ ...entry, ...createEntryMetadata() }),

    clearRecentSearches: () => stores.searches.update(() => []),
  };
}
