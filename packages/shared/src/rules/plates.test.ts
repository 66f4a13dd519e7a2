import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameKey, plateKey } from './plates';
import { searchKey, sortKey } from './records';
import { foldText } from './text';

test('case, spaces, dashes and the script of digits make no other plate', () => {
  expect(
    new Set(
      ['AB-123-CD', 'ab 123 cd', 'AB–123·CD', ' ab١٢٣cd ', 'ＡＢ１２３ＣＤ', 'AB १२३ CD', 'AB ๑๒๓ CD'].map(
        plateKey,
      ),
    ),
  ).toEqual(new Set(['AB123CD']));
});

test('letters of any alphabet tell plates apart', () => {
  expect(new Set(['TÖL-A 1', 'TOL-A 1', 'أ ب ج 1', 'أ ب د 1'].map(plateKey)).size).toBe(4);
});

test('a key holds only letters, vowel signs and digits, and separators never change it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'grapheme' }), (left, right) => {
      const key = plateKey(`${left} - ${right}`);
      return /^[\p{L}\p{M}\p{N}]*$/u.test(key) && key === plateKey(left) + plateKey(right);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test.each([
  ['Cyrillic', 'КА 7305 ВС', 'KA 7305 BC'],
  ['Cyrillic in lower case', 'у 123 мн 77', 'y123mh77'],
  ['Ukrainian І', 'АІ 1234 ІХ', 'AI 1234 IX'],
  ['Greek', 'ΥΖΝ-1234', 'yzn 1234'],
  ['Greek and Cyrillic', 'ΠΓΛ 12', 'ПГЛ 12'],
  ['Armenian', '12 ՏՕ 345', '12 SO 345'],
  ['an accented letter', 'Ё 1', 'Ë 1'],
  ['Persian and Arabic yeh', '7305 سلیمانی', '7305 سليماني'],
  ['Persian and Arabic kaf', '۱۲ ک ۳۴۵', '12 ك 345'],
  ['a stretched heh', '12 هـ 345', '12 ھ 345'],
  ['an alef without its hamza', '12345 أ 6', '12345 ا 6'],
  ['Arabic vowel marks', 'دُبَي 5', 'دبي 5'],
  ['a Turkish capital i', '34 İZ 12', '34 iz 12'],
])('look-alike letters make no other plate: %s', (_, stored, typed) => {
  expect(plateKey(typed)).toBe(plateKey(stored));
  expect(searchKey(typed)).toBe(searchKey(stored));
});

test.each([
  ['O and 0', 'AO 1', 'A0 1'],
  ['Cyrillic О and 0', 'АО 1', 'A0 1'],
  ['I and 1', 'AI 2', 'A1 2'],
  ['I and L', 'ai 2', 'al 2'],
  ['M and RN', 'm 1', 'rn 1'],
  ['Cyrillic З and 3', 'З 12', '3 12'],
  ['Cyrillic И and Й', 'И 1', 'Й 1'],
  ['Mongolian У and Ү', '1234 СУА', '1234 СҮА'],
  ['alef and 1', 'ا 23', '1 23'],
  ['heh and 5', 'ه 23', '٥ 23'],
  ['heh and O', 'ه 23', 'O 23'],
  ['peh and theh', '12 پ 345', '12 ث 345'],
  ['two Thai letters', 'กด 1234', 'กต 1234'],
  ['Bengali vowel signs', 'ঢাকা ১২', 'ঢোকা ১২'],
])('different plates stay different: %s', (_, one, other) => {
  expect(plateKey(one)).not.toBe(plateKey(other));
});

test('no key depends on the case of a letter, in any script', () => {
  const letters = Array.from({ length: 0x1f000 }, (_, code) => String.fromCodePoint(code)).filter(
    (letter) => letter.toLowerCase() !== letter.toUpperCase() && /\p{L}/u.test(letter),
  );
  for (const key of [plateKey, searchKey, nameKey]) {
    const depends = (letter) =>
      new Set([letter, letter.toLowerCase(), letter.toUpperCase()].map(key)).size > 1;
    expect(letters.filter(depends)).toEqual([]);
  }
});

test('any part of a plate or name finds it, in either case', () => {
  const letters = [...'abcKMÖß12 -кавсйЁЖЛοσςΣΆیيكमीनाู้ก'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...letters)), fc.nat(10), fc.nat(10), (all, start, length) => {
      const [whole, part] = [all.join(''), all.slice(start, start + length).join('')];
      // Two marks in a row are put in a standard order, which a cut between them would miss.
      fc.pre(!/\p{M}{2}/u.test(whole));
      return [plateKey, searchKey, foldText].every((key) => key(whole).includes(key(part.toUpperCase())));
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test.each([
  ['मीना ट्रांसपोर्ट', 'मोनू ट्रांसपोर्ट'],
  ['มีนา', 'มานี'],
  ['ดี', 'ดู'],
  ['கலா', 'கிலோ'],
  ['バス', 'パス'],
])('a vowel sign is a letter, not an accent: %s and %s', (one, other) => {
  for (const key of [nameKey, foldText, searchKey, sortKey, plateKey]) expect(key(one)).not.toBe(key(other));
});

test.each([
  ['Müller  Frères', 'MULLER FRERES'],
  ['مُحَمَّد', 'محمد'],
  ['שָׁלוֹם', 'שלום'],
  ['شرکت ملی ۲', 'شركت ملي 2'],
  ['ООО Ромашка', 'OOO ромашка'],
])('accents, vowel points and the keyboard make no other name: %s', (one, other) => {
  for (const key of [nameKey, searchKey]) expect(key(one)).toBe(key(other));
});

test('Cyrillic names sort by their own alphabet', () => {
  const keys = ['Анна', 'Борис', 'Вера', 'Глеб', 'Нина', 'Сергей'].map(sortKey);
  expect(keys.toSorted()).toEqual(keys);
});
