import fc from 'fast-check';
import { expect, it } from 'vitest';
import { likeness } from './near-matches';
import { searchKey } from './records';

const seeded = { seed: 13, numRuns: 2000 };
const keyOf = (letters, minLength) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength: 7 });

it.each([
  ['AB-100-CD', 'A8 1OO CD', 'lookAlike'],
  ['SI 51', '51 SI', 'lookAlike'],
  ['MÜ-K 12', 'MU-K 12', 'lookAlike'],
  ['AB-123-CD', 'AB-213-CD', 'swapped'],
  ['AB-120-CD', 'AB-1O2-CD', 'swapped'],
  ['AB-123-CD', 'AB-124-CD', 'slip'],
  ['AB-123-CD', 'AB-23-CD', 'slip'],
  ['7305 سليماني', '7350 سليماني', 'swapped'],
  ['AB-123-CD', 'AB-321-CD', undefined],
  ['AB-123-CD', 'AB-123', undefined],
  ['T 1', 'T 3', undefined],
])('%s and %s: %s', (one, other, expected) => {
  expect(likeness(searchKey(one), searchKey(other))).toBe(expected);
});

/** Every text that one swap, change, removal or insertion makes of `key`. */
function oneEditFrom(key, letters) {
  return [...key, ''].flatMap((_, at) => {
    const [before, after] = [key.slice(0, at), key.slice(at)];
    return [
      before + after.slice(1),
      before + after.slice(1, 2) + after.slice(0, 1) + after.slice(2),
      ...[...letters].flatMap((letter) => [before + letter + after, before + letter + after.slice(1)]),
    ];
  });
}

it('finds exactly the texts within one edit, in either direction', () => {
  fc.assert(
    fc.property(keyOf('AK', 4), keyOf('AK', 3), (one, other) => {
      expect(likeness(one, other) !== undefined).toBe(oneEditFrom(one, 'AK').includes(other));
      expect(likeness(other, one)).toBe(likeness(one, other));
    }),
    seeded,
  );
});

it('finds every edit of a plate, also when its digits are typed as letters', () => {
  const asLetters = (key) => key.replace(/[0158]/g, (digit) => ({ 0: 'O', 1: 'I', 5: 'S', 8: 'B' })[digit]);
  fc.assert(
    fc.property(keyOf('AK01358', 4), (key) => {
      expect(likeness(key, asLetters(key))).toBe('lookAlike');
      expect(oneEditFrom(key, 'A0').filter((edited) => !likeness(key, asLetters(edited)))).toEqual([]);
    }),
    { ...seeded, numRuns: 200 },
  );
});
