import {
  describeUnreadable,
  FIRST_TEMPLATE_FORMAT,
  fitsFormat,
  idSchema,
  type MasterPage,
  type MasterRecords,
  type Routes,
  type SyncEntity,
} from '@loadgate/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';
import { requireBranch, type Caller } from '../access/policy';
import { jsonBytes, rowsThatFit } from '../support/page-bytes';
import type { QueryOf } from '../support/request-types';
import { readCursor, readSyncState, writeCursor } from './cursor';
import { MASTER_SOURCES, type MasterSource } from './master-sources';

const PAGE_SIZE = 2000;

const changeNumberSchema = z.int().min(0);

/**
 * A round sends, kind by kind, every row numbered above `from`, in the order of those numbers. It ends at `to`, the
 * organisation's number when it began: a row that changes meanwhile is numbered above that, so the next round has it.
 */
const roundSchema = z.object({
  to: changeNumberSchema,
  source: z.int().min(0),
  after: z.tuple([changeNumberSchema, idSchema]).optional(),
});
type Round = z.infer<typeof roundSchema>;

const positionSchema = z.object({
  epoch: z.string(),
  branchId: z.string(),
  /** The caller's template format. With another it starts over, and so gets what was withheld. */
  format: z.int().optional(),
  from: changeNumberSchema,
  round: roundSchema.optional(),
});
type Position = z.infer<typeof positionSchema>;

type Row<Entity extends SyncEntity> = {
  id: string;
  number: number;
  mergedIntoId: string | null;
  record: MasterRecords[Entity][number] | null;
};

async function readRows(
  db: Db,
  orgId: string,
  source: MasterSource,
  { branchId, from }: Position,
  round: Round,
  most: number,
) {
  const { table } = source;
  const held = and(sql`${table.deletedAt} is null`, source.held?.(branchId));
  const wanted = and(
    eq(table.orgId, orgId),
    round.after
      ? sql`(${table.changeNumber}, ${table.id}) > (${round.after[0]}::bigint, ${round.after[1]}::uuid)`
      : gt(table.changeNumber, from),
    source.known?.(branchId),
    // A first round need not remove what went before it began.
    from === 0 ? sql`(${held} or ${table.changeNumber} > ${round.to})` : undefined,
  );
  const inOrder = sql`from ${table} where ${wanted} order by ${table.changeNumber}, ${table.id}`;
  const fit =
    source.mayBeLarge &&
    (await rowsThatFit(
      db,
      sql`array(select ${table.id} ${inOrder} limit ${most})`,
      (id) => sql`select ${jsonBytes(source.record)} from ${table} where ${table.id} = ${id}`,
    ));
  const limit = fit && fit.isCut ? fit.count : most;
  const mergedIntoId = 'mergedIntoId' in table ? table.mergedIntoId : sql`null`;
  // The page is chosen first, so that whatever the plan, only its rows are turned into JSON.
  const { rows } = await db.execute<Row<SyncEntity>>(sql`
    select ${table.id}, ${table.changeNumber}::float8 as number, ${mergedIntoId} as "mergedIntoId",
      case when ${held} then ${source.record} end as record
    from (select * ${inOrder} limit ${limit}) ${table}
    order by ${table.changeNumber}, ${table.id}`);
  return { rows, isFull: rows.length === limit };
}

/** Every tablet fetches at each change, which mostly touches one kind of record. One query saves asking for the rest. */
const changedSources = prepared<{ changed: boolean[] }, { orgId: string; from: number }>(
  'changed_sources',
  sql`select array[${sql.join(
    MASTER_SOURCES.map(
      ({ table }) => sql`(
        select max(${table.changeNumber}) from ${table} where ${table.orgId} = ${sql.placeholder('orgId')}
      ) > ${sql.placeholder('from')}`,
    ),
    sql`, `,
  )}] as changed`,
);

type Content = MasterRecords & Pick<MasterPage, 'removed'>;

/** Adds rows to `content` until it is full. Returns where the round has got to, or nothing once it is over. */
async function fillPage(
  db: Db,
  orgId: string,
  content: Content,
  position: Position,
  start: Round,
  size: number,
) {
  const [sources] = await changedSources(db, { orgId, from: position.from });
  let room = size;
  for (const [index, source] of MASTER_SOURCES.entries()) {
    if (index < start.source || !sources?.changed[index]) continue;
    const round = index === start.source ? start : { to: start.to, source: index };
    if (room <= 0) return round;
    const limit = Math.ceil(room / source.weight);
    const { rows, isFull } = await readRows(db, orgId, source, position, round, limit);
    const records: unknown[] = content[source.entity];
    for (const { id, mergedIntoId, record } of rows) {
      if (record) records.push(record);
      else content.removed.push({ entity: source.entity, id, mergedIntoId: mergedIntoId ?? undefined });
    }
    const last = isFull && rows.at(-1);
    if (last) return { ...round, after: [last.number, last.id] } satisfies Round;
    room -= rows.length * source.weight;
  }
  return undefined;
}

/** A template that the caller cannot judge is removed, so that an older version does not serve in its place. */
function withholdTemplates(content: Content, format = FIRST_TEMPLATE_FORMAT) {
  const withheld = content.templates.filter((template) => !fitsFormat(template, format));
  return {
    ...content,
    templates: content.templates.filter((template) => !withheld.includes(template)),
    removed: [...content.removed, ...withheld.map(({ id }) => ({ entity: 'templates' as const, id }))],
    unreadable: withheld.map((template) => describeUnreadable('templates', template)),
  };
}

export async function syncMaster(
  db: Db,
  caller: Caller,
  { branchId, since, limit = PAGE_SIZE }: QueryOf<Routes['sync']['master']>,
  format: number | undefined,
): Promise<MasterPage> {
  await requireBranch(db, caller, branchId);
  const { epoch, changeNumber } = await readSyncState(db, caller.orgId);
  const sent = readCursor(positionSchema, since);
  // A number from the future means that the database was put back to an earlier copy.
  const resumes =
    sent?.epoch === epoch &&
    sent.branchId === branchId &&
    sent.format === format &&
    (sent.round?.to ?? sent.from) <= changeNumber;
  const position: Position = resumes ? sent : { epoch, branchId, from: 0 };
  const start = position.round ?? { to: changeNumber, source: 0 };

  const content: Content = {
    vehicles: [],
    carriers: [],
    depots: [],
    drivers: [],
    products: [],
    documentTypes: [],
    templates: [],
    sheets: [],
    ownFields: [],
    removed: [],
  };
  const idle = !position.round && position.from === changeNumber;
  const round = idle ? undefined : await fillPage(db, caller.orgId, content, position, start, limit);
  // Release 0.2.0 refuses a page that removes a kind of record that it does not know.
  if (format === undefined) content.removed = content.removed.filter(({ entity }) => entity !== 'ownFields');
  return {
    ...withholdTemplates(content, format),
    cursor: writeCursor({ epoch, branchId, format, from: round ? position.from : start.to, round }),
    hasMore: round !== undefined || start.to < changeNumber,
    reset: !!since && !resumes,
    serverTime: new Date().toISOString(),
  };
}
