import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';

export async function checkHealth(db: Db) {
  await db.execute(sql`select 1`);
  return { status: 'ok', service: 'loadgate' };
}
