import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeRecords } from './record-merge';
import { rebaseEdits } from './record-rebase';

const day = fc.constantFrom('2020-01-01', '2027-06-30', '2090-12-31');
const held = (typeId, expiresOn) => ({ typeId, expiresOn, reference: '', scanPath: null });
const driver = (id) =>
  fc.record({
    id: fc.constant(id),
    fullName: fc.constant(id),
    licenceExpiry: day,
    blockedReason: fc.constantFrom(null, 'Alcohol', 'No training'),
    provisional: fc.boolean(),
    archived: fc.boolean(),
    documents: fc.uniqueArray(
      fc.tuple(fc.constantFrom('a', 'b', 'c'), day).map((pair) => held(...pair)),
      { selector: ({ typeId }) => typeId },
    ),
  });

describe('mergeRecords', () => {
  it('never loses a block or puts off a date by itself', () => {
    fc.assert(
      fc.property(driver('survivor'), driver('duplicate'), (survivor, duplicate) => {
        const merged = mergeRecords('drivers', survivor, duplicate, []);
        expect(merged).toMatchObject({
          id: 'survivor',
          fullName: 'survivor',
          licenceExpiry: [survivor.licenceExpiry, duplicate.licenceExpiry].sort()[0],
          provisional: survivor.provisional && duplicate.provisional,
          archived: survivor.archived && duplicate.archived,
        });
        for (const { blockedReason, documents } of [survivor, duplicate]) {
          if (blockedReason) expect(merged.blockedReason).toContain(blockedReason);
          for (const { typeId, expiresOn } of documents)
            expect(
              merged.documents
                .filter((kept) => kept.typeId === typeId)
                .map((kept) => kept.expiresOn <= expiresOn),
            ).toEqual([true]);
        }
      }),
      { seed: 5 },
    );
  });
});

describe('rebaseEdits', () => {
  it('keeps both people’s changes, document by document, and lets the winner settle the rest', () => {
    const base = {
      plate: 'A',
      axles: 2,
      fleetNumber: '',
      documents: [held('a', '2020-01-01'), held('b', '2020-01-01'), held('c', '2020-01-01')],
    };
    const mine = {
      ...base,
      plate: 'MINE',
      axles: 3,
      documents: [held('a', '2031-01-01'), base.documents[1]],
    };
    const theirs = {
      ...base,
      axles: 4,
      fleetNumber: '7',
      documents: [base.documents[0], held('b', '2032-01-01'), base.documents[2]],
    };
    const both = {
      plate: 'MINE',
      fleetNumber: '7',
      documents: [held('a', '2031-01-01'), held('b', '2032-01-01')],
    };
    expect(rebaseEdits('vehicles', { base, mine, theirs }, 'mine')).toEqual({ ...both, axles: 3 });
    expect(rebaseEdits('vehicles', { base, mine, theirs }, 'theirs')).toEqual({ ...both, axles: 4 });
  });
});
