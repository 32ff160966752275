import {
  filterPermitsByAddress,
  getDeclaredAddress,
} from '../../../src/domain/prospecting/permitSite';
import { buildAddress, offsetPoint } from '../../support/builders';
import { buildMunicipalityExtent, buildViewExtent } from '../../support/prospectingReplies';

const PERMIT = { inseeCode: '10220', houseNumber: '18', street: 'RUE HAUTE', postcode: '' };

function buildMatch({ eastM = 0, score = 0.9, ...overrides }) {
  return { ...buildAddress({ point: offsetPoint(eastM, 50), ...overrides }), score };
}

describe('filterPermitsByAddress', () => {
  const view = buildViewExtent(100);

  it.each([
    ['inside the view', buildMatch({ eastM: 50 })],
    ['490 m outside the view', buildMatch({ eastM: 590 })],
    ['a distant street without a house number', buildMatch({ eastM: 5000, houseNumber: '' })],
    ['a distant match with a score of 0.64', buildMatch({ eastM: 5000, score: 0.64 })],
    ['not geocoded', null],
  ])('keeps a permit whose address is %s', (_description, match) => {
    expect(filterPermitsByAddress(view, [PERMIT], () => match)).toEqual([PERMIT]);
  });

  it('drops a permit whose address is 510 m outside the view, from a score of 0.65', () => {
    const match = buildMatch({ eastM: 610, score: 0.65 });

    expect(filterPermitsByAddress(view, [PERMIT], () => match)).toEqual([]);
  });

  it('keeps every permit of a municipality', () => {
    const match = buildMatch({ eastM: 50_000 });

    expect(filterPermitsByAddress(buildMunicipalityExtent(), [PERMIT], () => match)).toEqual([
      PERMIT,
    ]);
  });
});

describe('the postcode of getDeclaredAddress', () => {
  function getPostcode(declaredPostcode: string, geocodedAddress = null) {
    const site = { permit: { ...PERMIT, postcode: declaredPostcode }, geocodedAddress };
    const locality = { inseeCode: '10220', municipality: 'Valmery', postcode: '10510' };
    return getDeclaredAddress(site, locality).postcode;
  }

  it('is that of a geocoder match with a score of 0.65', () => {
    expect(getPostcode('10100', buildMatch({ postcode: '10200', score: 0.65 }))).toBe('10200');
  });

  it('is the declared one when the match has a lower score', () => {
    expect(getPostcode('10100', buildMatch({ postcode: '10200', score: 0.64 }))).toBe('10100');
  });

  it('is that of the municipality when none is declared', () => {
    expect(getPostcode('')).toBe('10510');
  });

  it('is that of the municipality when the INSEE code is declared as the postcode', () => {
    expect(getPostcode('10220')).toBe('10510');
  });
});
