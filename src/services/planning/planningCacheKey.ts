import { normalizeText } from '../../domain/text';

const MAX_BASE_NAME_LENGTH = 100;
const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2 ** 45 - 55;

function computeHash(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

/**
 * The file keeps its official name, which a recipient sees, in the ASCII that the viewer needs.
 * Versions of a plan can reuse a file name, so the directory identifies the whole `url`.
 */
export function getPlanningCacheKey(url: string): string {
  const fileName = decodeURIComponent(url.slice(url.lastIndexOf('/') + 1));
  const words = normalizeText(fileName.replace(/\.pdf$/i, '')) || 'document';
  const baseName = words.replaceAll(' ', '_').slice(0, MAX_BASE_NAME_LENGTH);
  return `planning/${computeHash(url)}/${baseName}.pdf`;
}
