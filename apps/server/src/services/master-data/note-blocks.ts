import type { AnyFields } from '@loadgate/shared';
import type { Db } from '../../database/connection';
import { insertFromJson } from '../../database/json-rows';
import { prepared } from '../../database/prepared';
import { blocks } from '../../models/passes.table';

const insertBlocks = prepared<never, { blocks: string }>('note_blocks', insertFromJson(blocks, 'blocks'));

/** Notes each write that sets, keeps or lifts a block. A pass issued before such a moment has ended for good. */
export async function noteBlocks(
  tx: Db,
  orgId: string,
  writes: readonly { id: string; fields: AnyFields; before?: AnyFields }[],
) {
  const at = new Date();
  const rows = writes.flatMap(({ id, fields, before }) => {
    const blocked = [before, fields].filter((state) => state?.blockedReason);
    const plates = new Set(blocked.map((state) => state?.plate));
    return [...plates].map((plate) => ({ orgId, holderId: id, plate, at }));
  });
  if (rows.length === 0) return;
  await insertBlocks(tx, { blocks: JSON.stringify(rows) });
}
