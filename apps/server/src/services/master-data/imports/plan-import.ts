import { randomUUID } from 'node:crypto';
import {
  type AnyFields,
  changedFields,
  type ImportOptions,
  isArchived,
  type MasterKind,
  recordName,
  type Translate,
} from '@loadgate/shared';
import type { RecordWrite } from '../record-writer';
import { forEachPaced } from '../../support/pacing';
import type { Table, TableRow } from '../../spreadsheets/table';
import { checkRow } from './check-row';
import type { Directory } from './directory';
import { importFields } from './fields';
import { headingMatcher } from './headings';
import { Interview, quoted, type RowValues } from './import-field';
import { createMatcher } from './match-rows';
import { differences, isEmpty } from './merge-values';
import { badDefault, checkMapping, readDefaults, type RowFault, rowReader } from './read-rows';
import { carrierFinder, type Pairing, pairVehicles } from './references';
import { isTotal } from './values/words';

export interface PlannedWrite extends RecordWrite<MasterKind> {
  row: number;
}

export interface Rejection {
  row: TableRow;
  faults: RowFault[];
}

/** The fields that can tell which record a row is about. */
const KEY_FIELDS: Record<MasterKind, string[]> = {
  vehicles: ['plate'],
  drivers: ['licenceNo', 'fullName'],
  carriers: ['name'],
  depots: ['name'],
  products: ['name'],
};

/** Works out, without writing anything, what becomes of each row. */
export async function planImport(
  table: Table,
  directory: Directory,
  options: ImportOptions,
  t: Translate,
  onProgress: (fraction: number) => void,
) {
  const { kind, branches } = directory;
  const interview = new Interview(t, options.answers, options.dateOrder);
  if (table.encodingChoices)
    interview.ask('encoding', table.encodingChoices, () => t('imports.question.encoding'));
  const fields = importFields(directory, interview);
  const mapping = headingMatcher(fields).guess(
    table.columns,
    checkMapping(fields, table.columns, options.mapping ?? {}),
  );
  const defaults: RowValues = {
    ...(branches.length === 1 && { branchId: branches[0]?.id }),
    ...readDefaults(fields, options.defaults),
  };
  const keyWithDefault = KEY_FIELDS[kind].find((field) => field in defaults);
  if (keyWithDefault) throw badDefault(keyWithDefault, t('imports.problem.ownValue'));
  const readRow = rowReader(table, fields, mapping, t);
  const match = await createMatcher(directory, interview, defaults);
  const carriers = await carrierFinder(directory, t);
  const defaultCarrier = defaults.carrierName && carriers.find(defaults.carrierName);
  if (typeof defaultCarrier === 'function') throw badDefault('carrierId', defaultCarrier());

  const [keyField = ''] = KEY_FIELDS[kind];
  const hasKeyColumn = KEY_FIELDS[kind].some((field) => field in mapping);
  const accepted: PlannedWrite[] = [];
  const rejections: Rejection[] = [];
  const warnings: (RowFault & { row: number })[] = [];
  const pairings: Pairing[] = [];
  const rowsOfDuplicates = new Map<number, TableRow>();

  function planRow(row: TableRow): RowFault[] {
    if (!hasKeyColumn) return [{ field: keyField, message: () => t('imports.problem.noKeyColumn') }];
    const { values: read, faults } = readRow(row);
    const { record: before, fault, warning, isOneOfSeveral } = match(read, row.number);
    if (isOneOfSeveral) rowsOfDuplicates.set(row.number, row);
    // A carrier or a depot may really be called Total, so for those only the last row is suspect.
    if (
      !before &&
      isTotal(kind === 'vehicles' ? read.plate : row === table.rows.at(-1) ? row.cells[0] : undefined)
    ) {
      return [{ field: '', message: () => t('imports.problem.totals') }];
    }
    if (faults.length > 0) return faults;
    if (fault) return [fault];

    const stored: AnyFields = before ?? {};
    // Object.assign, because spreading a second object costs V8 a new hidden class for every row.
    const values: RowValues = before ? read : Object.assign({}, defaults, read);
    const carrier = values.carrierName && carriers.find(values.carrierName, stored.carrierId);
    if (typeof carrier === 'function') return [{ field: 'carrierId', message: carrier }];
    if (carrier) values.carrierId = carrier;
    const changed = differences(kind, stored, values);
    const { trailerPlate, driverName } = values;
    if (before && isArchived(directory.kind, before) && (read.archived ?? read.active) === undefined) {
      warnings.push({
        row: row.number,
        field: '',
        message: () => t('imports.warning.archived', { name: recordName(directory.kind, before) }),
      });
    }
    if (before && isEmpty(changed) && !trailerPlate && !driverName) return [];

    const checked = checkRow(kind, before ? Object.assign({}, stored, changed) : changed, changed, t);
    if (Array.isArray(checked)) return checked;
    const id = before?.id ?? randomUUID();
    accepted.push({ row: row.number, id, fields: checked, before });
    if (trailerPlate || driverName)
      pairings.push({ row: row.number, id, fields: checked, trailerPlate, driverName });
    if (warning) warnings.push({ ...warning, row: row.number });
    return [];
  }

  await forEachPaced(table.rows, (row, index) => {
    const faults = planRow(row);
    if (faults.length > 0) rejections.push({ row, faults });
    onProgress(index / table.rows.length);
  });
  await pairVehicles(
    directory,
    accepted.filter(({ before }) => !before),
    pairings,
    (row, field, value) =>
      warnings.push({ row, field, message: () => t(`imports.warning.${field}`, { value: quoted(value) }) }),
  );

  const writes: PlannedWrite[] = [];
  const citedCarriers = new Set<string | undefined>();
  await forEachPaced(accepted, (write) => {
    const written: AnyFields = write.fields;
    if (write.before && Object.keys(changedFields(kind, write.before, written)).length === 0) return;
    // Only now is it known whether the row's carrier, trailer and driver are the stored ones.
    const row = rowsOfDuplicates.get(write.row);
    if (row) {
      rejections.push({
        row,
        faults: [{ field: keyField, message: () => t('imports.problem.severalRecords') }],
      });
      return;
    }
    writes.push(write);
    citedCarriers.add(written.carrierId);
  });
  rejections.sort((a, b) => a.row.number - b.row.number);
  const created = writes.filter(({ before }) => !before).length;
  const rejected = rejections.length;

  return {
    directory,
    fields,
    mapping,
    /** The field that needs a column before any row can be read. */
    missingKey: hasKeyColumn ? null : keyField,
    questions: [...interview.questions.values()],
    writes,
    // A carrier that only rejected rows name is not created.
    newCarriers: [...carriers.drafts.values()].filter(({ id }) => citedCarriers.has(id)),
    rejections,
    warnings,
    counts: {
      created,
      updated: writes.length - created,
      unchanged: table.rows.length - writes.length - rejected,
      rejected,
    },
  };
}
export type ImportPlan = Awaited<ReturnType<typeof planImport>>;
