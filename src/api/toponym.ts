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
const ROMAN_NUMERAL_REGEX = /^[IVX]+$/;

/** Recases a name that the tax office publishes in capitals: `CHAMP DU PUITS` is `Champ du Puits`. */
export function formatToponym(name: string): string {
  return name.replace(/[^\s'’-]+/g, (word, offset: number) => {
    if (ROMAN_NUMERAL_REGEX.test(word)) return word;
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
