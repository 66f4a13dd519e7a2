import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sharedTestServer } from '../testing';
import { prepared } from './prepared';

const divide = prepared('test_division', sql`select 12 / ${sql.placeholder('by')}::int as share`);

test('a prepared statement runs after a failure and beside other queries, inside and outside transactions', async () => {
  const { db } = (await sharedTestServer()).ctx;
  await expect(db.transaction((tx) => divide(tx, { by: 0 }))).rejects.toThrow();
  const results = await Promise.all([
    divide(db, { by: 2 }),
    db.execute(sql`select ${5}::int as share`).then(({ rows }) => rows),
    db.transaction((tx) => divide(tx, { by: 3 })),
  ]);
  expect(results.flat()).toEqual([{ share: 6 }, { share: 5 }, { share: 4 }]);
});
