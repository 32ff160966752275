import {
  formatParcelId,
  formatParcelLabel,
  parseParcelId,
  parseParcelReference,
} from '../../src/domain/parcelReference';

describe('parseParcelReference', () => {
  it.each([
    ['80021000AB0123', '80021000AB0123'],
    ['80021 000 AB 123', '80021000AB0123'],
    ['80021-000-AB-0123', '80021000AB0123'],
    ['80021/000/AB/123', '80021000AB0123'],
    [' 80021 ab 123 ', '80021000AB0123'],
    ['80021 AB123', '80021000AB0123'],
    ['80021\u00a0AB\u202f123', '80021000AB0123'],
    ['80021, section AB n° 123', '80021000AB0123'],
    ['10220 D 1913', '102200000D1913'],
    ['10220 000 0D 1913', '102200000D1913'],
    ['614600000E0012', '614600000E0012'],
    ['2a004 A 1196', '2A0040000A1196'],
    ['13201 804 B 100', '132018040B0100'],
    ['49331 255A 12', '493312550A0012'],
    ['67049 000 52 366', '67049000520366'],
    ['67365 22 739', '67365000220739'],
    ['67365000220739', '67365000220739'],
    ['97611000AY1015', '97611000AY1015'],
    ['350238000AB0145', '35238000AB0145'],
  ])('reads %j as %s', (text, expectedId) => {
    expect(formatParcelId(parseParcelReference(text))).toBe(expectedId);
  });

  it.each([
    '8002 AB 123',
    '80021 ABC 123',
    '80021 AB 12345',
    '80021 AB',
    '2C004 A 1',
    '12 rue de la Paix 75002',
    '',
  ])('rejects %j', (text) => {
    expect(parseParcelReference(text)).toBeNull();
  });
});

describe('formatParcelLabel', () => {
  it('omits the default prefix and the padding', () => {
    expect(formatParcelLabel(parseParcelId('102200000D0013'))).toBe('D 13');
  });

  it('shows any other prefix with three digits', () => {
    expect(formatParcelLabel(parseParcelId('10220073AL0104'))).toBe('073 AL 104');
  });
});
