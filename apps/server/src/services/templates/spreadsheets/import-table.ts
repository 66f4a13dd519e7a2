import {
  checkTemplate,
  fieldErrorMap,
  type ImportProblem,
  LIMITS,
  pointSchema,
  pointsById,
  type Reader,
  rulesOf,
  type Section,
  sectionSchema,
  type TemplateTablePreview,
} from '@loadgate/shared';
import { createPacer } from '../../support/pacing';
import { EncodingNeeded } from '../../spreadsheets/decode-text';
import { readTable } from '../../spreadsheets/read-table';
import type { TableRow } from '../../spreadsheets/table';
import { readForm } from '../xlsform/form-sheets';
import { previewForm } from '../xlsform/import-form';
import { type Column, columnOf, type Field } from './columns';
import { readBoldRows } from '../../spreadsheets/bold-rows';
import { type Notice, wordNotices } from './notices';
import { readPrintedRows } from './printed-rows';
import { readPassTime } from './pass-time';
import { CellError } from './row-cells';
import { type FileCell, RowReader, textsOf } from './row-reader';

type FileColumn = Column & { heading: string; index: number };

function problemsOf(
  { section, edited }: ReturnType<RowReader['read']>,
  { t }: Reader,
): [field: string, message: string][] {
  const error = fieldErrorMap(t);
  const alone = {
    ...section,
    condition: undefined,
    points: edited ? [{ ...edited, condition: undefined }] : [],
  };
  // Of the publishing checks, these are the ones that a row alone can break.
  const atFault: Record<string, Field> = {
    emptyLabel: 'label',
    ...(edited && rulesOf(edited).columnAtFault),
  };
  const sectionIssues = sectionSchema.safeParse({ ...alone, points: [] }, { error }).error?.issues ?? [];
  const pointIssues = (edited && pointSchema.safeParse(edited, { error }).error?.issues) ?? [];
  return [
    ...sectionIssues.map(({ path: [field], message }): [string, string] => [
      field === 'id' ? 'sectionId' : String(field),
      message,
    ]),
    ...pointIssues.map(({ path, message }): [string, string] => [
      atFault[path.join('.')] ?? String(path[0]),
      message,
    ]),
    ...checkTemplate([alone]).flatMap(({ kind }): [string, string][] => {
      const field = atFault[kind];
      return field ? [[field, t(`templates.problem.${kind}`)]] : [];
    }),
  ];
}

interface TableOptions {
  removeUnlisted: boolean;
  defaultLanguage: string;
  encoding?: string;
  /** Takes each row for a point, even one that looks like a heading. */
  everyRow?: boolean;
  /** Whether the template sets the time of a pass. */
  hasPassTime?: boolean;
}

/** What the sections would be with the table laid over them, or the faults of its rows. It writes nothing. */
export async function previewTemplateTable(
  sections: readonly Section[],
  bytes: Buffer,
  { removeUnlisted, defaultLanguage, encoding, everyRow, hasPassTime }: TableOptions,
  reader: Reader,
): Promise<TemplateTablePreview> {
  const { t } = reader;
  const table = await readTable(bytes, {
    encoding,
    isHeading: (text) => columnOf(text, defaultLanguage) !== undefined,
  }).catch((error: unknown) => {
    if (error instanceof EncodingNeeded) return error;
    throw error;
  });
  if (table instanceof EncodingNeeded) {
    const message = t('errors.encodingNeeded', { replace: table.options.values });
    return {
      sections: null,
      ignoredColumns: [],
      spellings: table.choices,
      problems: [{ row: 0, field: '', message }],
    };
  }
  const form = await readForm(bytes, table, defaultLanguage);
  if (form)
    return {
      ...(await previewForm(sections, form, removeUnlisted, reader)),
      spellings: table.encodingChoices,
    };

  const columns = table.columns.flatMap((heading, index): FileColumn | [] => {
    const column = columnOf(heading, defaultLanguage);
    return column ? { ...column, heading, index } : [];
  });
  const refuse = (message: string, field = '', row = table.headerRow) => ({
    sections: null,
    ignoredColumns: [],
    spellings: table.encodingChoices,
    problems: [{ row, field, message }],
  });
  const repeated = columns.find(
    ({ field, language }, at) =>
      columns.findIndex((other) => other.field === field && other.language === language) < at,
  );
  if (repeated) return refuse(t('templates.table.repeatedColumn'), repeated.heading);
  if (!columns.some(({ field }) => field === 'label' || field === 'id'))
    return refuse(t('templates.table.noLabelColumn'));
  const tooMany = t('field.custom.tooManyPoints', { maximum: LIMITS.templatePoints });
  if (table.rows.length > 2 * LIMITS.templatePoints) return refuse(tooMany);

  const cellsOf = ({ cells }: TableRow): FileCell[] =>
    columns.map((column) => ({
      ...column,
      value: cells[column.index] ?? '',
      text: String(cells[column.index] ?? ''),
    }));
  const filled = table.rows
    .map((row) => ({ ...row, known: cellsOf(row) }))
    // Printed lists draw rules, and repeat their headings on each page.
    .filter(
      ({ known }) =>
        known.some(({ text }) => /[\p{L}\p{N}]/u.test(text)) &&
        known.some(({ text, heading }) => text !== heading),
    );
  // A template is saved in one request, so it can never hold more.
  const characters = filled.flatMap(({ known }) => known).reduce((sum, { text }) => sum + text.length, 0);
  if (characters > LIMITS.jsonBytes)
    return refuse(t('errors.bodyTooLarge', { megabytes: LIMITS.jsonBytes / 2 ** 20 }));
  const labelAt = columns.find(({ field }) => field === 'label')?.index ?? 0;
  const printed = columns.some(({ field }) => field === 'title' || field === 'id' || field === 'sectionId')
    ? undefined
    : readPrintedRows(filled, await readBoldRows(bytes, table.sheet, labelAt));
  const { rows, notices } = printed && !everyRow ? printed : { rows: filled, notices: [] as Notice[] };
  if (rows.length === 0) return refuse(t('templates.table.noRows'));
  const rowReader = new RowReader(
    sections,
    new Set(rows.flatMap(({ known }) => textsOf(known, 'id'))),
    reader,
  );

  let validMinutes: number | undefined;
  function readRow({ number: row, known, overflows }: (typeof rows)[number]): ImportProblem[] {
    if (overflows) return [{ row, field: '', message: t('templates.table.overflow') }];
    try {
      validMinutes = readPassTime(known, validMinutes);
      const cells = known.filter(({ field }) => field !== 'validMinutes');
      return problemsOf(rowReader.read(cells, row), reader).map(([field, message]) => ({
        row,
        field: columns.find((column) => column.field === field)?.heading ?? '',
        message,
      }));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const replace = { value: error.cell.text.slice(0, 80), ...error.values };
      return [{ row, field: error.cell.heading, message: t(`templates.cell.${error.reason}`, { replace }) }];
    }
  }
  const problems: ImportProblem[] = [];
  const pace = createPacer();
  for (const row of rows) {
    problems.push(...readRow(row));
    await pace();
  }

  const passTime = columns.find(({ field }) => field === 'validMinutes');
  if (passTime && hasPassTime && !validMinutes)
    notices.push({ kind: 'blankIgnored', row: 0, heading: passTime.heading });

  const result = rowReader.draft.result(removeUnlisted);
  if (Math.max(pointsById(result).size, result.length) > LIMITS.templatePoints) return refuse(tooMany);
  const unknown = table.columns.filter(
    (_, index) =>
      !columns.some((column) => column.index === index) &&
      table.rows.some(({ cells }) => (cells[index] ?? '') !== ''),
  );
  return {
    sections: problems.length > 0 ? null : result,
    validMinutes,
    problems,
    notices: wordNotices([...notices, ...rowReader.notices], t),
    looksPrinted: !!printed?.notices.length,
    ignoredColumns: [...unknown, ...rowReader.ignored],
    spellings: table.encodingChoices,
  };
}
