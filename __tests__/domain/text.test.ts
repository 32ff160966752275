import { createTextMatcher } from '../../src/domain/text';

it.each([
  ['ÉGLISE', true],
  ['14 église', true],
  ['1 église', false],
  ['1051', true],
])('matches %j against an address: %s', (searchText, expected) => {
  expect(createTextMatcher(searchText)('14 rue de l eglise 10510 valmery')).toBe(expected);
});
