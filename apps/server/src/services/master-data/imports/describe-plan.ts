import { createHash } from 'node:crypto';
import {
  type AnyFields,
  formatDay,
  formatNumber,
  type ImportChange,
  type ImportOutcome,
  type ImportProblem,
  recordName,
  type Translate,
} from '@loadgate/shared';
import type { Table } from '../../spreadsheets/table';
import { type ImportField, quoted } from './import-field';
import { offeredFields } from './load-columns';
import type { ImportPlan, PlannedWrite } from './plan-import';

const MOST_PROBLEMS = 5000;
const MOST_WARNINGS = 500;
const MOST_CHANGES_OF_A_KIND = 200;
const MOST_CARRIER_NAMES = 200;
const SAMPLE_ROWS = 200;

/** Changes whenever the same file would write other rows, or write over other versions of the records. */
export function previewIdOf({ writes, newCarriers, counts }: ImportPlan): string {
  const effects = writes.map(({ row, before }) => (before ? `${row}:${before.id}:${before.revision}` : row));
  return createHash('sha256')
    .update(JSON.stringify([counts, newCarriers.length, effects]))
    .digest('base64url');
}

function describeChanges({ writes, fields, directory, newCarriers }: ImportPlan): ImportChange[] {
  const [language] = directory.languages;
  const creations = writes.filter(({ before }) => !before);
  const newNames = new Map([
    ...creations.map(({ id, fields: record }) => [id, recordName(directory.kind, record)] as const),
    ...newCarriers.map(({ id, fields: carrier }) => [id, carrier.name] as const),
  ]);

  function shown(field: ImportField, record: AnyFields): string {
    const cited =
      field.id === 'carrierId' || field.id === 'usualTrailerId'
        ? newNames.get(record[field.id] ?? '')
        : undefined;
    const cell = cited ?? field.write?.(record) ?? '';
    if (typeof cell === 'number') return formatNumber(cell, language, 6);
    return field.type === 'date' && cell ? formatDay(cell, language) : cell;
  }

  const describe = ({ row, fields: record, before }: PlannedWrite): ImportChange => ({
    row,
    name: recordName(directory.kind, record),
    outcome: before ? 'updated' : 'created',
    // The first field is the name itself, and a new record is in use unless it says otherwise.
    values: fields
      .map((field) => ({
        field: field.id,
        from: shown(field, before ?? { active: true }),
        to: shown(field, record),
      }))
      .filter(({ from, to }, index) => from !== to && (before || index > 0))
      .map((value) => (before ? value : { ...value, from: '' })),
  });
  return [writes.filter(({ before }) => before), creations].flatMap((share) =>
    share.slice(0, MOST_CHANGES_OF_A_KIND).map(describe),
  );
}

function describeProblems(
  { rejections, missingKey, fields }: ImportPlan,
  table: Table,
  t: Translate,
): ImportProblem[] {
  const unmapped = fields.find(({ id }) => id === missingKey);
  if (unmapped)
    return [
      {
        row: table.headerRow,
        field: unmapped.id,
        message: t('imports.problem.whichColumn', { field: unmapped.label }),
      },
    ];
  if (table.rows.length === 0)
    return [{ row: table.headerRow, field: '', message: t('imports.problem.noRows') }];
  return rejections
    .slice(0, MOST_PROBLEMS)
    .flatMap(({ row, faults }) =>
      faults.map(({ field, message }) => ({ row: row.number, field, message: message() })),
    );
}

export function describePlan(plan: ImportPlan, table: Table, t: Translate): ImportOutcome {
  const { columns, headerRow, sheet, sheets } = table;
  const { mapping, counts, questions, newCarriers } = plan;
  const firstRows = table.rows.slice(0, SAMPLE_ROWS);
  return {
    columns,
    mapping,
    counts,
    problems: describeProblems(plan, table, t),
    warnings: plan.warnings
      .slice(0, MOST_WARNINGS)
      .map(({ row, field, message }) => ({ row, field, message: message() }))
      .sort((a, b) => a.row - b.row),
    questions,
    changes: describeChanges(plan),
    newCarriers: {
      count: newCarriers.length,
      names: newCarriers.slice(0, MOST_CARRIER_NAMES).map(({ fields }) => fields.name),
    },
    fields: offeredFields(plan.fields, mapping).map(({ id, label, required = false, choices }) => ({
      id,
      label,
      required,
      choices,
    })),
    samples: columns.map((_, index) =>
      [...new Set(firstRows.map(({ cells }) => cells[index] ?? ''))]
        .filter((cell) => cell !== '')
        .slice(0, 3)
        .map(quoted),
    ),
    headerRow,
    sheet,
    sheets,
    previewId: previewIdOf(plan),
  };
}
