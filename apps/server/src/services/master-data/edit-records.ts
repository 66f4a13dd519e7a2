import { randomUUID } from 'node:crypto';
import {
  archivedPatch,
  usesText,
  type AnyFields,
  type BulkAction,
  type FieldsOf,
  type RecordKind,
  type RecordOf,
} from '@loadgate/shared';
import { and } from 'drizzle-orm';
import type { Resources } from '../../context';
import type { Db } from '../../database/connection';
import type { Caller } from '../access/policy';
import { notFound, RequestError } from '../support/request-error';
import { alreadyHas, repeatedCreation } from '../support/retries';
import { changeAs, findRecord, readRecord, visibleRecords } from './record-access';
import { requireCurrent } from './record-changes';
import { checkRecord, requireScans } from './record-checks';
import { countUses } from './record-links';
import { isOneOf, selectRecords, tableOf } from './record-store';
import { rewrite, withStoredValues, writeRecords, type RecordWrite } from './record-writer';
import { requireOwnValues } from '../own-fields/check-values';

export async function createRecord<Kind extends RecordKind>(
  { db, media }: Resources,
  caller: Caller,
  kind: Kind,
  sent: FieldsOf<Kind> & { id?: string },
): Promise<RecordOf[Kind]> {
  const fields = withStoredValues(sent as typeof sent & AnyFields);
  const id = fields.id ?? randomUUID();
  const write: RecordWrite<Kind> = { id, fields };
  await requireScans(media, caller.orgId, write.fields);
  return changeAs(db, caller, async (change) => {
    const earlier = fields.id && (await findRecord(change.tx, caller, kind, id));
    if (earlier) return repeatedCreation(earlier, fields);
    await checkRecord(change.tx, caller, id, write.fields);
    await requireOwnValues(change.tx, caller.orgId, kind, write.fields);
    await writeRecords(change, kind, [write], 'edit');
    return readRecord(change.tx, caller, kind, id);
  });
}

export async function updateRecord<Kind extends RecordKind>(
  { db, media }: Resources,
  caller: Caller,
  kind: Kind,
  id: string,
  { revision, ...patch }: AnyFields & { revision?: number },
): Promise<RecordOf[Kind]> {
  await requireScans(media, caller.orgId, patch);
  return changeAs(db, caller, async (change) => {
    const before = await readRecord(change.tx, caller, kind, id);
    if (alreadyHas(before, withStoredValues(patch, before))) return before;
    await requireCurrent(change.tx, kind, before, revision);
    const write = rewrite<Kind>(before, patch);
    await checkRecord(change.tx, caller, id, write.fields, before);
    await requireOwnValues(change.tx, caller.orgId, kind, write.fields, before);
    await writeRecords(change, kind, [write], 'edit');
    return readRecord(change.tx, caller, kind, id);
  });
}

export function removeRecord<Kind extends RecordKind>(
  db: Db,
  caller: Caller,
  kind: Kind,
  id: string,
): Promise<RecordOf[Kind]> {
  return changeAs(db, caller, async (change) => {
    const before = await readRecord(change.tx, caller, kind, id);
    const uses = await countUses(change.tx, caller.orgId, kind, id);
    if (Object.keys(uses).length > 0) {
      throw new RequestError(409, 'recordInUse', {
        message: (t) => t('errors.recordInUse', { uses: usesText(uses, t) }),
        details: { uses },
      });
    }
    await writeRecords(
      change,
      kind,
      [{ ...rewrite<Kind>(before, {}), removal: { mergedIntoId: null } }],
      'edit',
    );
    return before;
  });
}

/** Sets one flag and leaves the rest, so it needs no revision. */
export function changeRecords(db: Db, caller: Caller, kind: RecordKind, { action, ids }: BulkAction) {
  const patch = action === 'approve' ? { provisional: false } : archivedPatch(kind, action === 'archive');
  return changeAs(db, caller, async (change) => {
    const chosen = and(visibleRecords(caller, kind), isOneOf(tableOf(kind).id, ids));
    const records = await selectRecords(change.tx, kind, chosen);
    if (records.length < new Set(ids).size) throw notFound('ids');
    const writes = records.map((record) => rewrite(record, patch));
    return { changed: await writeRecords(change, kind, writes, 'edit') };
  });
}
