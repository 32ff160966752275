import type { LatLon } from '../../src/domain/geo';
import { buildCorners } from './builders';
import { press, tapMap, typeText } from './renderApp';
import { samplePlot } from './testEnvironment';

/** 20 m × 10 m, from the centre of parcel AB 123. */
export const RECTANGLE_CORNERS = buildCorners({ width: 20, height: 10, origin: samplePlot.center });

export async function drawPoints(points: LatLon[]) {
  await press('Measure and draw');
  for (const point of points) await tapMap(point);
}

export async function saveRectangle(legend = '') {
  await drawPoints(RECTANGLE_CORNERS);
  await press('Finish');
  await typeText('Legend (optional)', legend);
  await press('Save');
}

export async function openShapesList() {
  await press('Measure and draw');
  await press('Shapes list');
}
