import type { PostalLocality } from './rowAddress';
import type { SearchExtent } from './searchExtent';

type LocalityResolver = (inseeCode: string, fallbackName: string) => PostalLocality;

/**
 * Completes the rows that have no address of their own, from `extent` and `knownLocalities`.
 * A municipality with several postcodes gets none rather than a guess.
 */
export function createLocalityResolver(
  extent: SearchExtent,
  knownLocalities: PostalLocality[],
): LocalityResolver {
  const localitiesByCode = new Map<string, PostalLocality>();

  function addLocality({ inseeCode, municipality, postcode }: PostalLocality): void {
    const existing = localitiesByCode.get(inseeCode);
    if (!existing) localitiesByCode.set(inseeCode, { inseeCode, municipality, postcode });
    else if (existing.postcode !== postcode) existing.postcode = '';
  }

  for (const locality of knownLocalities) {
    if (locality.postcode !== '') addLocality(locality);
  }
  if (extent.kind === 'municipality') {
    const { inseeCode, name, postcodes } = extent.municipality;
    for (const postcode of postcodes) addLocality({ inseeCode, municipality: name, postcode });
  }

  return (inseeCode, fallbackName) =>
    localitiesByCode.get(inseeCode) ?? { inseeCode, municipality: fallbackName, postcode: '' };
}
