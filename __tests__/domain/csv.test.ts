import { parse } from 'csv-parse/sync';
import { array, assert, asyncProperty, constantFrom, integer, oneof, string } from 'fast-check';
import {
  buildCodeCell,
  buildDateCell,
  buildIdentifierCell,
  buildNumberCell,
  encodeCsv,
  type CsvCell,
} from '../../src/domain/csv';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 300 };

const FRENCH_SPREADSHEET = { format: 'spreadsheet', language: 'fr', delimiter: ';' } as const;
const ENGLISH_SPREADSHEET = { format: 'spreadsheet', language: 'en', delimiter: ',' } as const;
const STANDARD = { format: 'standard', language: 'fr', delimiter: ',' } as const;
const DIALECTS = [FRENCH_SPREADSHEET, ENGLISH_SPREADSHEET, STANDARD];

const anyText = oneof(
  string({ unit: 'binary' }),
  string({ unit: constantFrom(...'=+-@\t\r\n",;\' 01/é') }),
);
const anyTable = array(array(anyText, { minLength: 3, maxLength: 3 }), { minLength: 1 });

async function writeAndParse(
  records: CsvCell[][],
  dialect: (typeof DIALECTS)[number],
): Promise<string[][]> {
  const bytes = Buffer.from(await encodeCsv(records, dialect));
  return parse(bytes, { bom: true, delimiter: dialect.delimiter, record_delimiter: '\r\n' });
}

describe.each(DIALECTS)('format $format in language $language', (dialect) => {
  it('round-trips any text, with at most one apostrophe added in front', () =>
    assert(
      asyncProperty(anyTable, async (records) => {
        const fields = (await writeAndParse(records, dialect)).flat();

        expect(fields).toHaveLength(records.length * 3);
        records
          .flat()
          .forEach((text, index) => expect([text, `'${text}`]).toContain(fields[index]));
      }),
      PROPERTY_OPTIONS,
    ));

  it('round-trips text that starts with a letter unchanged', () =>
    assert(
      asyncProperty(anyTable, async (table) => {
        const records = table.map((texts) => texts.map((text) => `Rue${text}`));

        expect(await writeAndParse(records, dialect)).toEqual(records);
      }),
      PROPERTY_OPTIONS,
    ));

  it('never writes text, an identifier or an invalid code as a formula', () =>
    assert(
      asyncProperty(anyText, async (text) => {
        const cells = [text, buildIdentifierCell(text, text), buildCodeCell(`${text}"`)];

        for (const field of (await writeAndParse([cells], dialect)).flat()) {
          expect(field).not.toMatch(/^[=+\-@\t\r]/);
        }
      }),
      PROPERTY_OPTIONS,
    ));

  it('round-trips numbers, negative ones included', () =>
    assert(
      asyncProperty(integer(), async (microdegrees) => {
        const value = microdegrees / 1e6;

        const [field = ''] = (await writeAndParse([[buildNumberCell(value, 6)]], dialect)).flat();

        expect(Number(field.replace(',', '.'))).toBe(value);
      }),
      PROPERTY_OPTIONS,
    ));
});

it.each([
  [FRENCH_SPREADSHEET, '\ufeffÉtat;-1,55;08/01/2027;\r\n'],
  [ENGLISH_SPREADSHEET, '\ufeffÉtat,-1.55,2027-01-08,\r\n'],
  [STANDARD, '\ufeffÉtat,-1.55,2027-01-08,\r\n'],
])('writes %j in UTF-8 with a byte order mark and CRLF', async (dialect, expectedText) => {
  const cells = ['État', buildNumberCell(-1.553, 2), buildDateCell('2027-01-08'), null];

  expect(Buffer.from(await encodeCsv([cells], dialect)).toString()).toBe(expectedText);
});

it.each<[CsvCell, string, string]>([
  [buildCodeCell('01053'), '="01053"', '01053'],
  [buildCodeCell('75018'), '75018', '75018'],
  [buildCodeCell('2A004'), '2A004', '2A004'],
  [buildCodeCell('0"&A1&"'), '0"&A1&"', '0"&A1&"'],
  [
    buildIdentifierCell('57091000110177', '57091-000-11-0177'),
    '57091-000-11-0177',
    '57091000110177',
  ],
  ['1/3', "'1/3", '1/3'],
  ['12-14', "'12-14", '12-14'],
  ['8 MAI 1945', "'8 MAI 1945", '8 MAI 1945'],
  ['2375E12345678', "'2375E12345678", '2375E12345678'],
  ['2375E1234567A', '2375E1234567A', '2375E1234567A'],
  ['1/3 Rue Haute', '1/3 Rue Haute', '1/3 Rue Haute'],
  ['=1+1', "'=1+1", "'=1+1"],
  [' =1+1', "' =1+1", "' =1+1"],
])(
  'writes %j as %s for a spreadsheet and %s otherwise',
  async (cell, spreadsheetField, standardField) => {
    expect(await writeAndParse([[cell]], FRENCH_SPREADSHEET)).toEqual([[spreadsheetField]]);
    expect(await writeAndParse([[cell]], STANDARD)).toEqual([[standardField]]);
  },
);
