/** Five digits, or 2A or 2B (Corsica) and three digits. */
export const INSEE_CODE_PATTERN = '(?:\\d{2}|2[AB])\\d{3}';
const INSEE_CODE_REGEX = new RegExp(`^${INSEE_CODE_PATTERN}$`);

function listCodeRange(firstCode: number, lastCode: number): string[] {
  return Array.from({ length: lastCode - firstCode + 1 }, (_, index) => String(firstCode + index));
}

/** Paris, Lyon and Marseille have one code for the city and one for each arrondissement. */
const ARRONDISSEMENT_CODES_BY_CITY = new Map([
  ['75056', listCodeRange(75101, 75120)],
  ['69123', listCodeRange(69381, 69389)],
  ['13055', listCodeRange(13201, 13216)],
]);
const CITY_CODES_BY_ARRONDISSEMENT = new Map<string, string>();
for (const [cityCode, arrondissementCodes] of ARRONDISSEMENT_CODES_BY_CITY) {
  for (const code of arrondissementCodes) CITY_CODES_BY_ARRONDISSEMENT.set(code, cityCode);
}

export function isInseeCode(text: string): boolean {
  return INSEE_CODE_REGEX.test(text);
}

/** Returns the city's code for an arrondissement, and `inseeCode` itself otherwise. */
export function getCityCode(inseeCode: string): string {
  return CITY_CODES_BY_ARRONDISSEMENT.get(inseeCode) ?? inseeCode;
}

export function isArrondissementCode(inseeCode: string): boolean {
  return getCityCode(inseeCode) !== inseeCode;
}

export function listArrondissementCodes(cityCode: string): readonly string[] {
  return ARRONDISSEMENT_CODES_BY_CITY.get(cityCode) ?? [];
}

/** Returns null unless `cityCode` has an arrondissement with this `number`. */
export function getArrondissementCode(cityCode: string, number: number): string | null {
  return listArrondissementCodes(cityCode)[number - 1] ?? null;
}

export function getDepartmentCode(inseeCode: string): string {
  return inseeCode.slice(0, /^9[78]/.test(inseeCode) ? 3 : 2);
}

export function isOverseasCode(inseeCode: string): boolean {
  return getDepartmentCode(inseeCode).length === 3;
}
