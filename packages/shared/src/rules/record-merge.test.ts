import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeRecords } from './record-merge';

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
