import { expect, test } from 'vitest';
import { joinEdits } from './join-edits';
import { ownChoicesRule, recordJoinRule } from './join-record';

const held = (typeId, expiresOn = '2020-01-01') => ({ typeId, expiresOn, reference: '', scanPath: null });

test('keeps both people’s changes to a vehicle, document by document, and reports the field that both changed', () => {
  const base = { plate: 'A', axles: 2, fleetNumber: '', documents: [held('a'), held('b'), held('c')] };
  const mine = { ...base, plate: 'MINE', axles: 3, documents: [held('a', '2031-01-01'), held('b')] };
  const theirs = {
    ...base,
    axles: 4,
    fleetNumber: '7',
    documents: [held('a'), held('b', '2032-01-01'), held('c')],
  };
  const { joined, clashes } = joinEdits(recordJoinRule('vehicles'), { base, mine, theirs });
  expect(joined).toEqual({
    plate: 'MINE',
    axles: 3,
    fleetNumber: '7',
    documents: [held('a', '2031-01-01'), held('b', '2032-01-01')],
  });
  expect(clashes).toMatchObject([{ path: ['axles'], mine: 3, theirs: 4 }]);
});

test('joins a document type’s name by language, and whom it applies to by item', () => {
  const { joined, clashes } = joinEdits(recordJoinRule('documentTypes'), {
    base: { name: { en: 'Insurance' }, appliesTo: ['tractor'] },
    mine: { name: { en: 'Insurance', fr: 'Assurance' }, appliesTo: ['tractor', 'rigid'] },
    theirs: { name: { en: 'Cover' }, appliesTo: ['tractor', 'tanker'] },
  });
  expect(clashes).toEqual([]);
  expect(joined.name).toEqual({ en: 'Cover', fr: 'Assurance' });
  expect([...joined.appliesTo].sort()).toEqual(['rigid', 'tanker', 'tractor']);
});

test('a new choice whose reply was lost is not added twice, whatever value the server gave it', () => {
  const label = { en: 'Red', fr: 'Rouge' };
  const theirs = [{ value: 'Rouge', label }];
  expect(joinEdits(ownChoicesRule, { base: [], mine: [{ value: '', label }], theirs })).toEqual({
    joined: theirs,
    clashes: [],
  });
});
