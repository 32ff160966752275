type NumberInput =
  { status: 'valid'; value: number } | { status: 'empty' | 'notANumber' | 'ambiguous' };

/** The multiplier of each accepted unit suffix, in lower case. */
export type UnitFactors = ReadonlyMap<string, number>;

/** `1.200` and `1,200` are 1200 in one language and 1.2 in the other. */
const AMBIGUOUS_REGEX = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_REGEX = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** The first group is the thousands separator, which the decimal separator must differ from. */
const GROUPED_REGEX = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/** Reads a non-negative number in French or English notation, such as `1 200`, `12,5` or `2 ha`. */
export function parseNumberInput(text: string, unitFactors?: UnitFactors): NumberInput {
  const compactText = text.replace(/\s/g, '').toLowerCase();
  if (compactText === '') return { status: 'empty' };

  const [, numeral = '', unit = ''] = /^([\d.,]*)(.*)$/.exec(compactText) ?? [];
  const factor = unit === '' ? 1 : unitFactors?.get(unit);
  if (factor === undefined) return { status: 'notANumber' };
  if (AMBIGUOUS_REGEX.test(numeral)) return { status: 'ambiguous' };

  const groupSeparator = GROUPED_REGEX.exec(numeral)?.[1];
  const decimal = groupSeparator ? numeral.replaceAll(groupSeparator, '') : numeral;
  if (!DECIMAL_REGEX.test(decimal)) return { status: 'notANumber' };
  return { status: 'valid', value: Number(decimal.replace(',', '.')) * factor };
}
