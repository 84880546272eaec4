import { LANGUAGE_CODES } from '@/constants/languages';

import { createI18n } from './i18n';

/** Replaces each text with the sorted names of its placeholders. */
function getPlaceholders(node) {
  if (typeof node === 'string') return [...new Set(node.match(/{{.*?}}/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, getPlaceholders(child)]),
  );
}

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('the language %s', (code) => {
  it('has the keys and placeholders of English', () => {
    const i18n = createI18n();

    expect(getPlaceholders(i18n.getDataByLanguage(code))).toEqual(
      getPlaceholders(i18n.getDataByLanguage('en')),
    );
  });

  it('has every permission text', () => {
    expect(getPlaceholders(jest.requireActual(`./native/${code}.json`))).toEqual(
      getPlaceholders(jest.requireActual('./native/en.json')),
    );
  });
});

it.each([
  [0, '0 tarjetas'],
  [1, '1 tarjeta'],
  [2, '2 tarjetas'],
])('selects the Spanish plural form for %i', (count, expectedText) => {
  expect(createI18n('es-MX').t('common.cardCount', { count })).toBe(expectedText);
});
