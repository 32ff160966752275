import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { StorageError, StoreLimitError } from '../domain/errors';
import type { KeyValueStorage } from '../platform/device';
import { decodeState, encodeState, type StoreFormat } from './storeFormat';

type Updater<State> = (state: State) => State;

export type ReadableStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type PersistedStore<State> = ReadableStore<State> & {
  /** Reads the stored state. After a rejection, each `update` tries to read it again first. */
  load(): Promise<void>;
  /**
   * Shows the change at once and resolves when it is stored. A failed write undoes the change and
   * rejects with a `StorageError` or a `StoreLimitError`. `updater` must be pure: it runs twice.
   */
  update(updater: Updater<State>): Promise<void>;
  /** True when this launch or an earlier one backed up a value that it could not decode whole. */
  hasBackup(): Promise<boolean>;
};

/** `backupNumber` starts at 1. */
function getBackupKey(key: string, backupNumber: number): string {
  return `${key}.backup.${backupNumber}`;
}

/** Copies `text` to the first free backup key, unless a backup already holds it. */
async function backUpValue(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  for (let backupNumber = 1; ; backupNumber++) {
    const backupKey = getBackupKey(key, backupNumber);
    const existingText = await storage.getItem(backupKey);
    if (existingText === text) return;
    if (existingText === null) return storage.setItem(backupKey, text);
  }
}

export function createPersistedStore<State>(
  storage: KeyValueStorage,
  format: StoreFormat<State>,
): PersistedStore<State> {
  const { setState, ...readableStore } = createStore<State>(() => format.defaultState);
  const queue = new PQueue({ concurrency: 1 });
  const pendingUpdaters: Updater<State>[] = [];
  let savedState = format.defaultState;
  let isLoaded = false;

  function recomputeState(): void {
    let state = savedState;
    for (const updater of pendingUpdaters) state = updater(state);
    setState(state, true);
  }

  async function loadStateOnce(): Promise<void> {
    if (isLoaded) return;
    const text = await storage.getItem(format.key);
    if (text !== null) {
      const { state, isIntact } = decodeState(format, text);
      if (!isIntact) await backUpValue(storage, format.key, text);
      savedState = state;
    }
    isLoaded = true;
    recomputeState();
  }

  async function saveUpdate(updater: Updater<State>): Promise<void> {
    try {
      await loadStateOnce();
      const nextState = updater(savedState);
      await storage.setItem(format.key, encodeState(format, nextState));
      savedState = nextState;
      pendingUpdaters.shift();
    } catch (error) {
      pendingUpdaters.shift();
      recomputeState();
      throw error instanceof StoreLimitError ? error : new StorageError(format.key, error);
    }
  }

  return {
    ...readableStore,
    load: () => queue.add(loadStateOnce),
    hasBackup: async () => (await storage.getItem(getBackupKey(format.key, 1))) !== null,
    update(updater) {
      setState(updater, true);
      pendingUpdaters.push(updater);
      return queue.add(() => saveUpdate(updater));
    },
  };
}
