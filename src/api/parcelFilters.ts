import { groupByKey } from '../domain/collections';
import { getCityCode, isArrondissementCode } from '../domain/inseeCode';
import type { ParcelReference } from '../domain/parcelReference';
import type { AreaRange } from '../domain/prospecting/filters';
import { getExtentBounds, type SearchExtent } from '../domain/prospecting/searchExtent';
import {
  matchAll,
  matchAny,
  matchAtLeast,
  matchAtMost,
  matchBounds,
  matchEqual,
  matchNull,
  matchOneOf,
} from './cql';

export type ParcelNumber = Omit<ParcelReference, 'prefix'>;

/**
 * The service is known to answer quickly on `code_insee` and on `code_dep` with `code_com`, so both
 * are sent. `code_dep` has two characters overseas too. All three are the city's in an arrondissement.
 */
export function matchMunicipality(inseeCode: string): string {
  const cityCode = getCityCode(inseeCode);
  const filters = [
    matchEqual('code_insee', cityCode),
    matchEqual('code_dep', cityCode.slice(0, 2)),
    matchEqual('code_com', cityCode.slice(2)),
  ];
  if (isArrondissementCode(inseeCode)) filters.push(matchEqual('code_arr', inseeCode.slice(2)));
  return matchAll(filters);
}

const NO_REGISTERED_AREA_FILTER = matchAny([matchNull('contenance'), matchAtMost('contenance', 0)]);

function matchExtent(extent: SearchExtent): string {
  return extent.kind === 'municipality'
    ? matchMunicipality(extent.municipality.inseeCode)
    : matchBounds('geom', getExtentBounds(extent));
}

export function matchCandidates(extent: SearchExtent, { minAreaM2, maxAreaM2 }: AreaRange): string {
  const areaFilters: string[] = [];
  // `contenance` is an integer column.
  if (minAreaM2 !== undefined) areaFilters.push(matchAtLeast('contenance', Math.ceil(minAreaM2)));
  if (maxAreaM2 !== undefined) areaFilters.push(matchAtMost('contenance', Math.floor(maxAreaM2)));
  if (areaFilters.length === 0) return matchExtent(extent);
  return matchAll([
    matchExtent(extent),
    matchAny([matchAll(areaFilters), NO_REGISTERED_AREA_FILTER]),
  ]);
}

export function matchUnregisteredArea(extent: SearchExtent): string {
  return matchAll([matchExtent(extent), NO_REGISTERED_AREA_FILTER]);
}

function matchSectionNumbers(references: ParcelNumber[]): string {
  const groups = groupByKey(references, ({ section }) => section);
  const filters = [...groups].map(([section, group]) => {
    const numbers = group.map(({ number }) => number);
    return matchAll([matchEqual('section', section), matchOneOf('numero', numbers)]);
  });
  return matchAny(filters);
}

export function matchNumbers(references: ParcelNumber[]): string {
  const groups = groupByKey(references, ({ inseeCode }) => inseeCode);
  const filters = [...groups].map(([inseeCode, group]) =>
    matchAll([matchMunicipality(inseeCode), matchSectionNumbers(group)]),
  );
  return matchAny(filters);
}
