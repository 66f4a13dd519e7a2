import { type MasterKind, recordName, sortKey, type TableFormat, type Translate } from '@loadgate/shared';
import type { Resources } from '../../../context';
import type { Caller } from '../../access/policy';
import { forEachPaced } from '../../support/pacing';
import { type OutputRow, type OutputTable, writeTable } from '../../spreadsheets/write-table';
import { type Directory, loadDirectory } from './directory';
import { importFields } from './fields';
import { Interview } from './import-field';
import { takeTurn } from './import-turns';
import type { StoredRecord } from './match-rows';
import { type ImportRequest, readAndPlan } from './run-import';

interface ExportRequest {
  caller: Caller;
  kind: MasterKind;
  format: TableFormat;
  t: Translate;
}

async function asFile(format: TableFormat, table: OutputTable) {
  const { bytes, mimeType } = await writeTable(format, table);
  return { content: bytes, mimeType, fileName: `${table.title}.${format}` };
}

async function writeDirectory(directory: Directory, { kind, format, t }: ExportRequest) {
  const fields = importFields(directory, new Interview(t)).filter((field) => field.write);
  const rows: { sortKey: string; cells: OutputRow }[] = [];
  await forEachPaced<StoredRecord>(directory[kind].values(), (record) =>
    rows.push({
      sortKey: sortKey(recordName(kind, record)),
      cells: fields.map((field) => field.write?.(record) ?? null),
    }),
  );
  return asFile(format, {
    title: t(`records.kind.${kind}.title`),
    columns: fields.map(({ label, type }) => ({ heading: label, type })),
    rows: rows
      .sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey)))
      .map(({ cells }) => cells),
  });
}

/** Every record of a kind, archived ones included. */
export const exportRecords = (ctx: Resources, request: ExportRequest) =>
  takeTurn(ctx, undefined, async () =>
    writeDirectory(await loadDirectory(ctx.db, request.caller, request.kind), request),
  );

export const blankTemplate = async (ctx: Resources, request: ExportRequest) =>
  writeDirectory(await loadDirectory(ctx.db, request.caller, request.kind, ['documentTypes']), request);

/** The rejected rows as they came, in the same format, each after its number and reasons: ready to fix and send again. */
export function rejectedRows(ctx: Resources, request: ImportRequest) {
  const { options, t } = request;
  return takeTurn(ctx, options.progressId, async (progress) => {
    const { table, plan } = await readAndPlan(ctx.db, request, progress);
    const labels = new Map(plan.fields.map(({ id, label }) => [id, label]));
    const rows: OutputRow[] = [];
    await forEachPaced(plan.rejections, ({ row, faults }) => {
      const reasons = faults.map(({ field, message }) =>
        field ? t('imports.rejected.reason', { field: labels.get(field), reason: message() }) : message(),
      );
      rows.push([row.number, reasons.join(' · '), ...row.cells]);
    });
    // Only the file's own headings, so that a row with too many values is still refused until it is fixed.
    const headings = [
      t('imports.rejected.row'),
      t('imports.rejected.problem'),
      ...table.columns.slice(0, table.headerLength),
    ];
    return asFile(table.format, {
      title: t('imports.rejected.title'),
      columns: headings.map((heading) => ({ heading })),
      rows,
    });
  });
}
