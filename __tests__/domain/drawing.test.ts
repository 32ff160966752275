import { measureDrawing } from '../../src/domain/drawing';
import { offsetPoint } from '../support/builders';

/** `path` lists vertices in metres, as `east,north`. */
function measurePath(kind, path) {
  const points = path.split(' ').map((vertex) => offsetPoint(...vertex.split(',').map(Number)));
  return measureDrawing({ kind, points });
}

it('needs three distinct points for a polygon', () => {
  expect(measurePath('polygon', '0,0 20,0 20,0').status).toBe('incomplete');
});

it('needs two points for a line', () => {
  expect(measurePath('line', '0,0').status).toBe('incomplete');
});

it('includes the closing edge in the perimeter', () => {
  expect(measurePath('polygon', '0,0 20,0 20,10 0,10').perimeterM).toBeCloseTo(60, 2);
});

it('leaves a line open', () => {
  expect(measurePath('line', '0,0 20,0 20,10 0,10').lengthM).toBeCloseTo(50, 2);
});

it('lets a line cross itself', () => {
  expect(measurePath('line', '0,0 20,10 20,0 0,10').status).toBe('line');
});

it.each([
  ['two drawn edges cross', '0,0 20,10 20,0 0,10'],
  ['the closing edge crosses another', '0,0 20,0 0,10 20,10'],
  ['the outline passes twice through one vertex', '0,0 10,5 20,10 20,0 10,5 0,10'],
])('rejects a polygon when %s', (_description, path) => {
  expect(measurePath('polygon', path).status).toBe('selfIntersecting');
});

it.each([
  ['a repeated point', '0,0 20,0 20,0 20,10 0,10'],
  ['a collinear point', '0,0 10,0 20,0 20,10 0,10'],
  ['a last point on the first one', '0,0 20,0 20,10 0,10 0,0'],
])('ignores %s', (_description, path) => {
  expect(measurePath('polygon', path).areaM2).toBeCloseTo(200, 1);
});
