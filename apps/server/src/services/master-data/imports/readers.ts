import { type DateOrder, formatDay, formatNumber, type ImportChoice, type Language } from '@loadgate/shared';
import { headingKey } from '../../spreadsheets/cell-words';
import type { Cell } from '../../spreadsheets/table';
import { unitOfHeading } from './headings';
import { type Column, type Fault, type Interview, oneLine, quoted } from './import-field';
import { readDate } from './values/dates';
import { type DecimalMark, readDegrees, readNumber, rounded, splitUnit } from './values/numbers';
import { type Measure, type Unit, UNIT_FACTORS } from './values/units';

export type ValueReader<Value> = (column: Column) => (cell: Cell) => Value | Fault;

// No truck holds under 100 litres or weighs under 100 kg: such a column is in a larger unit.
const SMALLEST_LIKELY_AMOUNT = 100;

/** A column repeats its values, so each is read once. */
function remembering<Value>(read: (cell: Cell) => Value) {
  const values = new Map<Cell, Value>();
  return (cell: Cell): Value => {
    const value = values.get(cell) ?? read(cell);
    values.set(cell, value);
    return value;
  };
}

function once<Value>(work: () => Value) {
  let done: { value: Value } | undefined;
  return () => (done ??= { value: work() }).value;
}

/** The convention that a column's unambiguous cells show, if they all show the same one. */
function conventionOf<Convention extends string>(
  column: Column,
  read: (cell: Cell) => Record<Convention, unknown>,
  conventions: Convention[],
): Convention | undefined {
  const readings = [...new Set(column.cells())].map(read);
  const shown = conventions.filter((convention) =>
    readings.some((reading) =>
      conventions.every((other) => (reading[other] !== null) === (other === convention)),
    ),
  );
  return shown.length === 1 ? shown[0] : undefined;
}

/** The ways of reading a cell, each of which asks rather than guesses. */
export function createReaders(interview: Interview, language: Language) {
  const { t } = interview;

  const text: ValueReader<string> = () => (cell) =>
    // A spreadsheet has taken a long code for a number, and its last digits are gone.
    (typeof cell === 'number' ? Math.abs(cell) >= 1e15 : /^\d([.,]\d+)?E\+\d\d$/.test(cell))
      ? () => t('imports.problem.lostDigits', { value: quoted(cell) })
      : oneLine(cell);

  const date: ValueReader<string> = (column) => {
    const readings = remembering(readDate);
    const shownOrder = once(() => conventionOf<DateOrder>(column, readings, ['dmy', 'mdy']));
    return remembering((cell) => {
      const { dmy, mdy } = readings(cell);
      const value = quoted(cell);
      const givenOrder = interview.dateOrder;
      if (dmy === null || mdy === null || dmy === mdy) {
        const day = dmy ?? mdy;
        if (day === null) return () => t('imports.problem.notADate', { value });
        const contradicts = givenOrder === (dmy === null ? 'dmy' : mdy === null ? 'mdy' : 'neither');
        return contradicts ? () => t('imports.problem.otherDateOrder', { value }) : day;
      }
      const choices = (['dmy', 'mdy'] as const).map((order) => ({
        value: order,
        label: t(`imports.question.${order}`, { day: formatDay({ dmy, mdy }[order], language) }),
      }));
      const order =
        givenOrder ??
        shownOrder() ??
        interview.ask('dateOrder', choices, () =>
          t('imports.question.dateOrder', { value, column: column.heading }),
        );
      return order ? { dmy, mdy }[order] : () => t('imports.problem.dateOrder', { value });
    });
  };

  const number =
    (field: string): ValueReader<number> =>
    (column) => {
      const readings = (cell: Cell) => readNumber(splitUnit(cell).amount);
      const shownMark = once(() => conventionOf<DecimalMark>(column, readings, ['point', 'comma']));
      return (cell) => {
        const { point, comma } = readNumber(cell);
        if (point === null || comma === null || point === comma) {
          return point ?? comma ?? (() => t('imports.problem.notANumber', { value: quoted(cell) }));
        }
        const [small, large] = point < comma ? (['point', 'comma'] as const) : (['comma', 'point'] as const);
        const choices = [
          {
            value: large,
            label: t('imports.question.thousands', { number: String(Math.max(point, comma)) }),
          },
          {
            value: small,
            label: t('imports.question.decimals', { number: formatNumber(Math.min(point, comma), language) }),
          },
        ];
        const mark =
          shownMark() ??
          interview.ask(`decimalMark:${field}`, choices, () =>
            t('imports.question.decimalMark', { value: cell, column: column.heading }),
          );
        return mark ? { point, comma }[mark] : () => t('imports.problem.decimalMark', { value: cell });
      };
    };

  const quantity =
    (field: string, measure: Measure, stored = measure.units[0]): ValueReader<number> =>
    (column) => {
      const readAmount = number(field)(column);
      const choices = measure.units.map((unit) => ({ value: unit, label: t(`imports.unit.${unit}`) }));
      const isSmall = (cell: Cell) =>
        Object.values(readNumber(cell)).every((amount) => (amount ?? 0) < SMALLEST_LIKELY_AMOUNT);
      const columnUnit = once(
        () =>
          unitOfHeading(column.heading, measure) ??
          ((stored === 'litre' || stored === 'kilogram') && column.cells().every(isSmall)
            ? 'unclear'
            : stored),
      );
      return remembering((cell) => {
        const { amount: written, unit: word } = splitUnit(cell);
        const named = word ? measure.unitNamed(word) : columnUnit();
        if (!named) return () => t('imports.problem.unknownUnit', { value: quoted(cell) });
        const amount = readAmount(written);
        if (typeof amount === 'function' || amount === 0) return amount;
        const unit: Unit | undefined =
          named === 'unclear'
            ? interview.ask(`unit:${field}`, choices, () =>
                t('imports.question.unit', { value: quoted(cell), column: column.heading }),
              )
            : named;
        if (!unit) return () => t('imports.problem.unit', { value: quoted(cell) });
        return unit === stored ? amount : rounded((amount * UNIT_FACTORS[unit]) / UNIT_FACTORS[stored]);
      });
    };

  const degrees =
    (axis: 'lat' | 'lng'): ValueReader<number> =>
    () =>
    (cell) => {
      const limit = axis === 'lat' ? 90 : 180;
      const value = readDegrees(cell, axis);
      return value !== null && Math.abs(value) <= limit
        ? value
        : () => t('imports.problem.notDegrees', { value: quoted(cell), limit });
    };

  /** A word that is not known is asked about once, and the answer is read in its place. */
  const word =
    <Value>(
      field: string,
      choices: ImportChoice[],
      read: (cell: Cell) => Value | undefined,
    ): ValueReader<Value> =>
    (column) =>
      remembering((cell) => {
        const known = read(cell);
        if (known !== undefined) return known;
        const value = quoted(cell);
        const answer = interview.ask(`word:${field}:${headingKey(value)}`, choices, () =>
          t('imports.question.word', { value, column: column.heading }),
        );
        return (
          (answer === undefined ? undefined : read(answer)) ??
          (() =>
            t('imports.problem.unknownWord', {
              value,
              choices: choices
                .slice(0, 24)
                .map(({ label }) => label)
                .join(', '),
            }))
        );
      });

  return { text, date, number, quantity, degrees, word };
}
