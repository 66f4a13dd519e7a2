import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';
import { isOpenSighting } from '../../models/defects.table';
import { notifyTablets } from '../defects/settle';

export interface FileKey {
  inspectionId: string;
  id: string;
}

export interface ReceivedPaths extends FileKey {
  originalPath: string;
  annotatedPath: string | undefined;
}

/** Null where there is no such inspection, or it does not list the file. */
type Listing = Record<'orgId' | 'branchId' | 'sha256' | 'annotatedSha256', string | null>;

// `limit 1` keeps each join a look-up by key, whatever the tables held when the plan was made.
const selectListings = prepared<Listing, { inspectionIds: string[]; ids: string[] }>(
  'file_listings',
  sql`select i.org_id as "orgId", i.branch_id as "branchId", f.sha256, f.annotated_sha256 as "annotatedSha256"
      from unnest(${sql.placeholder('inspectionIds')}::uuid[], ${sql.placeholder('ids')}::uuid[]) with ordinality as sent(inspection_id, id)
      left join lateral (select * from inspections where id = sent.inspection_id limit 1) i on true
      left join lateral (select * from inspection_files where inspection_id = sent.inspection_id and id = sent.id limit 1) f on true
      order by sent.ordinality`,
);

export const readListings = (db: Db, keys: FileKey[]) =>
  selectListings(db, {
    inspectionIds: keys.map(({ inspectionId }) => inspectionId),
    ids: keys.map(({ id }) => id),
  });

/** Whether the inspection listed this file, but nothing in it cites the file. */
export async function isIgnored(db: Db, { inspectionId, id }: FileKey): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select 1 from inspection_contents
    where inspection_id = ${inspectionId} and (content -> 'ignoredMedia')::jsonb @> to_jsonb(${id}::text)`);
  return rows.length > 0;
}

// A file counts once however often it is sent, and the counter's row lock lets exactly one writer see it reach zero.
// An open defect whose photo arrives goes to the tablets again.
const updateFiles = prepared<{ inspectionId: string }, { files: string; inspectionIds: string[] }>(
  'mark_files_received',
  sql`with arrived as (
        update inspection_files f set original_path = sent."originalPath", annotated_path = sent."annotatedPath"
        from json_to_recordset(${sql.placeholder('files')}::text::json)
          as sent("inspectionId" uuid, id uuid, "originalPath" text, "annotatedPath" text)
        where f.inspection_id = any(${sql.placeholder('inspectionIds')}::uuid[])
          and f.inspection_id = sent."inspectionId" and f.id = sent.id and f.original_path is null
        returning f.inspection_id, f.id
      ), pictured as (
        update defect_sightings set written_in = default
        where id = any(array(
          select id from defect_sightings
          where inspection_id = any(array(select inspection_id from arrived))
            and (photo_ids && array(select id from arrived) and ${isOpenSighting}) is true
          for update skip locked))
        returning ${notifyTablets}
      ), repaired as (
        update inspection_files f set original_lost = false, annotated_lost = false
        from json_to_recordset(${sql.placeholder('files')}::text::json) as sent("inspectionId" uuid, id uuid)
        where f.inspection_id = any(${sql.placeholder('inspectionIds')}::uuid[])
          and f.inspection_id = sent."inspectionId" and f.id = sent.id and (f.original_lost or f.annotated_lost)
        returning f.inspection_id
      ), counted as (
        update report_states s
        set missing_files = missing_files - (select count(*) from arrived where inspection_id = s.inspection_id)
        where s.inspection_id = any(array(select inspection_id from arrived))
        returning s.*
      )
      select inspection_id as "inspectionId" from counted where missing_files = 0 and closed_by_name is null
      union
      select inspection_id from report_states
      where inspection_id = any(array(select inspection_id from repaired)) and (missing_files = 0 or closed_by_name is not null)`,
);

export async function markReceived({ db, publish }: ServerContext, files: ReceivedPaths[]) {
  await db.transaction(async (tx) => {
    const rows = await updateFiles(tx, {
      files: JSON.stringify(files),
      inspectionIds: files.map(({ inspectionId }) => inspectionId),
    });
    await publish(
      tx,
      rows.map(({ inspectionId }) => ({ type: 'reportCompleted', inspectionId })),
    );
  });
}
