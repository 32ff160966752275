import { createI18n } from '../../src/i18n/createI18n';
import { describeCrop, describeDroneLookup } from '../../src/i18n/describeOverlays';
import { createLocalization } from '../../src/i18n/localization';

const french = createLocalization(createI18n(), {
  language: 'fr',
  lengthUnit: 'km',
  areaUnit: 'm2',
});

describe('describeCrop', () => {
  it('gives the name, the year and the area in hectares', () => {
    expect(describeCrop({ code: 'BTH', groupCode: '1', areaM2: 94_200 }, french)).toEqual({
      title: 'Blé tendre d’hiver',
      subtitle: 'Registre agricole 2025 · 9,42\u00a0ha',
    });
  });

  it.each([
    ['ZZZ', '25', 'Légumes ou fleurs (ZZZ)'],
    ['ZZZ', '99', 'Culture déclarée (ZZZ)'],
    [null, '21', 'Vignes'],
  ])('names the unknown code %p of group %p as %p', (code, groupCode, expectedTitle) => {
    expect(describeCrop({ code, groupCode, areaM2: null }, french).title).toBe(expectedTitle);
  });
});

describe('describeDroneLookup', () => {
  it('keeps a ceiling in metres under another length unit', () => {
    const limit = { kind: 'ceiling', heightM: 50 } as const;

    const { title } = describeDroneLookup(
      { status: 'restricted', limit, descriptions: [] },
      french,
    );

    expect(title).toBe('Drone\u00a0: 50\u00a0m au plus');
  });

  it('shows an unrecognized limit unchanged', () => {
    const limit = { kind: 'unrecognized', text: 'Sur autorisation' } as const;

    const { title } = describeDroneLookup(
      { status: 'restricted', limit, descriptions: [] },
      french,
    );

    expect(title).toBe('Drone\u00a0: Sur autorisation');
  });
});
