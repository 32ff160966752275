const NON_ASCII_REGEX = /[\u0080-\uffff]/;

function removeAccents(lowerCaseText: string): string {
  if (!NON_ASCII_REGEX.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
}

/** Returns lower-case words without accents or punctuation, for searching and sorting. */
export function normalizeText(text: string): string {
  return removeAccents(text.toLowerCase())
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Orders by code unit, which suits normalized text and ISO dates. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** A short number matches only whole, so that house number 1 does not match a postcode. */
function toWordRegex(word: string): RegExp {
  return new RegExp(/^\d{1,3}$/.test(word) ? `(^|\\D)0*${word}(\\D|$)` : word);
}

/** Returns a predicate that accepts normalized text containing every word of `searchText`. */
export function createTextMatcher(searchText: string): (normalizedText: string) => boolean {
  const regexes = normalizeText(searchText).split(' ').map(toWordRegex);
  return (normalizedText) => regexes.every((regex) => regex.test(normalizedText));
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
