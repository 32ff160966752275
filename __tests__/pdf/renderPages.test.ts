import type { Block } from '../../src/pdf/blocks/block';
import type { Cell } from '../../src/pdf/blocks/tableRow';
import type { Orientation } from '../../src/pdf/pageGeometry';
import { renderPages } from '../../src/pdf/renderPages';
import { buildLocalization } from '../support/builders';
import { readPageTexts, readWordBoxes, runPoppler, setUpPrinter } from '../support/printedPdf';

const printPdf = setUpPrinter();

async function printBlocks(blocks: Block[], orientation: Orientation = 'portrait') {
  const header = {
    title: 'Report',
    subtitle: 'Valmery',
    fields: [{ label: 'Date', value: 'Today' }],
  };
  const footer = {
    sources: [{ name: 'DGFiP', editionDate: '2026-06-01' }, { name: 'IGN' }],
    retrievedAt: '2027-01-08T12:00:00',
  };
  const html = await renderPages({ orientation, header, blocks, footer }, buildLocalization());
  return printPdf({ html, orientation });
}

function buildTable(rows: Cell[][]): Block {
  const columns = [
    { title: 'Name', weight: 1 },
    { title: 'Comment', weight: 1 },
  ];
  return { kind: 'table', columns, rows: rows.map((cells) => ({ cells })) };
}

function listWords(wordCount: number) {
  return Array.from({ length: wordCount }, (_, index) => `word${index}`);
}

describe.each([
  ['portrait', 100],
  ['landscape', 5000],
] as const)('a %s table of %d rows', (orientation, rowCount) => {
  const words = listWords(rowCount);
  let pages: string[];

  beforeAll(async () => {
    pages = readPageTexts(
      await printBlocks([buildTable(words.map((word) => [word]))], orientation),
    );
  });

  it('prints each row once, in order', () => {
    expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
  });

  it('starts every page with the column titles and a row', () => {
    expect(pages.filter((page) => !page.includes('Name Comment word'))).toEqual([]);
  });

  it('numbers the pages as the print engine does', () => {
    expect(pages.at(-1)).toContain(`${pages.length} / ${pages.length}`);
  });
});

describe('a cell longer than a page', () => {
  const words = listWords(1500);
  let pdf: Uint8Array;

  beforeAll(async () => {
    pdf = await printBlocks([buildTable([['Easement', words.join(' ')]])]);
  });

  it('continues on the next pages', () => {
    expect(
      readPageTexts(pdf)
        .join(' ')
        .match(/word\d+/g),
    ).toEqual(words);
  });

  it('stays above the footer', () => {
    const boxes = readWordBoxes(pdf);
    const bottoms = boxes.filter(({ text }) => text.startsWith('word')).map(({ bottom }) => bottom);

    expect(Math.max(...bottoms)).toBeLessThan(boxes.find(({ text }) => text === 'Sources:').top);
  });
});

it('keeps an unbroken run of any Latin character, bold or regular, inside the right margin', async () => {
  const asciiCharacters = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
  const characters = [...asciiCharacters, ...'àâçéèêëîïôùûüœÀÇÉÈÎÔŒ’«»€°²·–'];
  const text = characters.map((character) => character.repeat(300)).join(' ');

  const pdf = await printBlocks([{ kind: 'heading', text, caption: text }]);

  expect(
    readWordBoxes(pdf)
      .filter(({ right }) => right > 198.5)
      .map((box) => box.text[0]),
  ).toEqual([]);
});

it('credits each source with its dates, and says that the document is not official', async () => {
  const [page] = readPageTexts(await printBlocks([]));

  expect(page).toContain('Sources: DGFiP (edition of 01/06/2026); IGN. Retrieved on 08/01/2027.');
  expect(page).toContain('This is not an official document.');
});

it('links only HTTPS URLs', async () => {
  const urls = ['https://example.org/rules.pdf?a=1&b=2', 'http://example.org/rules.pdf'];
  const pdf = await printBlocks([buildTable([urls.map((url) => ({ text: 'Regulation', url }))])]);

  expect(
    runPoppler('pdfinfo', ['-url', '-'], pdf)
      .toString()
      .match(/http\S+/g),
  ).toEqual([urls[0]]);
});
