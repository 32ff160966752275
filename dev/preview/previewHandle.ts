import type { Sources } from '../../src/api/createSources';
import type { LatLon, PlanarPoint } from '../../src/domain/geo';
import type { LocationResult } from '../../src/platform/device';
import type { FakeContext } from '../fakes/fakeContext';
import type { MemoryDevice } from '../fakes/memoryDevice';

/** What browser tests, or a developer in the console, can control while the app runs. */
export type PreviewHandle = {
  fakes: FakeContext;
  sources: Sources;
  device: MemoryDevice;
  setLocationResult(result: LocationResult): void;
  /** Returns the position of `point` in the window, on the topmost map. */
  projectPoint(point: LatLon): PlanarPoint;
  /** Moves the topmost map, as a gesture would. */
  moveMap(center: LatLon, zoom: number): void;
  readFile(uri: string): Uint8Array | null;
};

declare global {
  interface Window {
    arpentPreview: PreviewHandle;
  }
}
