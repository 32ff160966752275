import type { i18n, TFunction } from 'i18next';
import { createFormatter, type Formatter, type FormatterOptions } from './formatter';

/** The texts and formats of one language and choice of units. Screens, PDFs and CSVs share it. */
export type Localization = Formatter & { t: TFunction };

export function createLocalization(i18n: i18n, options: FormatterOptions): Localization {
  return { ...createFormatter(options), t: i18n.getFixedT(options.language) };
}
