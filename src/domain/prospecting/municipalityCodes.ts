import { getDepartmentCode, isArrondissementCode } from '../inseeCode';

/** The INSEE code of arrondissement N is its city's base plus N. */
const ARRONDISSEMENT_CODE_BASES: Record<string, number> = {
  75056: 75100,
  69123: 69380,
  13055: 13200,
};
const MAX_ARRONDISSEMENT_COUNT = 20;

export function isOverseasCode(inseeCode: string): boolean {
  return getDepartmentCode(inseeCode).length === 3;
}

/** Returns null unless `cityCode` has an arrondissement with this `number`. */
export function getArrondissementCode(cityCode: string, number: number): string | null {
  const codeBase = ARRONDISSEMENT_CODE_BASES[cityCode];
  if (codeBase === undefined) return null;
  const inseeCode = String(codeBase + number);
  return isArrondissementCode(inseeCode) ? inseeCode : null;
}

export function listArrondissementCodes(cityCode: string): string[] {
  const codes = Array.from({ length: MAX_ARRONDISSEMENT_COUNT }, (_, index) =>
    getArrondissementCode(cityCode, index + 1),
  );
  return codes.filter((code) => code !== null);
}
