import { memoize } from './collections';
import { mapInTimeSlices } from './scheduling';
import type { Language } from './settings';

export const CSV_FORMATS = ['spreadsheet', 'standard'] as const;
export type CsvFormat = (typeof CSV_FORMATS)[number];
export const DEFAULT_CSV_FORMAT: CsvFormat = 'spreadsheet';

/** A string is free text, and null is an unknown value. */
export type CsvCell =
  | string
  | null
  | { kind: 'number'; value: number; decimalCount: number }
  // An ISO calendar date.
  | { kind: 'date'; value: string }
  // A postcode, an INSEE code or a SIREN, whose leading zeros are significant.
  | { kind: 'code'; value: string }
  // `readableValue` must be a form that a spreadsheet keeps as text.
  | { kind: 'identifier'; value: string; readableValue: string };

type CsvOptions = { format: CsvFormat; language: Language; signal?: AbortSignal };
type Dialect = { isSpreadsheet: boolean; usesFrenchNotation: boolean };

const BYTE_ORDER_MARK = '\ufeff';
const DIGITS_REGEX = /^\d+$/;
/** Some importers trim a field before they evaluate it. */
const FORMULA_REGEX = /^([\t\r]|\s*[=+\-@])/;
/** Includes every common delimiter, since an importer can split on several at once. */
const QUOTED_CHARACTER_REGEX = /[",;\t\r\n]/;
/** Such as `12`, `1/3`, `12-14` or `2375E1234567`. */
const NUMERIC_TEXT_REGEX = /^\s*\d[\d\s.,/:%-]*(e[+-]?\d+)?$/i;
/** A street named after a date and declared without its type, such as `8 MAI 1945`. */
const FRENCH_DATE_REGEX =
  /^\d{1,2} (janvier|f[eé]vrier|mars|avril|mai|juin|juillet|ao[uû]t|septembre|octobre|novembre|d[eé]cembre)( \d{2,4})?$/i;

export function buildNumberCell(value: number | null | undefined, decimalCount = 0): CsvCell {
  return value === null || value === undefined ? null : { kind: 'number', value, decimalCount };
}

export function buildDateCell(isoDate: string | null): CsvCell {
  return isoDate ? { kind: 'date', value: isoDate } : null;
}

export function buildCodeCell(code: string | undefined): CsvCell {
  return code ? { kind: 'code', value: code } : null;
}

export function buildIdentifierCell(value: string, readableValue: string): CsvCell {
  return { kind: 'identifier', value, readableValue };
}

export function getCellNumber(cell: CsvCell | undefined): number | null {
  return typeof cell === 'object' && cell?.kind === 'number' ? cell.value : null;
}

/** Returns `dd/MM/yyyy`. date-fns is too slow for the 20,000 dates of a full list. */
export function formatDayFirstDate(isoDate: string): string {
  return `${isoDate.slice(8, 10)}/${isoDate.slice(5, 7)}/${isoDate.slice(0, 4)}`;
}

function neutralizeFormula(text: string): string {
  return FORMULA_REGEX.test(text) ? `'${text}` : text;
}

function quoteField(field: string): string {
  return QUOTED_CHARACTER_REGEX.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
}

function encodeText(text: string, { isSpreadsheet }: Dialect): string {
  const isConvertible =
    isSpreadsheet && (NUMERIC_TEXT_REGEX.test(text) || FRENCH_DATE_REGEX.test(text));
  return quoteField(isConvertible ? `'${text}` : neutralizeFormula(text));
}

function encodeCode(code: string, dialect: Dialect): string {
  if (!DIGITS_REGEX.test(code)) return encodeText(code, dialect);
  return dialect.isSpreadsheet && code.startsWith('0') ? quoteField(`="${code}"`) : code;
}

/** Most texts and codes repeat down their column, so each distinct one is encoded once. */
function createFieldEncoder(dialect: Dialect): (cell: CsvCell) => string {
  const getTextField = memoize((text: string) => encodeText(text, dialect));
  const getCodeField = memoize((code: string) => encodeCode(code, dialect));
  return (cell) => {
    if (cell === null) return '';
    if (typeof cell === 'string') return getTextField(cell);
    switch (cell.kind) {
      case 'number': {
        // Some importers read every quoted field as text, so a decimal comma is not quoted.
        const text = cell.value.toFixed(cell.decimalCount);
        return dialect.usesFrenchNotation ? text.replace('.', ',') : text;
      }
      case 'date':
        // English locales disagree on the order of day and month, and all read ISO dates.
        return quoteField(dialect.usesFrenchNotation ? formatDayFirstDate(cell.value) : cell.value);
      case 'code':
        return getCodeField(cell.value);
      case 'identifier':
        return quoteField(
          neutralizeFormula(dialect.isSpreadsheet ? cell.readableValue : cell.value),
        );
    }
  };
}

/** Returns RFC 4180 records in UTF-8 with a byte order mark. `records[0]` is the header row. */
export async function encodeCsv(
  records: CsvCell[][],
  { format, language, signal }: CsvOptions,
): Promise<Uint8Array> {
  const isSpreadsheet = format === 'spreadsheet';
  const dialect = { isSpreadsheet, usesFrenchNotation: isSpreadsheet && language === 'fr' };
  const delimiter = dialect.usesFrenchNotation ? ';' : ',';
  const encodeField = createFieldEncoder(dialect);
  const lines = await mapInTimeSlices(
    records,
    (cells) => cells.map(encodeField).join(delimiter),
    signal,
  );
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`);
}
