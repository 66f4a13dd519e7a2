import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexTexts } from './text-index';

const text = (maxLength: number) => fc.string({ unit: fc.constantFrom('A', 'B', '\n'), maxLength });

test('the index finds what reading each row would, an empty search included', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ text: text(6) })), text(3), (rows, part) => {
      expect([...indexTexts(rows)(part)]).toEqual(rows.filter((row) => row.text.includes(part)));
    }),
    { seed: 1, numRuns: 500, examples: [[[{ text: '\nA\n' }], '']] },
  );
});
