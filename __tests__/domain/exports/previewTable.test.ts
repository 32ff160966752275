import { readFileSync } from 'node:fs';
import { decodePreviewTable } from '../../../src/domain/exports/previewTable';

const frozenText = readFileSync(
  require.resolve('../../storage/frozen/exportPreview.v1.jsonl'),
  'utf8',
);

it('opens the frozen version 1', async () => {
  expect(await decodePreviewTable(frozenText)).toEqual({
    columns: [
      { title: 'Adresse', isNumeric: false, maxTextLength: 18 },
      { title: 'Surface habitable (m²)', isNumeric: true, maxTextLength: 5 },
    ],
    rows: [
      { id: '2710E0000727V', isNew: true, texts: ['2 Rue de l’Église', '104,0'] },
      { id: '2710E0000578V', isNew: false, texts: ['14 Rue de l’Église', ''] },
    ],
  });
});

it.each([
  ['is empty', ''],
  ['ends inside a row', frozenText.slice(0, -10)],
  ['lacks its last row', frozenText.split('\n', 2).join('\n')],
  ['has a later version', frozenText.replace('"version":1', '"version":2')],
])('refuses a file that %s', async (_description, text) => {
  expect(await decodePreviewTable(text)).toBeNull();
});
