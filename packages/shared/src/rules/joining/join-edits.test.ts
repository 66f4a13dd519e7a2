import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byField, byItem, byLanguage, byText, joinEdits } from './join-edits';

const RUNS = { seed: 5, numRuns: 500 };
const LETTERS = [...'ABCDEFGH'];
const letters = byItem((letter: string) => letter);
const order = (base: string, mine: string, theirs: string) =>
  joinEdits(letters, { base: [...base], mine: [...mine], theirs: [...theirs] });

test.each([
  ['ABCDEF', 'EFABCD', 'ACBDEF', 'EFACBD'],
  ['ABCDEF', 'EFABCD', 'ACDEFB', 'EFACDB'],
  ['ABCDEF', 'ABEFCD', 'ACDBEF', 'AEFCDB'],
  ['ABCD', 'BACD', 'ABDC', 'BADC'],
  ['ABCD', 'ABXCD', 'DAB', 'DABX'],
])('%s changed to %s and to %s keeps both people’s moves', (base, mine, theirs, joined) => {
  expect(order(base, mine, theirs)).toEqual({ joined: [...joined], clashes: [] });
  expect(order(base, theirs, mine)).toEqual({ joined: [...joined], clashes: [] });
});

test('one item moved to two places is a clash that carries both orders', () => {
  expect(order('ABCDE', 'CABDE', 'ABDEC').clashes).toMatchObject([
    { mine: [...'CABDE'], theirs: [...'ABDEC'] },
  ]);
});

test('an item moved to the top and another to the end both stay there', () => {
  const long = [...'ABCDEFGHIJKL'];
  fc.assert(
    fc.property(fc.shuffledSubarray(long.slice(2, -2), { minLength: 2, maxLength: 2 }), ([up, down]) => {
      const without = (...gone: unknown[]) => long.filter((letter) => !gone.includes(letter)).join('');
      expect(order(without(), up + without(up), without(down) + down)).toEqual({
        joined: [...(up + without(up, down) + down)],
        clashes: [],
      });
    }),
    RUNS,
  );
});

test('a joined list holds, once, what either added and what neither deleted', () => {
  const edited = fc.shuffledSubarray([...LETTERS, 'X', 'Y']);
  fc.assert(
    fc.property(edited, edited, (mine, theirs) => {
      const kept = [...new Set([...mine, ...theirs])].filter(
        (letter) => !LETTERS.includes(letter) || (mine.includes(letter) && theirs.includes(letter)),
      );
      expect(joinEdits(letters, { base: LETTERS, mine, theirs }).joined.sort()).toEqual(kept.sort());
    }),
    RUNS,
  );
});

const wording = fc.constantFrom('one', 'two', 'three');
const text = fc.record({ en: wording, fr: wording }, { requiredKeys: ['en'], noNullPrototype: true });
const items = fc.uniqueArray(
  fc.record({ id: fc.constantFrom(...'ABCD'), label: text, nok: fc.boolean() }, { noNullPrototype: true }),
  { selector: ({ id }) => id },
);
type Item = { id: string; label: Record<string, string>; nok: boolean };
const itemsRule = byItem<Item>(({ id }) => id, byField({ label: byLanguage }));

test('joining with someone who did nothing, or the same, changes nothing', () => {
  fc.assert(
    fc.property(items, items, (base, edited) => {
      for (const [mine, theirs] of [
        [edited, base],
        [base, edited],
        [edited, edited],
      ] as const)
        expect(joinEdits(itemsRule, { base, mine, theirs })).toEqual({ joined: edited, clashes: [] });
    }),
    RUNS,
  );
});

test('every changed wording is kept or asked about, and the side that is chosen keeps all of its own', () => {
  fc.assert(
    fc.property(items, items, items, fc.constantFrom('mine', 'theirs'), (base, mine, theirs, chosen) => {
      const versions = { base, mine, theirs };
      const { clashes } = joinEdits(itemsRule, versions);
      const choices = Object.fromEntries(clashes.map(({ key }) => [key, chosen]));
      const { joined } = joinEdits(itemsRule, versions, choices);
      const wordsIn = (list: Item[], id: string, tag: string) =>
        list.find((item) => item.id === id)?.label[tag];
      for (const side of ['mine', 'theirs'] as const)
        for (const { id, label } of versions[side])
          for (const [tag, words] of Object.entries(label)) {
            const asked = side !== chosen && (choices[id] ?? choices[`${id}|label|${tag}`]);
            if (words !== wordsIn(base, id, tag) && !asked) expect(wordsIn(joined, id, tag)).toBe(words);
          }
    }),
    RUNS,
  );
});

test('deleting an item that the other edited is a clash that carries the item whole', () => {
  const item = { id: 'A', label: { en: 'one' }, nok: false };
  const edited = { ...item, nok: true };
  expect(joinEdits(itemsRule, { base: [item], mine: [], theirs: [edited] })).toEqual({
    joined: [],
    clashes: [{ key: 'A', path: ['A'], mine: undefined, theirs: edited }],
  });
});

test('texts without ids are followed through insertions, rewording and translation', () => {
  const [cut, bulge, bald] = [{ en: 'Cut' }, { en: 'Bulge' }, { en: 'Bald' }];
  expect(
    joinEdits(byText, {
      base: [cut, bulge, bald],
      mine: [{ en: 'Flat' }, cut, { en: 'A bulge' }, bald],
      theirs: [
        { ...bulge, fr: 'Hernie' },
        { ...bald, fr: 'Lisse' },
      ],
    }),
  ).toEqual({
    joined: [{ en: 'Flat' }, { en: 'A bulge', fr: 'Hernie' }, { en: 'Bald', fr: 'Lisse' }],
    clashes: [],
  });
});
