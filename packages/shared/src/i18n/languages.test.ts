import { expect, test } from 'vitest';
import { LANGUAGES } from '../types/common.types';
import { LANGUAGE_TABLE } from './languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsOf = (language) => new Map(flatten(LANGUAGE_TABLE[language].texts));
// "One" and "two" may be spelt out, so the count is not compared.
const placeholders = (text) =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();

test.each(LANGUAGES)('%s has every text, plural form and placeholder', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const expected = {};
  for (const [key, text] of textsOf('en')) {
    if (!PLURAL.test(key)) expected[key] = placeholders(text);
    else if (key.endsWith('_other'))
      for (const form of forms) expected[key.replace(PLURAL, `_${form}`)] = placeholders(text);
  }
  const actual = [...textsOf(language)]
    .filter(([, text]) => text.trim())
    .map(([key, text]) => [key, placeholders(text)]);
  expect(Object.fromEntries(actual)).toEqual(expected);
});
