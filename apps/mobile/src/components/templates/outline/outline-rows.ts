import {
  foldText,
  type LocalizedText,
  type Point,
  type Section,
  type TemplateProblem,
} from '@loadgate/shared';

export type OutlineRow = { key: string } & (
  | { kind: 'section'; section: Section; faulty: boolean }
  | { kind: 'point'; point: Point; faulty: boolean }
  | { kind: 'add'; sectionId: string }
);

export const rowKey = (kind: string, id: string) => `${kind}|${id}`;

/** With a search, only the points that match it in any language, under their sections. */
export function outlineRows(
  sections: readonly Section[],
  problems: readonly TemplateProblem[],
  search: string,
) {
  const wanted = foldText(search).trim();
  const matches = (text: LocalizedText) =>
    Object.values(text).some((words) => foldText(words).includes(wanted));
  const faulty = new Set(
    problems.flatMap(({ blocking, section, point }) => (blocking ? [point ?? section] : [])),
  );

  return sections.flatMap((section): OutlineRow[] => {
    const whole = !wanted || matches(section.title);
    const points = whole ? section.points : section.points.filter(({ label }) => matches(label));
    if (!whole && points.length === 0) return [];
    const rows: OutlineRow[] = [
      { kind: 'section', key: rowKey('section', section.id), section, faulty: faulty.has(section) },
    ];
    for (const point of points)
      rows.push({ kind: 'point', key: rowKey('point', point.id), point, faulty: faulty.has(point) });
    if (!wanted) rows.push({ kind: 'add', key: rowKey('add', section.id), sectionId: section.id });
    return rows;
  });
}
