import type { PlanarPoint } from '../../src/domain/geo';
import { createRandom, type Random } from '../fixtures/random';
import type { Canvas } from './canvas';
import { createElement, strokePath } from './svg';

const TREE_COLORS = [
  ['#62793f', '#27401f'],
  ['#4c683c', '#1d341f'],
  ['#77864a', '#374b25'],
];
const CROWN_LOBES = [
  { cx: 0.4, cy: 0.35, r: 0.55 },
  { cx: -0.35, cy: 0.45, r: 0.5 },
  { cx: 0.45, cy: -0.35, r: 0.48 },
  { cx: -0.5, cy: -0.15, r: 0.48 },
  { cx: -0.1, cy: -0.55, r: 0.42 },
  { cx: 0, cy: 0, r: 0.5 },
];
const CANOPY_SIZE_M = 90;
const CANOPY_TREE_COUNT = 170;
const FURROW_PERIOD_M = 14;
const ONE_METER_PER_PIXEL_ZOOM = 16.66;

/** Paints the whole image with fractal noise, coloured by the filter `primitives`. */
export function drawNoise(
  canvas: Canvas,
  id: string,
  wavelengthPx: number,
  primitives: string,
): string {
  const { x, y } = canvas.textureOrigin;
  const noise = createElement('feTurbulence', {
    type: 'fractalNoise',
    baseFrequency: String(1 / wavelengthPx),
    numOctaves: Math.min(6, Math.ceil(Math.log2(wavelengthPx))),
    result: 'noise',
  });
  const area = { x: -x, y: -y, width: canvas.widthPx, height: canvas.heightPx };
  return (
    createElement('filter', { id, 'color-interpolation-filters': 'sRGB' }, [noise, primitives]) +
    createElement('rect', { ...area, transform: `translate(${x} ${y})`, filter: `url(#${id})` })
  );
}

/** `content` is drawn in metres, and repeats every `sizeM`. */
function definePattern(
  canvas: Canvas,
  id: string,
  sizeM: number,
  angleDegrees: number,
  content: string[],
): string {
  const { x, y } = canvas.textureOrigin;
  // `pixelsPerMeter` varies with latitude, so it would shift the pattern between adjacent tiles.
  const scale = 2 ** (canvas.zoom - ONE_METER_PER_PIXEL_ZOOM);
  const patternTransform = `translate(${x} ${y}) rotate(${angleDegrees}) scale(${scale})`;
  return createElement(
    'pattern',
    { id, width: sizeM, height: sizeM, patternUnits: 'userSpaceOnUse', patternTransform },
    content,
  );
}

/** Requires `defineTrees` in the same image. */
export function drawTree({ x, y }: PlanarPoint, radius: number, variant: number): string {
  const transform = `translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${radius.toFixed(1)})`;
  return createElement('use', { href: `#tree${variant}`, transform });
}

export function pickTreeVariant(random: Random): number {
  return random.nextInteger(0, TREE_COLORS.length - 1);
}

/** Defines trees of radius 1, lit from the north-west. */
export function defineTrees(): string {
  const definitions = TREE_COLORS.flatMap(([lightColor, darkColor], variant) => [
    `<radialGradient id="crown${variant}" cx=".35" cy=".3" r=".85"><stop stop-color="${lightColor}"/><stop offset="1" stop-color="${darkColor}"/></radialGradient>`,
    createElement('g', { id: `tree${variant}`, fill: `url(#crown${variant})` }, [
      createElement('circle', { cx: 0.45, cy: 0.45, r: 0.95, fill: '#0d1a1480' }),
      ...CROWN_LOBES.map((lobe) => createElement('circle', lobe)),
    ]),
  ]);
  return createElement('defs', {}, definitions);
}

export function defineCanopy(canvas: Canvas, id: string): string {
  const random = createRandom(0, 'canopy');
  // A tree across an edge of the pattern is repeated on the opposite edge.
  const listCopies = (value: number): number[] =>
    [value - CANOPY_SIZE_M, value, value + CANOPY_SIZE_M].filter(
      (copy) => copy > -9 && copy < CANOPY_SIZE_M + 7,
    );
  const trees = Array.from({ length: CANOPY_TREE_COUNT }).flatMap(() => {
    const [radiusM, variant] = [random.nextFloat(3.5, 6.5), pickTreeVariant(random)];
    const yValues = listCopies(random.nextFloat(0, CANOPY_SIZE_M));
    return listCopies(random.nextFloat(0, CANOPY_SIZE_M)).flatMap((x) =>
      yValues.map((y) => drawTree({ x, y }, radiusM, variant)),
    );
  });
  return definePattern(canvas, id, CANOPY_SIZE_M, 20, trees);
}

export function defineFurrows(canvas: Canvas, id: string, angleDegrees: number): string {
  const traceRows = (offsetsM: number[]): string =>
    offsetsM.map((offsetM) => `M-1 ${offsetM}h${FURROW_PERIOD_M + 2}`).join('');
  return definePattern(canvas, id, FURROW_PERIOD_M, angleDegrees, [
    strokePath(traceRows([1, 2.8]), '#2b241426', 0.5),
    strokePath(traceRows([5.5, 8.5, 11.5]), '#ffffff0f', 1.4),
  ]);
}
