import { assert, integer, property, string } from 'fast-check';
import { wrapText } from '../../src/pdf/textMetrics';

it('breaks a long name after a hyphen', () => {
  expect(wrapText('Maizières-la-Grande-Paroisse', 'cell', 32)).toEqual([
    'Maizières-la-Grande-',
    'Paroisse',
  ]);
});

it('does not break at a no-break space', () => {
  expect(wrapText('Total 1\u00a0197\u00a0m²', 'cell', 14)).toEqual(['Total', '1\u00a0197\u00a0m²']);
});

it('keeps every visible character at any width', () => {
  const removeSpaces = (text: string) => text.replace(/\s/g, '');
  assert(
    property(
      string({ unit: 'grapheme', size: 'medium' }),
      integer({ min: 1, max: 80 }),
      (text, widthMm) => {
        expect(removeSpaces(wrapText(text, 'cell', widthMm).join(''))).toBe(removeSpaces(text));
      },
    ),
    { seed: 1 },
  );
});
