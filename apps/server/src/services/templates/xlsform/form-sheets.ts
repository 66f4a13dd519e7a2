import { type LocalizedText, TEMPLATE_TEXT_LENGTH } from '@loadgate/shared';
import { headingKey } from '../../spreadsheets/cell-words';
import { readTable } from '../../spreadsheets/read-table';
import type { Table, TableRow } from '../../spreadsheets/table';
import { TableError } from '../../spreadsheets/table-error';
import type { Notice, NoticeKind } from '../spreadsheets/notices';
import { languageTag } from './language-tags';

// prettier-ignore
const COLUMNS = [
  'type', 'name', 'label', 'hint', 'relevant', 'required', 'constraint', 'calculation', 'appearance', 'parameters',
  'repeatcount', 'trigger', 'disabled', 'listname', 'formtitle', 'defaultlanguage',
] as const;
type ColumnName = (typeof COLUMNS)[number];

// prettier-ignore
const OLDER_NAMES = new Map<string, ColumnName>([
  ['caption', 'label'], ['value', 'name'], ['relevance', 'relevant'], ['bindrelevant', 'relevant'],
  ['bindrequired', 'required'], ['bindconstraint', 'constraint'], ['calculate', 'calculation'],
  ['bindcalculate', 'calculation'], ['count', 'repeatcount'], ['jrcount', 'repeatcount'],
]);

function columnNamed(heading: string): ColumnName | undefined {
  const key = headingKey(heading).toLowerCase();
  return COLUMNS.find((name) => name === key) ?? OLDER_NAMES.get(key);
}

interface FormColumn {
  name: ColumnName;
  heading: string;
  index: number;
  /** Of a label or hint. Empty where the heading names none. */
  language: string;
}

/** Those that are understood. Of two that hold the same thing, the first. */
function columnsOf({ columns }: Table): FormColumn[] {
  const found = new Map<string, FormColumn>();
  columns.forEach((heading, index) => {
    const [, start, spoken] = /^(label|caption|hint)\s*::?(.+)$/i.exec(heading) ?? [];
    const name = columnNamed(start ?? heading);
    const language = spoken ? languageTag(spoken) : '';
    if (name && language !== undefined && !found.has(name + language))
      found.set(name + language, { name, heading, index, language });
  });
  return [...found.values()];
}

/** A form's texts may hold Markdown and HTML, which would show here as they are written. */
const withoutMarkup = (text: string) =>
  text
    .replace(/<br\s*\/?>/gi, '\n')
    .replace(/<\/?(span|font|div|center|p|a|b|i|u|em|strong|h\d|img|ul|ol|li)(\s[^<>]*)?>/gi, '')
    .replace(/^#{1,6} |\*\*/gm, '')
    .replaceAll('&nbsp;', ' ')
    .trim();

export class FormRow {
  constructor(
    private readonly row: TableRow,
    private readonly sheet: FormSheet,
  ) {}

  get number() {
    return this.row.number;
  }

  private column(name: ColumnName) {
    return this.sheet.columns.find((column) => column.name === name);
  }

  cell(name: ColumnName): string {
    return String(this.row.cells[this.column(name)?.index ?? -1] ?? '');
  }

  note(kind: NoticeKind, column: ColumnName, value = this.cell(column)) {
    const heading = this.sheet.prefix + (this.column(column)?.heading ?? column);
    this.sheet.notices.push({ kind, row: this.number, heading, value });
  }

  /** Undefined where no language has any. */
  text(name: 'label' | 'hint'): LocalizedText | undefined {
    const text: LocalizedText = {};
    const changes = new Set<NoticeKind>();
    for (const { name: held, index, language } of this.sheet.columns) {
      const written = held === name ? withoutMarkup(String(this.row.cells[index] ?? '')) : '';
      if (written === '') continue;
      const wording = written.replace(/\$\{[^{}]*\}/g, '…');
      if (wording !== written) changes.add('answerInText');
      if (wording.length > TEMPLATE_TEXT_LENGTH) changes.add('textCut');
      const cut = wording.slice(0, TEMPLATE_TEXT_LENGTH).replace(/\p{Surrogate}$/u, '');
      if (language) text[language] = cut;
      else text[this.sheet.language] ??= cut;
    }
    for (const kind of changes) this.note(kind, name, '');
    return Object.keys(text).length > 0 ? text : undefined;
  }

  get isWorded(): boolean {
    return this.sheet.columns.some(
      ({ name, index }) => (name === 'label' || name === 'hint') && (this.row.cells[index] ?? '') !== '',
    );
  }

  /** For a row that must be called something. */
  get nameAsText(): LocalizedText {
    return { [this.sheet.language]: (this.cell('name') || this.cell('type')).slice(0, TEMPLATE_TEXT_LENGTH) };
  }
}

class FormSheet {
  readonly columns: FormColumn[];
  readonly rows: FormRow[];
  /** The headings of filled columns that are not read. */
  readonly unread: string[];

  constructor(
    table: Table,
    readonly prefix: string,
    readonly language: string,
    readonly notices: Notice[],
  ) {
    this.columns = columnsOf(table);
    this.rows = table.rows.map((row) => new FormRow(row, this));
    this.unread = table.columns
      .filter(
        (_, index) =>
          !this.columns.some((column) => column.index === index) &&
          table.rows.some(({ cells }) => (cells[index] ?? '') !== ''),
      )
      .map((heading) => prefix + heading);
  }
}

export interface Form {
  title: LocalizedText;
  /** Conditions, formulas and a later import all go by the questions' names. */
  hasNames: boolean;
  survey: FormRow[];
  choices: FormRow[];
  ignoredColumns: string[];
  /** What the rows have noted so far. */
  notices: Notice[];
}

const TYPE_OF_NO_TABLE = /^(begin[ _]|select[ _](one|multiple) |integer$|decimal$)/i;

/** A workbook with a "survey" sheet is a form, and so is that sheet saved alone. `first` is the table already read. */
export async function readForm(bytes: Buffer, first: Table, ownLanguage: string): Promise<Form | undefined> {
  async function sheetNamed(name: string) {
    const sheet = first.sheets.find((each) => each.trim().toLowerCase() === name);
    if (sheet === undefined) return undefined;
    const isHeading = (text: string) => columnNamed(text) !== undefined;
    return readTable(bytes, { sheet, isHeading }).catch((error: unknown) => {
      if (error instanceof TableError && error.code === 'tableEmpty') return undefined;
      throw error;
    });
  }
  const named = await sheetNamed('survey');
  const table = named ?? first;
  const [type, name] = ['type', 'name'].map((wanted) =>
    columnsOf(table).find((each) => each.name === wanted),
  );
  if (!type) return undefined;
  if (!(named && name) && !table.rows.some(({ cells }) => TYPE_OF_NO_TABLE.test(String(cells[type.index]))))
    return undefined;

  const notices: Notice[] = [];
  const [settingsTable, choicesTable] = [await sheetNamed('settings'), await sheetNamed('choices')];
  const settings = settingsTable && new FormSheet(settingsTable, '', ownLanguage, notices).rows[0];
  const language = languageTag(settings?.cell('defaultlanguage') ?? '') ?? ownLanguage;
  const survey = new FormSheet(table, '', language, notices);
  const choices = choicesTable && new FormSheet(choicesTable, `${choicesTable.sheet} › `, language, notices);
  const title = settings?.cell('formtitle').slice(0, TEMPLATE_TEXT_LENGTH);
  return {
    title: title ? { [language]: title } : {},
    hasNames: name !== undefined,
    survey: survey.rows,
    choices: choices?.rows ?? [],
    ignoredColumns: [...survey.unread, ...(choices?.unread ?? [])],
    notices,
  };
}
