import {
  type Condition,
  conditionSchema,
  localize,
  nameKey,
  optionsOf,
  type Point,
  type Reader,
} from '@loadgate/shared';
import { CellError, type RowCell } from './row-cells';

/** A table has no ids for options, so in a cell a rule names them by their wording. */
const withOptions = ({ match, rules }: Condition, rename: (pointId: string, option: string) => string[]) => ({
  match,
  rules: rules.map((rule) =>
    rule.kind === 'option'
      ? { ...rule, optionIds: [...new Set(rule.optionIds.flatMap((option) => rename(rule.pointId, option)))] }
      : rule,
  ),
});

const offeredBy = (point: Point | undefined) => (point ? optionsOf(point) : []);

export function conditionCell(
  condition: Condition | undefined,
  points: ReadonlyMap<string, Point>,
  { languages }: Reader,
) {
  if (!condition) return '';
  const wordingOf = (pointId: string, optionId: string) => [
    localize(offeredBy(points.get(pointId)).find(({ id }) => id === optionId)?.label, languages) || optionId,
  ];
  return JSON.stringify(withOptions(conditionSchema.parse(condition), wordingOf));
}

function parseCondition(cell: RowCell): Condition {
  try {
    return conditionSchema.parse(JSON.parse(cell.text));
  } catch {
    throw new CellError(cell, 'notCondition');
  }
}

/** `versionsOf` gives a point as the rows above left it, then as it was, in case they reworded its options. */
export const readCondition = (
  cell: RowCell,
  versionsOf: (pointId: string) => (Point | undefined)[],
): Condition =>
  withOptions(parseCondition(cell), (pointId, wording) => {
    for (const point of versionsOf(pointId)) {
      const named = offeredBy(point).filter(({ label }) =>
        Object.values(label).some((text) => nameKey(text) === nameKey(wording)),
      );
      if (named.length > 0) return named.map(({ id }) => id);
    }
    throw new CellError(cell, 'unknownCitedOption', { value: wording });
  });
