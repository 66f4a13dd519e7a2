import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../testing';
import type { Database } from './connection';
import { isOutage } from './database-faults';
import { openEmbedded, runUpkeep } from './embedded-database';

let folder: TestDatabase, database: Database;
beforeAll(async () => {
  folder = await createTestDatabase('');
  database = await openEmbedded(folder.env.DATA_DIR, console.error);
  await database.embedded.exec('create table numbers (n int)');
});
afterAll(() => database.close().then(folder.drop));

test('each commit syncs the write-ahead log before it returns', async () => {
  const walFolder = join(folder.env.DATA_DIR, 'database/pg_wal');
  const logFiles = fs.readdirSync(walFolder).map((name) => fs.statSync(join(walFolder, name)).ino);
  const synced: number[] = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
    synced.push(fs.fstatSync(fd).ino);
    fsyncSync(fd);
  });
  try {
    for (let commit = 0; commit < 5; commit++) {
      synced.length = 0;
      await database.embedded.query('insert into numbers values (1)');
      expect(synced.some((file) => logFiles.includes(file))).toBe(true);
    }
  } finally {
    spy.mockRestore();
  }
});

test('upkeep analyses what has grown, and moves the checkpoint on', async () => {
  const engine = database.embedded;
  const state = async () =>
    (
      await engine.query(
        `select reltuples, (select redo_lsn::text from pg_control_checkpoint()) from pg_class where relname = 'numbers'`,
      )
    ).rows[0];
  await engine.exec('delete from numbers; insert into numbers select generate_series(1, 5000)');
  await engine.query('select pg_stat_force_next_flush()');
  const before = await state();
  await runUpkeep(engine);
  const after = await state();
  expect(after.reltuples).toBe(5000);
  expect(after.redo_lsn).not.toBe(before.redo_lsn);
});

test('a log that cannot be written is an outage, never a wrong answer, and ends when there is room again', async () => {
  const engine = database.embedded;
  const [heard, onGap] = [vi.fn(), vi.fn()];
  await database.listen('news', heard, onGap);
  await engine.exec('delete from numbers; insert into numbers values (1)');

  const full = [
    vi.spyOn(fs, 'writeSync').mockImplementation(() => {
      throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
    }),
    vi.spyOn(fs.promises, 'statfs').mockResolvedValue({ bavail: 0, bsize: 4096 }),
  ];
  syncBuiltinESMExports();
  try {
    const outcomes = await Promise.allSettled([
      engine.transaction((tx) => tx.query('insert into numbers values (2)')),
      engine.query('insert into numbers values (3)'),
      engine.query('select * from numbers'),
    ]);
    expect(outcomes.map(({ reason }) => isOutage(reason))).toEqual([true, true, true]);
    await expect(engine.query('select 1')).rejects.toMatchObject({ code: 'ENOSPC' });
  } finally {
    for (const spy of full) spy.mockRestore();
    syncBuiltinESMExports();
  }

  await engine.exec('insert into numbers values (4); notify news');
  expect((await engine.query('select n from numbers order by n')).rows).toEqual([{ n: 1 }, { n: 4 }]);
  expect([heard.mock.calls.length, onGap.mock.calls.length]).toEqual([1, 1]);
});

test('an engine that ended its session starts again', async () => {
  const engine = database.embedded;
  await engine.exec('set exit_on_error = true');
  await expect(engine.query('select 1 / 0')).rejects.toSatisfy(isOutage);
  expect((await engine.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
});
