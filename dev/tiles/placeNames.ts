import { toLatLon, type LatLon } from '../../src/domain/geo';
import { colors } from '../../src/theme/colors';
import { NEIGHBOR_MUNICIPALITIES, VALMERY } from '../fixtures/municipalities';
import type { Canvas } from './canvas';
import { CITIES, TOWNS } from './geography';
import { createElement, getLabelAttributes, type LabelStyle } from './svg';

const MIN_CITY_ZOOM = 5;
const MIN_TOWN_ZOOM = 8;
const MIN_NEIGHBOR_ZOOM = 11;
const MAX_NAME_ZOOM = 14.5;

/** Draws the cities, the neighbours, and a gold marker that leads to Valmery. */
export function drawPlaceNames(canvas: Canvas, style: Omit<LabelStyle, 'sizePx'>): string {
  if (canvas.zoom > MAX_NAME_ZOOM) return '';

  function drawName(name: string, point: LatLon, sizePx: number, offsetPx: number): string {
    const { x, y } = canvas.projectPoint(point);
    return createElement(
      'text',
      { x, y: y + offsetPx, ...getLabelAttributes({ ...style, sizePx }) },
      [name],
    );
  }

  function drawDot(point: LatLon, radiusPx: number, fill: string, stroke?: string): string {
    const { x, y } = canvas.projectPoint(point);
    return createElement('circle', { cx: x, cy: y, r: radiusPx, fill, stroke });
  }

  const cities = canvas.zoom >= MIN_CITY_ZOOM ? Object.entries(CITIES) : [];
  const towns = canvas.zoom >= MIN_TOWN_ZOOM ? Object.entries(TOWNS) : [];
  const neighbors = canvas.zoom >= MIN_NEIGHBOR_ZOOM ? Object.values(NEIGHBOR_MUNICIPALITIES) : [];
  return [
    ...[...cities, ...towns].flatMap(([name, position]) => [
      drawDot(toLatLon(position), 2, style.color, style.haloColor),
      drawName(name, toLatLon(position), 9.5, -9),
    ]),
    ...neighbors.map(({ name, center }) => drawName(name, center, 9.5, 0)),
    drawDot(VALMERY.center, 10, `${colors.gold}66`),
    drawDot(VALMERY.center, 5, colors.gold, colors.navy),
    drawName(VALMERY.name, VALMERY.center, 13, canvas.zoom < MIN_TOWN_ZOOM ? 19 : -19),
  ].join('');
}
