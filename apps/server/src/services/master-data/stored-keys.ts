import { plateKey, RECORD_KINDS, type RecordKind } from '@loadgate/shared';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { installation } from '../../models/sign-in.table';
import { plateValue, writeReportValues } from '../reports/report-values';
import { recordJson, selectRecords, tableOf } from './record-store';
import { searchColumns } from './record-writer';

/** Raise it whenever `plateKey`, `searchKey` or `sortKey` gives another key for some text. */
const KEY_FORMAT = 1;

type Progress = (step: string) => void;

/** Every format so far gives plain ASCII the same keys, so such rows are passed over. */
const isBeyondAscii = (text: SQLWrapper) => sql`${text}::text ~ '[^ -~]'`;

const asJson = (value: unknown) => sql`${JSON.stringify(value)}::text::jsonb`;

/** No field changes, so revisions and history stay, and tablets have nothing to fetch. */
async function updateRecordKeys(tx: Db, kind: RecordKind) {
  const table = tableOf(kind);
  const records = await selectRecords(tx, kind, isBeyondAscii(recordJson(kind)));
  if (records.length === 0) return;
  const keys = records.map((record) => ({ id: record.id, ...searchColumns(kind, record) }));
  const columns = sql.raw(`sort_key, search_text${kind === 'vehicles' ? ', plate_key' : ''}`);
  const values = sql.raw(`"sortKey", "searchText"${kind === 'vehicles' ? ', "plateKey"' : ''}`);
  await tx.execute(sql`
    update ${table} set (${columns}) = (${values})
    from jsonb_to_recordset(${asJson(keys)}) as fresh(id uuid, "sortKey" text, "searchText" text, "plateKey" text)
    where ${table.id} = fresh.id and (${columns}) <> (${values})`);
}

async function updateReportKeys(tx: Db, progress: Progress) {
  const { rows } = await tx.execute<{ orgId: string; plate: string; key: string }>(sql`
    select org_id as "orgId", plate, plate_key as key from ${inspections} where ${isBeyondAscii(inspections.plate)}
    union
    select org_id, trailer_plate, trailer_plate_key from ${inspections} where ${isBeyondAscii(inspections.trailerPlate)}`);
  const outdated = rows.filter(({ plate, key }) => plateKey(plate) !== key);
  if (outdated.length === 0) return;
  progress(`Updating the reports of ${outdated.length} plates. With many reports, this takes minutes.`);

  // One statement for both plates, since each write of a row also writes to all its indexes.
  const keysByPlate = Object.fromEntries(outdated.map(({ plate }) => [plate, plateKey(plate)]));
  await tx.execute(sql`
    with fresh as materialized (select ${asJson(keysByPlate)} as keys)
    update ${inspections}
    set plate_key = coalesce(keys ->> plate, plate_key),
      trailer_plate_key = coalesce(keys ->> trailer_plate, trailer_plate_key)
    from fresh where keys ? plate or keys ? trailer_plate`);

  // An old key that no report holds any longer stays among the values, where it finds nothing.
  const values = outdated.map(({ orgId, plate }) => plateValue(orgId, plateKey(plate)));
  await writeReportValues(tx, values);
}

/**
 * Makes the stored plate, search and sort keys again if an earlier release made them. SQL cannot compute them, so this
 * follows the migrations, at start and in a restore. Give it a transaction: servers that start together take turns.
 */
export async function updateStoredKeys(tx: Db, progress: Progress) {
  const [stored] = await tx.select().from(installation).for('update');
  if (stored?.keyFormat === KEY_FORMAT) return;
  for (const kind of RECORD_KINDS) await updateRecordKeys(tx, kind);
  await updateReportKeys(tx, progress);
  await tx.update(installation).set({ keyFormat: KEY_FORMAT });
}
