import { setImmediate } from 'node:timers/promises';
import type {
  ImportOptions,
  ImportOutcome,
  ImportProgress,
  MasterKind,
  RecordKind,
  Translate,
} from '@loadgate/shared';
import type { Resources } from '../../../context';
import type { Db } from '../../../database/connection';
import type { Caller } from '../../access/policy';
import { withChange } from '../../support/change-number';
import { type Change, type RecordWrite, writeRecords } from '../record-writer';
import { RequestError } from '../../support/request-error';
import { EncodingNeeded } from '../../spreadsheets/decode-text';
import { readTable } from '../../spreadsheets/read-table';
import type { Table } from '../../spreadsheets/table';
import { askEncoding } from './ask-encoding';
import { describePlan, previewIdOf } from './describe-plan';
import { type Directory, isOutdated, loadDirectory } from './directory';
import { importFields } from './fields';
import { headingMatcher } from './headings';
import { Interview } from './import-field';
import { takeTurn } from './import-turns';
import { type ImportPlan, planImport } from './plan-import';

export interface ImportRequest {
  caller: Caller;
  kind: MasterKind;
  bytes: Buffer;
  options: ImportOptions;
  t: Translate;
}

const ROWS_PER_TURN = 1000;

function planWith(
  directory: Directory,
  table: Table,
  { options, t }: ImportRequest,
  progress: ImportProgress,
) {
  progress.stage = 'checking';
  return planImport(table, directory, options, t, (fraction) => (progress.fraction = fraction));
}

export async function readAndPlan(db: Db, request: ImportRequest, progress: ImportProgress) {
  const { caller, kind, bytes, options, t } = request;
  const directory = await loadDirectory(db, caller, kind);
  const { isHeading } = headingMatcher(importFields(directory, new Interview(t)));
  const mapped = new Set(Object.values(options.mapping ?? {}));
  const table = await readTable(bytes, {
    ...options,
    encoding: options.answers?.encoding,
    isHeading: (text) => mapped.has(text) || isHeading(text),
  });
  return { table, plan: await planWith(directory, table, request, progress) };
}

function requireAsPreviewed(plan: ImportPlan, { previewId }: ImportOptions) {
  if (previewId !== undefined && previewId !== previewIdOf(plan))
    throw new RequestError(409, 'importOutdated');
}

async function save(change: Change, plan: ImportPlan, progress: ImportProgress) {
  const total = plan.newCarriers.length + plan.writes.length;
  Object.assign(progress, { stage: 'saving', fraction: 0 });
  async function saveAll<Kind extends RecordKind>(kind: Kind, writes: RecordWrite<Kind>[]) {
    for (let start = 0; start < writes.length; start += ROWS_PER_TURN) {
      progress.fraction +=
        (await writeRecords(change, kind, writes.slice(start, start + ROWS_PER_TURN), 'import')) / total;
      await setImmediate();
    }
  }
  await saveAll('carriers', plan.newCarriers);
  // In id order, three of the indexes grow at one end rather than all over.
  await saveAll(
    plan.directory.kind,
    plan.writes.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
  );
}

/** Reads and checks with no lock held, then writes every accepted row in one transaction. */
export function runImport(ctx: Resources, request: ImportRequest): Promise<ImportOutcome> {
  const { caller, kind, options, t } = request;
  return takeTurn(ctx, options.progressId, async (progress) => {
    const { table, plan } = await readAndPlan(ctx.db, request, progress);
    if (options.commit) requireAsPreviewed(plan, options);
    if (!options.commit || plan.writes.length === 0) return describePlan(plan, table, t);

    const saved = await withChange(ctx.db, caller.orgId, async (tx, changeNumber) => {
      let current = plan;
      if (await isOutdated(tx, caller.orgId, plan.directory)) {
        current = await planWith(await loadDirectory(tx, caller, kind), table, request, progress);
        requireAsPreviewed(current, options);
      }
      await save({ tx, orgId: caller.orgId, changeNumber, authorId: caller.id }, current, progress);
      return current;
    });
    return describePlan(saved, table, t);
  }).catch((error: unknown) => {
    // A preview asks. A commit fails, so that a script cannot take it for a success.
    if (error instanceof EncodingNeeded && !options.commit) return askEncoding(error, t);
    throw error;
  });
}
