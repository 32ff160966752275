import { z } from 'zod';

/** The characters of bytes 0x80 to 0x9F in Windows-1252. Other bytes equal their code point. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8DŽ\x8F\x90‘’“”•–—˜™š›œ\x9DžŸ';
const FIRST_CONTINUATION_BYTE = 0x80;
const CONTINUATION_PATTERN = `[\x80-\xBF${WINDOWS_1252_CHARACTERS}]`;

/** The UTF-8 sequences of French letters and punctuation, read as Windows-1252 or Latin-1. */
const DOUBLY_ENCODED_REGEX = new RegExp(
  `[ÂÃÅ]${CONTINUATION_PATTERN}|â${CONTINUATION_PATTERN}{2}`,
  'g',
);

function encodeAsByte(character: string): string {
  const index = WINDOWS_1252_CHARACTERS.indexOf(character);
  const byte = index < 0 ? character.charCodeAt(0) : FIRST_CONTINUATION_BYTE + index;
  return `%${byte.toString(16)}`;
}

function repairEncoding(text: string): string {
  return text.replace(DOUBLY_ENCODED_REGEX, (sequence) =>
    decodeURIComponent([...sequence].map(encodeAsByte).join('')),
  );
}

/** An optional text of an urban plan. Some are published doubly encoded, such as `HÃ´tel`. */
export const planTextSchema = z
  .string()
  .nullish()
  .transform((text) => repairEncoding(text ?? '').trim() || null);
