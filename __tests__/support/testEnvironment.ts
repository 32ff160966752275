import { createFakeSources } from '../../dev/fakes/createFakeSources';
import type { FakeContext } from '../../dev/fakes/fakeContext';
import { createMemoryDevice, type MemoryDevice } from '../../dev/fakes/memoryDevice';
import { createFixture, getSamplePlot } from '../../dev/fixtures/createFixture';
import { createServices, startServices } from '../../src/services/createServices';

export const fixture = createFixture();

/** Parcel AB 123, a house with one address. */
export const samplePlot = getSamplePlot(fixture);

export type TestOptions = {
  /** Pass the device of an earlier launch to simulate a restart. */
  device?: MemoryDevice;
  behaviors?: FakeContext['behaviors'];
  failingBaseMaps?: FakeContext['failingBaseMaps'];
};

/** `fakes` stays writable, so that a test can change a behaviour between two calls. */
export function createTestEnvironment({
  device = createMemoryDevice(),
  behaviors = {},
  failingBaseMaps = [],
}: TestOptions = {}) {
  const fakes: FakeContext = {
    fixture,
    behaviors,
    failingBaseMaps,
    latencyMs: 0,
    isOnline: device.network.isOnline,
    serverUrl: 'https://preview.test',
    requestLog: [],
  };
  return { device, fakes, sources: createFakeSources(fakes) };
}

/** Starts the real services on the fake sources and the in-memory device. */
export async function startTestServices(options?: TestOptions) {
  const environment = createTestEnvironment(options);
  const services = createServices({ sources: environment.sources, platform: environment.device });
  await startServices(services);
  return { ...environment, services };
}
