import { expect, test } from 'vitest';
import { recordProblems } from './records';

test('a tanker that was stored with no compartment can still be blocked', () => {
  const stored = { type: 'tanker', compartments: 0 };
  expect(recordProblems(stored)).toEqual([{ path: ['compartments'], key: 'tankerCompartments' }]);
  expect(recordProblems({ ...stored, blockedReason: 'Leak' }, stored)).toEqual([]);
});
