const STREET_TYPES_BY_ABBREVIATION: Record<string, string> = {
  ALL: 'ALLÉE',
  AV: 'AVENUE',
  BD: 'BOULEVARD',
  CHE: 'CHEMIN',
  IMP: 'IMPASSE',
  PL: 'PLACE',
  RTE: 'ROUTE',
  SQ: 'SQUARE',
  VLA: 'VILLA',
};

const PARTICLE_REGEX = /^(AUX?|D|DES?|DU|EN|ET|L|LA|LES?|SOUS|SUR)$/;
/** Roman numerals, and the acronyms of intercommunal bodies, estates and roads. */
const UPPER_CASE_WORD_REGEX = /^([IVX]+|C[ACU]|Z[AI]|ZAC|R[DN])$/;

/** Recases a name published in capitals: `CHAMP DU PUITS` becomes `Champ du Puits`. */
export function formatToponym(name: string): string {
  return name.replace(/[^\s'’-]+/g, (word, offset: number) => {
    if (UPPER_CASE_WORD_REGEX.test(word)) return word;
    if (offset > 0 && PARTICLE_REGEX.test(word)) return word.toLowerCase();
    return word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** Like `formatToponym`, and spells out an abbreviated street type. */
export function formatStreetName(name: string): string {
  return formatToponym(
    name.replace(/^[A-Z]+(?= )/, (word) => STREET_TYPES_BY_ABBREVIATION[word] ?? word),
  );
}
