import { buildLocalization } from '../support/builders';

it.each([
  ['m2', '200.00\u00a0m²'],
  ['ha', '0.02\u00a0ha'],
  ['a', '2.00\u00a0a'],
  ['ft2', '2,152.78\u00a0ft²'],
])('converts 200 m² to %s', (areaUnit, expected) => {
  expect(buildLocalization({ areaUnit }).formatArea(200)).toBe(expected);
});

it.each([
  ['m', '1,524.00\u00a0m'],
  ['km', '1.52\u00a0km'],
  ['ft', '5,000.00\u00a0ft'],
])('converts 1,524 m to %s', (lengthUnit, expected) => {
  expect(buildLocalization({ lengthUnit }).formatLength(1524)).toBe(expected);
});

it('writes French numbers with no-break spaces and a decimal comma', () => {
  expect(buildLocalization({ language: 'fr' }).formatNumber(1234567.891, 2)).toBe(
    '1\u00a0234\u00a0567,89',
  );
});

it('writes a registered area in hectares, ares and centiares', () => {
  expect(buildLocalization().formatCadastralArea(1_230_597).split('\u00a0').join(' ')).toBe(
    '123 ha 05 a 97 ca',
  );
});

it('does not shift a calendar date', () => {
  expect(buildLocalization({ language: 'fr' }).formatDate('2025-03-01')).toBe('1 mars 2025');
});

it('writes a land area under 0.01 ha in m²', () => {
  expect(buildLocalization({ areaUnit: 'ha' }).formatLandArea(45)).toBe('45\u00a0m²');
});

it('writes a distance under 1 km in metres', () => {
  expect(buildLocalization({ lengthUnit: 'km' }).formatDistance(17)).toBe('17\u00a0m');
});
