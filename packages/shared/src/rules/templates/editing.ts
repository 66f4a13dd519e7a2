import {
  type AnyPoint,
  type Condition,
  type Point,
  publishedPointSchema,
  type Section,
} from '../../types/template.types';
import { takesAnswer } from '../answers';
import { FORMULA_SETTINGS } from '../formulas/formula.types';
import { formulaInputsOf } from '../formulas/point-formulas';
import { withPointIds } from '../formulas/read-formula';
import { countPointOf } from '../repeat-counts';
import { templatePoints } from './outline';

// Every edit returns new sections and leaves untouched points as the same objects, which undo and rendering rely on.

/** Random, so that two managers never pick the same id and a new point never takes over a deleted one's history. */
export const newLocalId = () => `p${Math.random().toString(36).slice(2, 11)}`;

export const newPoint = (fields: Partial<AnyPoint> = {}): Point => ({
  id: newLocalId(),
  label: {},
  type: 'okNokNa',
  critical: false,
  ...fields,
});

export const newSection = (fields: Partial<Section> = {}): Section => ({
  id: newLocalId(),
  title: {},
  points: [],
  ...fields,
});

/** Applies a patch. An undefined value removes its field, as it would on the way through JSON. */
export function patched<Item extends object>(item: Item, patch: Partial<Item>): Item {
  const result = { ...item, ...patch };
  for (const field in patch) if (patch[field] === undefined) Reflect.deleteProperty(result, field);
  return result;
}

/** What means nothing on a point that takes no answer. */
const UNANSWERED = {
  critical: false,
  naAllowed: undefined,
  photoRequired: undefined,
  goodForDay: undefined,
  nokComments: undefined,
  about: undefined,
};

/** For publishing. A point whose type was changed may still hold settings, or unreadable text, of the old type. */
export const withOwnSettingsOnly = (sections: readonly Section[]): Section[] =>
  sections.map((section) => ({
    ...section,
    points: section.points.map((point) =>
      publishedPointSchema.parse(
        patched<AnyPoint>(point, {
          unreadable: undefined,
          sameAs: undefined,
          ...(!takesAnswer(point) && UNANSWERED),
        }),
      ),
    ),
  }));

export const sectionOfPoint = (sections: readonly Section[], pointId: string) =>
  sections.find(({ points }) => points.some(({ id }) => id === pointId));

export const findPoint = (sections: readonly Section[], pointId: string) =>
  sectionOfPoint(sections, pointId)?.points.find(({ id }) => id === pointId);

/** At the end where `afterId` is not among the items. */
function insertAfter<Item extends { id: string }>(items: readonly Item[], added: Item[], afterId?: string) {
  const index = items.findIndex(({ id }) => id === afterId) + 1 || items.length;
  return [...items.slice(0, index), ...added, ...items.slice(index)];
}

export function movedItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  if (from >= 0 && to >= 0 && to < items.length) result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

export const changeSection = (sections: readonly Section[], sectionId: string, patch: Partial<Section>) =>
  sections.map((section) => (section.id === sectionId ? patched(section, patch) : section));

function changePointsAround(
  sections: readonly Section[],
  pointId: string,
  change: (points: Point[]) => Point[],
): Section[] {
  const home = sectionOfPoint(sections, pointId);
  return sections.map((section) => (section === home ? { ...home, points: change(home.points) } : section));
}

export const changePoint = (sections: readonly Section[], pointId: string, patch: Partial<AnyPoint>) =>
  changePointsAround(sections, pointId, (points) =>
    points.map((point) => (point.id === pointId ? patched<AnyPoint>(point, patch) : point)),
  );

export const removePoint = (sections: readonly Section[], pointId: string) =>
  changePointsAround(sections, pointId, (points) => points.filter(({ id }) => id !== pointId));

export const removeSection = (sections: readonly Section[], sectionId: string) =>
  sections.filter(({ id }) => id !== sectionId);

export const addSections = (sections: readonly Section[], added: Section[], afterId?: string) =>
  insertAfter(sections, added, afterId);

export const addPoints = (
  sections: readonly Section[],
  sectionId: string,
  added: Point[],
  afterId?: string,
) =>
  sections.map((section) =>
    section.id === sectionId ? { ...section, points: insertAfter(section.points, added, afterId) } : section,
  );

/** Puts a point at this index of a section, its own or another. */
export function placePoint(sections: readonly Section[], pointId: string, sectionId: string, index: number) {
  const point = findPoint(sections, pointId);
  if (!point || !sections.some(({ id }) => id === sectionId)) return [...sections];
  return removePoint(sections, pointId).map((section) =>
    section.id === sectionId
      ? { ...section, points: [...section.points.slice(0, index), point, ...section.points.slice(index)] }
      : section,
  );
}

/** One step up or down. From the edge of its section, a point steps into the next one. */
export function stepPoint(sections: readonly Section[], pointId: string, step: -1 | 1): Section[] {
  const home = sectionOfPoint(sections, pointId);
  if (!home) return [...sections];
  const index = home.points.findIndex(({ id }) => id === pointId) + step;
  if (home.points[index]) return placePoint(sections, pointId, home.id, index);
  const next = sections[sections.indexOf(home) + step];
  return next ? placePoint(sections, pointId, next.id, step < 0 ? next.points.length : 0) : [...sections];
}

export function stepSection(sections: readonly Section[], sectionId: string, step: -1 | 1): Section[] {
  const index = sections.findIndex(({ id }) => id === sectionId);
  return movedItem(sections, index, index + step);
}

export const copyOfPoint = (point: Point): Point => ({ ...point, id: newLocalId() });

/** Conditions and formulas between the section's own points follow the copies. */
export function copyOfSection(section: Section): Section {
  const copyIds = new Map(section.points.map(({ id }) => [id, newLocalId()]));
  const copyId = (id: string) => copyIds.get(id) ?? id;
  const redirect = ({ match, rules }: Condition): Condition => ({
    match,
    rules: rules.map((rule) => ('pointId' in rule ? { ...rule, pointId: copyId(rule.pointId) } : rule)),
  });
  const formulas = (point: AnyPoint) =>
    Object.fromEntries(
      FORMULA_SETTINGS.map((name) => [name, point[name] && withPointIds(point[name], copyId)]),
    );
  const points = section.points.map((point) =>
    patched(point, {
      ...formulas(point),
      id: copyId(point.id),
      condition: point.condition && redirect(point.condition),
    }),
  );
  return { ...section, id: newLocalId(), points };
}

/** A draft sent through the API may repeat an id, which the editor could not tell apart. */
export function withUniqueIds(sections: readonly Section[]): Section[] {
  const renamer = () => {
    const taken = new Set<string>();
    return <Item extends { id: string }>(item: Item): Item => {
      const unique = taken.has(item.id) ? { ...item, id: newLocalId() } : item;
      taken.add(unique.id);
      return unique;
    };
  };
  const [uniqueSection, uniquePoint] = [renamer(), renamer()];
  return sections.map((section) => uniqueSection({ ...section, points: section.points.map(uniquePoint) }));
}

/** The sections and points whose conditions, formulas or repeats read one of these points. */
export function dependentCount(sections: readonly Section[], pointIds: ReadonlySet<string>): number {
  return [...sections, ...templatePoints(sections).filter(({ id }) => !pointIds.has(id))].filter(
    (item) =>
      item.condition?.rules.some((rule) => 'pointId' in rule && pointIds.has(rule.pointId)) ||
      ('type' in item ? formulaInputsOf(item) : [countPointOf(item) ?? '']).some((id) => pointIds.has(id)),
  ).length;
}
