import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plateKey } from './plates';

test('M4: case, spaces, dashes and the script of digits make no other plate', () => {
  expect(
    new Set(['AB-123-CD', 'ab 123 cd', 'AB–123·CD', ' ab١٢٣cd ', 'ＡＢ１２３ＣＤ'].map(plateKey)),
  ).toEqual(new Set(['AB123CD']));
});

test('letters of any alphabet tell plates apart', () => {
  expect(new Set(['TÖL-A 1', 'TOL-A 1', 'أ ب ج 1', 'أ ب د 1'].map(plateKey)).size).toBe(4);
});

test('a key holds only letters and digits, and separators never change it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'grapheme' }), (left, right) => {
      const key = plateKey(`${left} - ${right}`);
      return /^[\p{L}\p{N}]*$/u.test(key) && key === plateKey(left) + plateKey(right);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
