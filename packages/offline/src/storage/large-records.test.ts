import { expect, test } from 'vitest';
import { createDisk, storesOn } from '../testing/memory-storage';
import { withLargeRecords } from './large-records';

const long = (letter) => letter.repeat(700_000);

function openRecords() {
  const disk = createDisk();
  return {
    disk,
    records: withLargeRecords({ ...storesOn(disk, () => {}), newId: () => crypto.randomUUID() }),
  };
}

test('when a power cut undoes the last write of a row, the value before it is still whole', async () => {
  const { disk, records } = openRecords();
  await records.set('draft/a', long('a'));
  const row = disk.records.get('draft/a');
  await records.set('draft/a', long('b'));
  disk.records.set('draft/a', row);
  expect(await records.get('draft/a')).toBe(long('a'));
});

test('a long value keeps two copies at most, and none once removed', async () => {
  const { disk, records } = openRecords();
  for (const letter of 'abcd') await records.set('draft/a', long(letter));
  expect([await records.get('draft/a'), disk.files.size]).toEqual([long('d'), 2]);
  await records.remove('draft/a');
  expect(disk.files.size).toBe(0);
});
