import { nameKey, type Point, repeatChoiceOf, type Section } from '@loadgate/shared';
import { CellError, type RowCell } from './row-cells';

type Points = ReadonlyMap<string, Point>;

/** Reads the point that gives a section its number of items: by its id, or by the label of a row above. */
export function withCountPoint(section: Section, cells: RowCell[], above: Points, existing: Points): Section {
  const cell = cells.find(({ field, changed, text }) => field === 'countFrom' && changed && text !== '');
  const namesRepeat = cells.some(({ field, text }) => field === 'repeat' && text !== '');
  // The export's point is left behind where only the way to repeat was changed.
  if (!cell || (namesRepeat && repeatChoiceOf(section) !== 'counted')) return section;

  const byId = above.get(cell.text) ?? existing.get(cell.text);
  const hasLabel = ({ label }: Point) =>
    Object.values(label).some((text) => nameKey(text) === nameKey(cell.text));
  const [point, another] = byId ? [byId] : [...above.values()].filter(hasLabel);
  if (!point || another) throw new CellError(cell, 'unknownCountPoint');
  return { ...section, repeat: { ...section.repeat, kind: 'manual', countFrom: point.id } };
}
