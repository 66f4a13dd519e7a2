import type { ImportOptions, Translate } from '@loadgate/shared';
import { RequestError } from '../../support/request-error';
import { headingKey } from '../../spreadsheets/cell-words';
import { type Cell, cleanText, type Table, type TableRow } from '../../spreadsheets/table';
import { type Fault, type ImportField, quoted, type RowValues } from './import-field';
import { joinCompartments } from './load-columns';
import { cellSaysNothing, isSpreadsheetError } from './values/words';

/** `field` is empty for a fault of the whole row. */
export interface RowFault {
  field: string;
  message: Fault;
}

function fieldNamed(fields: ImportField[], id: string, option: string): ImportField {
  // One of the organisation's own fields also goes by its bare key.
  const field = fields.find((each) => each.id === id) ?? fields.find((each) => each.id === `fields.${id}`);
  if (field) return field;
  const values = { field: quoted(id), fields: fields.map((known) => known.id).join(', ') };
  throw new RequestError(422, 'importUnknownField', { values, field: `${option}.${id}` });
}

/** The user's own mapping, with each column spelled as the file spells it. */
export function checkMapping(fields: ImportField[], columns: string[], mapping: Record<string, string>) {
  const checked = Object.entries(mapping).map(([id, heading]) => {
    const field = fieldNamed(fields, id, 'mapping');
    const column =
      heading === '' || columns.includes(heading)
        ? heading
        : columns.find((each) => headingKey(each) === headingKey(heading));
    if (column !== undefined) return [field.id, column] as const;
    throw new RequestError(422, 'importUnknownColumn', {
      values: { column: quoted(heading) },
      field: `mapping.${id}`,
    });
  });
  return Object.fromEntries(checked);
}

/** Defaults are read as cells are, under their field's own label, so that a number is in the record's unit. */
export function readDefaults(fields: ImportField[], defaults: ImportOptions['defaults'] = {}): RowValues {
  const values: RowValues = {};
  for (const [id, given] of Object.entries(defaults)) {
    const field = fieldNamed(fields, id, 'defaults');
    const cell = typeof given === 'number' ? given : cleanText(String(given ?? ''));
    if (cell === '') continue;
    const read = field.reader({ heading: field.label, cells: () => [cell] })(cell);
    if (typeof read === 'function') throw badDefault(field.id, read());
    Object.assign(values, read);
  }
  return values;
}

export const badDefault = (field: string, reason: string) =>
  new RequestError(422, 'importBadDefault', { values: { reason }, field: `defaults.${field}` });

export function rowReader(
  table: Table,
  fields: ImportField[],
  mapping: Record<string, string>,
  t: Translate,
) {
  const columns = fields.flatMap((field) => {
    const heading = mapping[field.id];
    if (heading === undefined) return [];
    const index = table.columns.indexOf(heading);
    const cells = () => table.rows.map((row) => row.cells[index] ?? '').filter((cell) => cell !== '');
    return [{ field, heading, index, read: field.reader({ heading, cells }) }];
  });
  const hasNumberedColumns = columns.some(({ field }) => field.id.startsWith('compartment:'));
  const isHeadingsAgain = (cells: Cell[]) => columns.every(({ heading, index }) => cells[index] === heading);

  return ({ cells, overflows }: TableRow): { values: RowValues; faults: RowFault[] } => {
    const values: RowValues = {};
    if (overflows) return { values, faults: [{ field: '', message: () => t('imports.problem.overflows') }] };
    if (columns.length > 0 && isHeadingsAgain(cells))
      return { values, faults: [{ field: '', message: () => t('imports.problem.headingsAgain') }] };

    const faults: RowFault[] = [];
    for (const { field, index, read } of columns) {
      const cell = cells[index] ?? '';
      if (cell === '' || (!field.readsPlaceholders && cellSaysNothing(cell))) continue;
      const value = isSpreadsheetError(cell)
        ? () => t('imports.problem.spreadsheetError', { value: quoted(cell) })
        : read(cell);
      if (typeof value === 'function') faults.push({ field: field.id, message: value });
      else Object.assign(values, value);
    }
    if (hasNumberedColumns && faults.length === 0) faults.push(...joinCompartments(values, t));
    if (values.firstName && values.fullName) values.fullName = `${values.firstName} ${values.fullName}`;
    return { values, faults };
  };
}
