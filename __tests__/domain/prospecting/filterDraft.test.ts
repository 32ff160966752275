import {
  createFilterDraft,
  parseFilterDraft,
  type FilterDraft,
} from '../../../src/domain/prospecting/filterDraft';

function parseFields(fields: Partial<FilterDraft>) {
  return parseFilterDraft({ ...createFilterDraft({}, 'fr'), ...fields });
}

describe('parseFilterDraft', () => {
  it.each([
    ['1 200', 1200],
    ['1\u202f200', 1200],
    [' 12,5 ', 12.5],
    ['12.5', 12.5],
    ['12,', 12],
    [',5', 0.5],
    ['800 m²', 800],
    ['800M2', 800],
    ['1,5 ha', 15_000],
    ['0,125 ha', 1250],
    ['1.200,5', 1200.5],
    ['1,200.5', 1200.5],
    ['1.200.000', 1_200_000],
  ])('reads the area "%s" as %d m²', (text, minAreaM2) => {
    expect(parseFields({ minAreaM2: text }).filters).toEqual({ minAreaM2 });
  });

  it.each(['1.200', '1,200', '25.000 m²'])('refuses "%s" as ambiguous', (text) => {
    expect(parseFields({ minAreaM2: text })).toEqual({
      filters: null,
      errors: { minAreaM2: 'ambiguous' },
    });
  });

  it.each(['-5', 'abc', '1e3', '1,2,3', '.', 'ha', '80 ft²'])(
    'refuses "%s" as not a number',
    (text) => {
      expect(parseFields({ minAreaM2: text }).errors).toEqual({ minAreaM2: 'notANumber' });
    },
  );

  it('leaves blank fields unrestricted', () => {
    expect(parseFields({ maxAreaM2: '  ' }).filters).toEqual({});
  });

  it('keeps a built share of 0, which means unbuilt', () => {
    expect(parseFields({ maxBuiltPercent: '0 %' }).filters).toEqual({ maxBuiltRatio: 0 });
  });

  it('refuses a built share above 100', () => {
    expect(parseFields({ maxBuiltPercent: '150' }).errors).toEqual({
      maxBuiltPercent: 'notAPercentage',
    });
  });

  it('refuses a fraction of a dwelling', () => {
    expect(parseFields({ minDwellingCount: '2,5' }).errors).toEqual({
      minDwellingCount: 'notAnInteger',
    });
  });

  it('accepts a range whose bounds are equal', () => {
    expect(parseFields({ minAreaM2: '800', maxAreaM2: '800' }).errors).toEqual({});
  });
});

describe('createFilterDraft', () => {
  it('writes a ratio as a percentage without rounding noise', () => {
    expect(createFilterDraft({ maxBuiltRatio: 0.07 }, 'en').maxBuiltPercent).toBe('7');
  });

  it('writes a decimal comma in French', () => {
    expect(createFilterDraft({ minAreaM2: 1200.5 }, 'fr').minAreaM2).toBe('1200,5');
  });
});
