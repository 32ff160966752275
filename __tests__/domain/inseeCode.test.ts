import { getArrondissementCode, getCityCode } from '../../src/domain/inseeCode';

it.each([
  ['75101', '75056'],
  ['75120', '75056'],
  ['69389', '69123'],
  ['13216', '13055'],
  ['13217', '13217'],
  ['2A004', '2A004'],
])('gives %s the city code %s', (inseeCode, expectedCode) => {
  expect(getCityCode(inseeCode)).toBe(expectedCode);
});

it.each([
  ['75056', 20, '75120'],
  ['69123', 1, '69381'],
  ['69123', 10, null],
  ['13055', 0, null],
  ['10220', 1, null],
])('gives city %s and arrondissement %d the code %s', (cityCode, number, expectedCode) => {
  expect(getArrondissementCode(cityCode, number)).toBe(expectedCode);
});
