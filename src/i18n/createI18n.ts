// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { fr } from './fr';
import { formatNumber } from './numberFormat';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Tables write a grouped whole number as `{{count, integer}}`. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React and the PDF markup builder escape text themselves.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('integer', (value: number, languageCode) =>
    formatNumber(value, languageCode === 'fr' ? 'fr' : 'en'),
  );
  return instance;
}
