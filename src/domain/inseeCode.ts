/** Five digits, or 2A or 2B (Corsica) and three digits. */
export const INSEE_CODE_PATTERN = '(?:\\d{2}|2[AB])\\d{3}';
const INSEE_CODE_REGEX = new RegExp(`^${INSEE_CODE_PATTERN}$`);

/** Paris, Lyon and Marseille have one code for the city and one for each arrondissement. */
const ARRONDISSEMENT_RANGES = [
  { cityCode: '75056', first: '75101', last: '75120' },
  { cityCode: '69123', first: '69381', last: '69389' },
  { cityCode: '13055', first: '13201', last: '13216' },
];

export function isInseeCode(text: string): boolean {
  return INSEE_CODE_REGEX.test(text);
}

/** Returns the city's code for an arrondissement, and `inseeCode` itself otherwise. */
export function getCityCode(inseeCode: string): string {
  const range = ARRONDISSEMENT_RANGES.find(
    ({ first, last }) => inseeCode >= first && inseeCode <= last,
  );
  return range?.cityCode ?? inseeCode;
}

export function isArrondissementCode(inseeCode: string): boolean {
  return getCityCode(inseeCode) !== inseeCode;
}

export function getDepartmentCode(inseeCode: string): string {
  return inseeCode.slice(0, /^9[78]/.test(inseeCode) ? 3 : 2);
}
