import { planTextSchema } from '../../src/api/planText';

const FRENCH_TEXT = 'Église, cœur d’îlot, CHÂTEAU, bâti à protéger, n° 3, déjà';

describe('planTextSchema', () => {
  it('repairs UTF-8 that was read as Latin-1', () => {
    expect(planTextSchema.parse(Buffer.from(FRENCH_TEXT).toString('latin1'))).toBe(FRENCH_TEXT);
  });

  it('repairs UTF-8 that was read as Windows-1252', () => {
    expect(planTextSchema.parse('HÃ´tel de lâ€™Ã‰cu')).toBe('Hôtel de l’Écu');
  });

  it('leaves correct text unchanged', () => {
    expect(planTextSchema.parse(FRENCH_TEXT)).toBe(FRENCH_TEXT);
  });
});
