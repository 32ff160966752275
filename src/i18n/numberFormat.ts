import type { Language } from '../domain/settings';

export const NO_BREAK_SPACE = '\u00a0';

/** `Intl` groups French digits with U+202F on some systems, which print fonts can lack. */
const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  fr: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};

export function formatNumber(value: number, language: Language, decimalCount = 0): string {
  const { group, decimal } = SEPARATORS[language];
  const [integerPart = '', fractionPart] = value.toFixed(decimalCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart ? `${groupedPart}${decimal}${fractionPart}` : groupedPart;
}
