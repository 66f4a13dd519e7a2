import type { Point, Section } from '../../types/template.types';

/** A section, or one of its points. */
export interface TemplatePlace {
  section: Section;
  point?: Point;
}

export const templatePoints = (sections: readonly Section[]): Point[] =>
  sections.flatMap(({ points }) => points);

/** Every section and point, in the order that the inspector meets them. */
export const templatePlaces = (sections: readonly Section[]): TemplatePlace[] =>
  sections.flatMap((section) => [{ section }, ...section.points.map((point) => ({ section, point }))]);

export const pointsById = (sections: readonly Section[]): Map<string, Point> =>
  new Map(templatePoints(sections).map((point) => [point.id, point]));

export const sheetIdsOf = (sections: readonly Section[]): string[] => [
  ...new Set(templatePoints(sections).flatMap(({ sheetId }) => sheetId ?? [])),
];
