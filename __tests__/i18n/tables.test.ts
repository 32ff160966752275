import { en } from '../../src/i18n/en';
import { fr } from '../../src/i18n/fr';

function listEntries(table, keyPrefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${key}`, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(table) {
  return Object.fromEntries(
    listEntries(table).map(([key, text]) => [key, new Set(text.match(/\{\{.+?\}\}/g))]),
  );
}

function findFrenchTexts(pattern) {
  return listEntries(fr).filter(([, text]) => pattern.test(text));
}

it('has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

it('uses curly apostrophes in French', () => {
  expect(findFrenchTexts(/'/)).toEqual([]);
});

it('uses a no-break space with French double punctuation', () => {
  expect(findFrenchTexts(/ [:;?!»%]|« |[a-zé][:;?!]( |$)/)).toEqual([]);
});
