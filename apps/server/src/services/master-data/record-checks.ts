import { plateKey, recordProblems, type AnyFields, type RecordKind } from '@loadgate/shared';
import { and, eq, ne } from 'drizzle-orm';
import type { MediaStore } from '../../adapters/media-store';
import type { Db } from '../../database/connection';
import { vehicles } from '../../models/master-data.table';
import { requireBranch, type Caller } from '../access/policy';
import { RequestError, unknownReference } from '../support/request-error';
import { isLibraryFile } from '../sheets/library-files';
import { citationsOf } from './record-links';
import { isOneOf, liveIn, selectRecords, tableOf } from './record-store';

const breaks = (
  field: string,
  key: 'ownTrailer' | 'scanUnknown' | ReturnType<typeof recordProblems>[number]['key'],
) => new RequestError(422, 'invalidRequest', { fields: { [field]: (t) => t(`field.custom.${key}`) } });

async function requireFreePlate(tx: Db, orgId: string, id: string, plate: string) {
  const [holder] = await selectRecords(
    tx,
    'vehicles',
    and(liveIn('vehicles', orgId), eq(vehicles.plateKey, plateKey(plate)), ne(vehicles.id, id)),
  );
  if (!holder) return;
  const details = { id: holder.id, plate: holder.plate, archived: holder.archived };
  throw new RequestError(409, 'plateExists', { field: 'plate', details });
}

/** What a record cited already passes: one added at the gate may name a carrier that was deleted meanwhile. */
async function requireCited(tx: Db, orgId: string, fields: AnyFields, before: AnyFields) {
  const known = citationsOf(before);
  const citations = citationsOf(fields).filter(
    ({ kind, id }) => !known.some((old) => old.kind === kind && old.id === id),
  );
  const kinds = new Set<RecordKind>(citations.map(({ kind }) => kind));
  for (const kind of kinds) {
    const table = tableOf(kind);
    const cited = citations.filter((citation) => citation.kind === kind);
    const rows = await tx
      .select({ id: table.id })
      .from(table)
      .where(
        and(
          liveIn(kind, orgId),
          isOneOf(
            table.id,
            cited.map(({ id }) => id),
          ),
        ),
      );
    const unknown = cited.find(({ id }) => !rows.some((row) => row.id === id));
    if (unknown) throw unknownReference(unknown.path);
  }
}

/** Asked before the transaction, which must not wait for the media store. */
export async function requireScans(media: MediaStore, orgId: string, { documents = [] }: AnyFields) {
  for (const [index, { scanPath }] of documents.entries()) {
    if (scanPath && !(await isLibraryFile(media, orgId, scanPath)))
      throw breaks(`documents.${index}.scanPath`, 'scanUnknown');
  }
}

/** Refuses a record that breaks a rule, cites what is not the organisation's, or takes another's plate. */
export async function checkRecord(
  tx: Db,
  caller: Caller,
  id: string,
  fields: AnyFields,
  before: AnyFields = {},
) {
  const [problem] = recordProblems(fields, before);
  if (problem) throw breaks(problem.path.join('.'), problem.key);
  if (fields.plate && fields.usualTrailerId === id) throw breaks('usualTrailerId', 'ownTrailer');
  if (fields.branchId) await requireBranch(tx, caller, fields.branchId);
  await requireCited(tx, caller.orgId, fields, before);
  // A vehicle keeps its own plate even where a duplicate shares it, so that both can still be edited and blocked.
  if (fields.plate && plateKey(fields.plate) !== plateKey(before.plate ?? ''))
    await requireFreePlate(tx, caller.orgId, id, fields.plate);
}
