import type { AnyFields, DateOrder, ImportChoice, ImportQuestion, Translate } from '@loadgate/shared';
import type { Cell } from '../../spreadsheets/table';

/** Why a cell or row is refused. It is worded only if it is shown, since a file may hold a great many. */
export type Fault = () => string;

/** What a row says. Names stand for the records that they cite until the row is matched. */
export interface RowValues extends AnyFields {
  name?: string;
  firstName?: string;
  carrierName?: string;
  trailerPlate?: string;
  driverName?: string;
  /** One compartment's litres, by its number. */
  [compartment: `compartment:${number}`]: unknown;
  /** A document's last day, under its field's id. */
  [document: `document:${string}`]: unknown;
  /** A value of one of the organisation's own fields. */
  [own: `fields.${string}`]: unknown;
}

export interface Column {
  heading: string;
  /** Its filled cells, for what only the whole column can tell. */
  cells: () => Cell[];
}

export type CellReader = (cell: Cell) => RowValues | Fault;

/** One column that can be imported and, if it has `write`, exported. */
export interface ImportField {
  id: string;
  label: string;
  headings: string[];
  required?: boolean;
  type?: 'number' | 'date';
  choices?: ImportChoice[];
  /** Whether "none" is a value here, rather than another way to leave the cell blank. */
  readsPlaceholders?: boolean;
  reader(column: Column): CellReader;
  write?(record: AnyFields): Cell | null | undefined;
}

const MOST_QUESTIONS = 30;

/** Collects what only the user can settle, and hands out the answers that they have given. */
export class Interview {
  readonly questions = new Map<string, ImportQuestion>();

  constructor(
    readonly t: Translate,
    private readonly answers: Record<string, string> = {},
    /** Holds for every date, whereas an answer holds only for columns that do not show their own order. */
    readonly dateOrder?: DateOrder,
  ) {}

  ask<Value extends string>(
    id: string,
    choices: readonly { value: Value; label: string }[],
    text: () => string,
  ): Value | undefined {
    const answer = choices.find(({ value }) => value === this.answers[id])?.value;
    if (!this.questions.has(id) && this.questions.size < MOST_QUESTIONS) {
      this.questions.set(id, { id, text: text(), choices: [...choices], answer: answer ?? null });
    }
    return answer;
  }
}

export const oneLine = (cell: Cell) => String(cell).replace(/\s+/g, ' ');

/** A value as a message quotes it. */
export function quoted(cell: Cell): string {
  const text = oneLine(cell);
  return text.length > 60 ? `${[...text.slice(0, 61)].slice(0, -1).join('')}…` : text;
}
