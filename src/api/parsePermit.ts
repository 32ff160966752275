import { z } from 'zod';
import { deduplicateByKey } from '../domain/collections';
import { getArrondissementCode, getCityCode, isInseeCode } from '../domain/inseeCode';
import { buildParcelReference } from '../domain/parcelReference';
import {
  PERMIT_KINDS,
  PERMIT_STATUSES,
  type CitedParcel,
  type Permit,
  type PermitStatus,
  type PremisesUse,
  type ProjectType,
} from '../domain/permit';
import { splitStreetAddress } from '../domain/prospecting/rowAddress';
import { CITED_PARCEL_COLUMNS, type PermitFile } from './permitFiles';

/** One column is text in one file and a number in another, so cells are read by value. */
export type PermitRecord = Record<string, unknown>;

export const STATUS_CODES: Record<PermitStatus, number> = {
  granted: 2,
  cancelled: 4,
  started: 5,
  completed: 6,
};

const NEW_BUILDING_CODE = 1;

const PREMISES_USES_BY_CODE: Record<string, PremisesUse> = {
  1: 'housing',
  2: 'hotel',
  3: 'offices',
  4: 'retail',
  6: 'industry',
  7: 'agriculture',
  8: 'warehouse',
  9: 'publicService',
};

/** An accented letter that went through two wrong UTF-8 decodings. */
const CORRUPTED_ACCENT_REGEX = /A\u00c3\u0082\u00c2([\u0080-\u00bf])/g;

function readText(record: PermitRecord, column: string): string {
  const cell = record[column];
  if (typeof cell === 'string') return cell.trim();
  return typeof cell === 'number' ? String(cell) : '';
}

function readName(record: PermitRecord, column: string): string {
  return readText(record, column).replace(CORRUPTED_ACCENT_REGEX, (_, character: string) =>
    String.fromCharCode(character.charCodeAt(0) + 0x40).toUpperCase(),
  );
}

function readNumber(record: PermitRecord, column: string): number | null {
  const value = Number.parseFloat(readText(record, column));
  return Number.isFinite(value) ? value : null;
}

function readDate(record: PermitRecord, column: string): string | null {
  const text = readText(record, column);
  return z.regexes.date.test(text) ? text : null;
}

/** The column is cut at five characters, which leaves values such as `21 BI`, `22 ET` or `102-1`. */
function cleanHouseNumber(text: string): string {
  const [, number = '', remainder = ''] = /^0*([1-9]\d*)\s*(.*)$/.exec(text.toUpperCase()) ?? [];
  if (remainder.startsWith('BI')) return `${number} bis`;
  if (remainder.startsWith('TE')) return `${number} ter`;
  if (/^[A-Z]$/.test(remainder)) return `${number} ${remainder}`;
  const lastNumber = Number(/\d+$/.exec(remainder)?.[0]);
  return lastNumber > Number(number) ? `${number}-${lastNumber}` : number;
}

function parseStreetAddress(record: PermitRecord): Pick<Permit, 'houseNumber' | 'street'> {
  const line = readName(record, 'ADR_LIBVOIE_TER') || readName(record, 'ADR_LIEUDIT_TER');
  // Some applicants write the number in the street column.
  const { houseNumber, street } = splitStreetAddress(line);
  return { houseNumber: cleanHouseNumber(readText(record, 'ADR_NUM_TER')) || houseNumber, street };
}

function parseCitedParcels(record: PermitRecord, inseeCode: string): CitedParcel[] {
  const citedParcels: CitedParcel[] = [];
  for (const columns of CITED_PARCEL_COLUMNS) {
    // `354P` cites a part of parcel 354.
    const number = /^\d+/.exec(readText(record, columns.number))?.[0];
    if (!number) continue;
    const section = readText(record, columns.section);
    const reference = buildParcelReference({ inseeCode, prefix: '', section, number });
    if (reference) citedParcels.push({ section: reference.section, number: reference.number });
  }
  return deduplicateByKey(citedParcels, ({ section, number }) => `${section}${number}`);
}

/** Permits are filed under the city. The number names the arrondissement, or else the postcode. */
function resolveInseeCode(communeCode: string, permitNumber: string, postcode: string): string {
  const numberCode = permitNumber.slice(1, 6);
  if (numberCode !== communeCode && getCityCode(numberCode) === communeCode) return numberCode;
  return getArrondissementCode(communeCode, Number(postcode.slice(3))) ?? communeCode;
}

function parseProjectType(code: number | null): ProjectType | null {
  if (code === null) return null;
  return code === NEW_BUILDING_CODE ? 'newBuilding' : 'existingBuilding';
}

/** A name without a SIREN could be a private person's. */
function parseApplicant(record: PermitRecord): Permit['applicant'] {
  const name = readName(record, 'DENOM_DEM');
  const siren = readText(record, 'SIREN_DEM');
  const hasSiren = /^\d{7,9}$/.test(siren) && Number(siren) > 0;
  return name && hasSiren ? { name, siren: siren.padStart(9, '0') } : null;
}

export function parsePermit(record: PermitRecord, file: PermitFile): Permit | null {
  const kindText = file.kindColumn ? readText(record, file.kindColumn) : file.kinds[0];
  const kind = PERMIT_KINDS.find((value) => value === kindText);
  const number = readText(record, file.numberColumn);
  const date = readDate(record, 'DATE_REELLE_AUTORISATION');
  const communeCode = readText(record, 'COMM');
  if (!kind || !number || !date || !isInseeCode(communeCode)) return null;

  const statusCode = readNumber(record, file.statusColumn);
  const postcode = /^(?!00)\d{5}$/.exec(readText(record, 'ADR_CODPOST_TER'))?.[0] ?? '';
  const { houseNumber, street } = parseStreetAddress(record);
  return {
    id: `${kind}${number}`,
    kind,
    number,
    status: PERMIT_STATUSES.find((status) => STATUS_CODES[status] === statusCode) ?? null,
    date,
    worksStartDate: readDate(record, 'DATE_REELLE_DOC'),
    worksEndDate: readDate(record, 'DATE_REELLE_DAACT'),
    projectType: parseProjectType(readNumber(record, 'NATURE_PROJET_COMPLETEE')),
    dwellingCount: readNumber(record, 'NB_LGT_TOT_CREES'),
    housingAreaM2: readNumber(record, 'SURF_HAB_CREEE'),
    premisesAreaM2: readNumber(record, 'SURF_LOC_CREEE'),
    premisesUse: PREMISES_USES_BY_CODE[readText(record, 'DESTINATION_PRINCIPALE')] ?? null,
    landAreaM2: readNumber(record, 'SUPERFICIE_TERRAIN') || null,
    applicant: parseApplicant(record),
    inseeCode: resolveInseeCode(communeCode, number, postcode),
    houseNumber,
    street,
    postcode,
    citedParcels: parseCitedParcels(record, communeCode),
  };
}
