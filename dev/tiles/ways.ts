import { getPointBounds, mergeBounds } from '../../src/domain/bounds';
import { toLatLon, type PlanarPoint } from '../../src/domain/geo';
import { DISTRICTS } from '../fixtures/districts';
import type { Fixture, Way, WayKind } from '../fixtures/fixture';
import { distortPoint, RIVER_Y } from '../fixtures/grid';
import { tracePixels, type Canvas } from './canvas';
import { createElement, getLabelAttributes } from './svg';

const EXTENSION_STEP_M = 50;
const EXTENSION_POINT_COUNT = 500;
const LABEL_SIZE_PX = 10;
const CHARACTER_WIDTH_PX = 5.6;

/** `getGridPoint` receives the distance from the limit of the municipality. */
function createExtension(kind: WayKind, getGridPoint: (distanceM: number) => PlanarPoint): Way {
  const points = Array.from({ length: EXTENSION_POINT_COUNT }, (_, index) =>
    toLatLon(distortPoint(getGridPoint(index * EXTENSION_STEP_M))),
  );
  return {
    kind,
    name: null,
    points,
    bounds: mergeBounds(points.map((point) => getPointBounds(point))),
  };
}

/** Continues the main roads and the river into the countryside. */
function createExtensions(): Way[] {
  const { west, south, east, north } = mergeBounds(DISTRICTS.map((district) => district.rectangle));
  const getRiverY = (distanceM: number): number =>
    RIVER_Y - 0.45 * distanceM + 400 * Math.sin(distanceM / 900);
  return [
    createExtension('mainRoad', (distanceM) => ({ x: west - distanceM, y: 0 })),
    createExtension('mainRoad', (distanceM) => ({ x: east + distanceM, y: 0 })),
    createExtension('mainRoad', (distanceM) => ({ x: 0, y: south - distanceM })),
    createExtension('mainRoad', (distanceM) => ({ x: 0, y: north + distanceM })),
    createExtension('river', (distanceM) => ({ x: west - distanceM, y: getRiverY(distanceM) })),
    createExtension('river', (distanceM) => ({ x: east + distanceM, y: getRiverY(distanceM) })),
  ];
}

let extensions: Way[] | undefined;

export function listVisibleWays(canvas: Canvas, fixture: Fixture, kind: WayKind): Way[] {
  extensions ??= createExtensions();
  return [...fixture.ways, ...extensions].filter(
    (way) => way.kind === kind && canvas.isVisible(way.bounds),
  );
}

export function traceWays(canvas: Canvas, fixture: Fixture, kind: WayKind): string {
  return listVisibleWays(canvas, fixture, kind)
    .map((way) => canvas.traceLine(way.points))
    .join('');
}

function drawWayName(canvas: Canvas, { name, kind, points }: Way, id: string): string {
  const pixels = points.map(canvas.projectPoint);
  const [start, end] = [pixels[0], pixels.at(-1)];
  if (!name || !start || !end) return '';
  if (Math.hypot(end.x - start.x, end.y - start.y) < (name.length + 4) * CHARACTER_WIDTH_PX) {
    return '';
  }

  const color = kind === 'river' ? '#3f7fa6' : '#55606e';
  const attributes = getLabelAttributes({
    color,
    haloColor: '#ffffffcc',
    sizePx: LABEL_SIZE_PX,
    weight: 500,
  });
  const pathData = tracePixels(start.x < end.x ? pixels : pixels.reverse());
  return (
    createElement('path', { id, d: pathData, fill: 'none' }) +
    createElement('text', attributes, [
      createElement('textPath', { href: `#${id}`, startOffset: '50%' }, [name]),
    ])
  );
}

export function drawWayNames(canvas: Canvas, fixture: Fixture): string {
  return fixture.ways
    .filter((way) => canvas.isVisible(way.bounds))
    .map((way, index) => drawWayName(canvas, way, `way${index}`))
    .join('');
}
