import {
  capacitiesText,
  formatNumber,
  inEveryLanguage,
  LIMITS,
  splitCapacities,
  type Language,
} from '@loadgate/shared';
import type { Cell } from '../../spreadsheets/table';
import { quoted, type Fault, type ImportField, type Interview, type RowValues } from './import-field';
import { createReaders } from './readers';
import { rounded, splitUnit } from './values/numbers';
import { VOLUME } from './values/units';

const FIELD = 'compartmentLitres';
const PREFIX = 'compartment:';
const NUMBERS = Array.from({ length: LIMITS.sectionRepeats / 2 }, (_, index) => index + 1);

/** A unit after the last amount holds for the others too: "5/7/9 m³". */
function amountsIn(cell: Cell): Cell[] {
  if (typeof cell === 'number') return [cell];
  const parts = splitCapacities(cell);
  const { unit } = splitUnit(parts.at(-1) ?? '');
  return parts.map((part) => (unit && !splitUnit(part).unit ? `${part} ${unit}` : part));
}

/** Unused places at the end of a list are often written as 0. */
const withoutTrailingZeros = (litres: number[]) => litres.slice(0, litres.findLastIndex(Boolean) + 1);

/** All of a vehicle's capacities in one cell. */
export function capacitiesRules(
  interview: Interview,
  language: Language,
): Pick<ImportField, 'reader' | 'write'> {
  const readQuantity = createReaders(interview, language).quantity(FIELD, VOLUME);
  return {
    reader({ heading, cells }) {
      const read = readQuantity({ heading, cells: () => cells().flatMap(amountsIn) });
      return (cell) => {
        const amounts = amountsIn(cell);
        if (!amounts.every((amount) => /^\d/.test(String(amount))))
          return () => interview.t('imports.problem.notCapacities', { value: quoted(cell) });
        const readings = amounts.map(read);
        const litres = withoutTrailingZeros(readings.filter((reading) => typeof reading === 'number'));
        return (
          readings.find((reading) => typeof reading === 'function') ??
          (litres.length > 0 ? { [FIELD]: litres } : {})
        );
      };
    },
    write: ({ compartmentLitres }) => compartmentLitres && capacitiesText(compartmentLitres),
  };
}

const HEADINGS =
  'compartment #, compartment # capacity, compartment no #, comp #, comp # capacity, cpt #, C#, pot #, tank #, capacity #, ' +
  'compartiment #, capacité compartiment #, cuve #, Kammer #';

/** A column for each compartment. They are read, and never exported. */
export function compartmentColumns(interview: Interview, language: Language): ImportField[] {
  const readQuantity = createReaders(interview, language).quantity(FIELD, VOLUME);
  return NUMBERS.map((number) => {
    const id = `${PREFIX}${number}` as const;
    const labels = inEveryLanguage((t) => t('imports.field.compartment', { number }));
    return {
      id,
      label: interview.t('imports.field.compartment', { number }),
      headings: [id, ...Object.values(labels), ...HEADINGS.replaceAll('#', String(number)).split(',')],
      reader(column) {
        const read = readQuantity(column);
        return (cell) => {
          const litres = read(cell);
          return typeof litres === 'function' ? litres : { [id]: litres };
        };
      },
    };
  });
}

/** Of the numbered columns, the user is offered those that the file has, and the next. */
export function offeredFields(fields: ImportField[], mapping: Record<string, string>): ImportField[] {
  const highest = NUMBERS.findLast((number) => `${PREFIX}${number}` in mapping) ?? 0;
  return fields.filter(({ id }) => !id.startsWith(PREFIX) || Number(id.slice(PREFIX.length)) <= highest + 1);
}

/** Puts a row's numbered columns together as its list of capacities. */
export function joinCompartments(values: RowValues, t: Interview['t']): { field: string; message: Fault }[] {
  const litres = withoutTrailingZeros(NUMBERS.map((number) => Number(values[`${PREFIX}${number}`] ?? 0)));
  if (litres.length === 0) return [];
  const number = litres.indexOf(0) + 1;
  if (number > 0)
    return [{ field: `${PREFIX}${number}`, message: () => t('imports.problem.compartmentGap', { number }) }];
  if (values[FIELD] && values[FIELD].join() !== litres.join())
    return [{ field: FIELD, message: () => t('imports.problem.capacitiesDiffer') }];
  values[FIELD] = litres;
  return [];
}

const PER_CUBIC_METRE = / ?(kg ?(\/|per) ?m[3³]|kg.?m-3|(?<![a-z])g ?\/ ?l\b)/i;
const PER_LITRE = / ?(kg ?\/ ?(l|dm[3³])|g ?\/ ?(ml|cm[3³])|t ?\/ ?m[3³])$/i;
/** Nothing that a truck carries is denser, in kg/L. */
const DENSEST = 14;

/** A density is often given in kg/m³. Where neither the heading nor the cell says so, the user is asked. */
export function densityReader(interview: Interview, language: Language): ImportField['reader'] {
  const { t } = interview;
  const field = 'densityKgPerLitre';
  const bare = (cell: Cell) =>
    typeof cell === 'number' ? cell : cell.replace(PER_CUBIC_METRE, '').replace(PER_LITRE, '');
  return ({ heading, cells }) => {
    const read = createReaders(interview, language).number(field)({
      heading,
      cells: () => cells().map(bare),
    });
    return (cell) => {
      const amount = read(bare(cell));
      if (typeof amount === 'function') return amount;
      const perLitre = rounded(amount / 1000);
      const saysUnit = bare(cell) === cell ? heading : String(cell);
      if (PER_CUBIC_METRE.test(saysUnit)) return { [field]: perLitre };
      if (amount <= DENSEST) return { [field]: amount };
      const choices = [
        { value: 'yes', label: t('imports.yes') },
        { value: 'no', label: t('imports.no') },
      ];
      const answer = interview.ask(`unit:${field}`, choices, () =>
        t('imports.question.density', { value: quoted(cell), column: heading }),
      );
      return answer === 'yes'
        ? { [field]: perLitre }
        : () => t('field.densityUnit', { value: formatNumber(perLitre, language) });
    };
  };
}
