import type { MissingWork } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { isWantedFile } from '../../models/inspections.table';
import { prepared } from '../../database/prepared';
import { lastRestoredAt } from '../../models/restores.table';
import type { Caller } from '../access/policy';
import { found } from '../support/request-error';

// Each subquery is a look-up by key, whatever the tables held when the plan was made.
const selectMissing = prepared<MissingWork, { ids: string[]; orgId: string }>(
  'missing_work',
  sql`with asked as materialized (
        select asked.id, (select org_id from inspections where id = asked.id) as org_id,
          array(select id from inspection_files where inspection_id = asked.id and ${isWantedFile} order by position) as wanted
        from unnest(${sql.placeholder('ids')}::uuid[]) as asked(id)
      )
      select ${lastRestoredAt} as "restoredAt",
        coalesce(json_agg(id) filter (where org_id is distinct from ${sql.placeholder('orgId')}::uuid), '[]') as inspections,
        coalesce(json_object_agg(id, wanted) filter (where org_id = ${sql.placeholder('orgId')}::uuid and wanted <> '{}'), '{}') as files
      from asked`,
);

/**
 * Answers for the whole organisation, since whoever is signed in on a shared tablet asks for everyone's work. It says
 * nothing of an inspection but whether it is here.
 */
export async function findMissingWork(db: Db, { orgId }: Caller, ids: string[]): Promise<MissingWork> {
  const [missing] = await selectMissing(db, { ids, orgId });
  return found(missing);
}
