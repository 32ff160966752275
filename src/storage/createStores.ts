import { createStore, type StoreApi } from 'zustand/vanilla';
import { documentRecordSchema, type DocumentRecord } from '../domain/documentRecord';
import type { Drawing } from '../domain/drawing';
import { exportRecordSchema, type ExportRecord } from '../domain/exports/exportRecord';
import {
  DEFAULT_PROSPECTING_CRITERIA,
  prospectingCriteriaSchema,
  type ProspectingCriteria,
} from '../domain/prospecting/criteria';
import { searchEntrySchema, type SearchEntry } from '../domain/searchEntry';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import { shapeSchema, type Shape } from '../domain/shape';
import type { KeyValueStorage } from '../platform/device';
import { createMapStore, type MapState } from './mapStore';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import { createSelectionStore, type Selection } from './selectionStore';
import { defineListFormat, defineObjectFormat } from './storeFormat';

/** Persisted lists are ordered newest first. */
export type Stores = {
  settings: PersistedStore<Settings>;
  searches: PersistedStore<SearchEntry[]>;
  shapes: PersistedStore<Shape[]>;
  documents: PersistedStore<DocumentRecord[]>;
  exports: PersistedStore<ExportRecord[]>;
  prospecting: PersistedStore<ProspectingCriteria>;
  /** The text search within prospecting results. Null while its field is closed. */
  resultSearchText: StoreApi<string | null>;
  map: StoreApi<MapState>;
  selection: StoreApi<Selection>;
  /** Null outside measure mode. */
  drawing: StoreApi<Drawing | null>;
};

/** These are released formats: see docs/storage.md before changing a key or a schema. */
const FORMATS = {
  settings: defineObjectFormat('arpent.settings', settingsSchema, DEFAULT_SETTINGS),
  searches: defineListFormat('arpent.searches', searchEntrySchema),
  shapes: defineListFormat('arpent.shapes', shapeSchema),
  documents: defineListFormat('arpent.documents', documentRecordSchema),
  exports: defineListFormat('arpent.exports', exportRecordSchema),
  prospecting: defineObjectFormat(
    'arpent.prospecting',
    prospectingCriteriaSchema,
    DEFAULT_PROSPECTING_CRITERIA,
  ),
};

export function createStores(storage: KeyValueStorage): Stores {
  return {
    settings: createPersistedStore(storage, FORMATS.settings),
    searches: createPersistedStore(storage, FORMATS.searches),
    shapes: createPersistedStore(storage, FORMATS.shapes),
    documents: createPersistedStore(storage, FORMATS.documents),
    exports: createPersistedStore(storage, FORMATS.exports),
    prospecting: createPersistedStore(storage, FORMATS.prospecting),
    resultSearchText: createStore<string | null>(() => null),
    map: createMapStore(),
    selection: createSelectionStore(),
    drawing: createStore<Drawing | null>(() => null),
  };
}

/** Never rejects: a store that cannot be read shows its default state and refuses writes. */
export async function loadStores(stores: Stores): Promise<void> {
  const persistedStores = Object.values(stores).filter((store) => 'load' in store);
  await Promise.allSettled(persistedStores.map((store) => store.load()));
  stores.map.setState({ activeBaseMap: stores.settings.getState().defaultBaseMap });
}
