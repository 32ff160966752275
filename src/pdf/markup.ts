/** The class is not exported, so `markup` is the only way to obtain an instance. */
class SafeMarkup {
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  toString(): string {
    return this.source;
  }
}

export type Markup = SafeMarkup;

type MarkupValue = string | number | Markup | Markup[] | false | null | undefined;

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value instanceof SafeMarkup ? value.toString() : '';
}

/**
 * The template tag of all HTML and SVG. It escapes strings, rounds numbers to 2 decimals and omits
 * `false`, `null` and `undefined`. Attribute values must be quoted.
 */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let source = literals[0] ?? '';
  for (let index = 0; index < values.length; index++) {
    source += serializeValue(values[index]) + literals[index + 1];
  }
  return new SafeMarkup(source);
}
