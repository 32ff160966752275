import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import type { Shape } from '../../src/domain/shape';
import { buildCorners, buildShape } from './builders';
import { press, selectPlot } from './renderApp';
import { samplePlot } from './testEnvironment';

export const GARAGE_SHAPE = buildShape({
  legend: 'Garage',
  points: buildCorners({ width: 20, height: 10, origin: samplePlot.center }),
});

export function createDeviceWithShapes(shapes: Shape[]) {
  const device = createMemoryDevice();
  device.storedValues.set('arpent.shapes', JSON.stringify({ version: 1, data: shapes }));
  return device;
}

export async function openDocumentPicker() {
  await selectPlot();
  await press('Generate document');
}
