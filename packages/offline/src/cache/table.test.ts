import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchText, tableOf } from './table';

test('whole matches come first, then beginnings, then the rest, however many begin alike', () => {
  const code = fc.stringMatching(/^1[12]{0,6}$/);
  const records = fc.array(fc.tuple(code, code), { maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(records, fc.stringMatching(/^[12]{1,4}$/), (records, query) => {
      const rows = records.map((value, id) => [String(id), { value, text: searchText(value) }]);
      const { all, search } = tableOf(new Map(rows), false);
      const ranks = [
        (text) => text === query,
        (text) => text.startsWith(query),
        (text) => text.includes(query),
      ];
      const expected = new Set(ranks.flatMap((fits) => all.filter((codes) => codes.some(fits))));
      expect(search(query, { limit: Infinity })).toEqual([...expected]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('Cyrillic names are listed by their own alphabet, and found by any part', () => {
  const names = ['Анна', 'Борис', 'Вера', 'Глеб', 'Нина', 'Сергей'];
  const rows = names.toReversed().map((value) => [value, { value, text: searchText([], [value]) }]);
  const { all, search, withTerm } = tableOf(new Map(rows), true);
  expect(all).toEqual(names);
  expect(search('ер')).toEqual(['Вера', 'Сергей']);
  expect(withTerm('вера')).toEqual(['Вера']);
});
