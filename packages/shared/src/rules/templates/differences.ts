import { dequal } from 'dequal';
import { type AnyPoint, pointSchema, type Section, type TemplateContent } from '../../types/template.types';
import { movedKeys } from '../joining/join-order';
import { templatePlaces, type TemplatePlace } from './outline';

export const SETTING_FIELDS = [
  'name',
  'vehicleTypes',
  'branchIds',
  'hazardClasses',
  'productIds',
  'validMinutes',
] as const;
export const SECTION_FIELDS = ['title', 'repeat', 'condition'] as const;
export const POINT_FIELDS = pointSchema.omit({ id: true }).keyof().options;

export type TemplateField = (typeof SETTING_FIELDS | typeof SECTION_FIELDS | typeof POINT_FIELDS)[number];

/** Whatever holds fields: the template, a section or a point. */
export type FieldHolder = Partial<Omit<TemplateContent, 'sections'> & Omit<Section, 'points'> & AnyPoint>;

/** Without a place, it is about the template's own settings. */
export interface TemplateChange extends Partial<TemplatePlace> {
  kind: 'added' | 'removed' | 'changed';
  fields: TemplateField[];
  moved: boolean;
  before?: FieldHolder;
  after?: FieldHolder;
}

/** Absent, null, empty and the default all say the same, and differ only by who wrote them. */
function meaningOf(holder: FieldHolder, field: TemplateField): unknown {
  const value = holder[field];
  if (field === 'naAllowed') return value !== false;
  const empty = typeof value === 'object' ? Object.keys(value ?? {}).length === 0 : !value && value !== 0;
  return empty ? undefined : value;
}

export const sameField = (one: FieldHolder, other: FieldHolder, field: TemplateField) =>
  one[field] === other[field] || dequal(meaningOf(one, field), meaningOf(other, field));

const outOfOrder = (before: readonly { id: string }[], after: readonly { id: string }[]) =>
  movedKeys(
    before.map(({ id }) => id),
    after.map(({ id }) => id),
  );

const keyOf = ({ section, point }: TemplatePlace) => (point ? `point|${point.id}` : `section|${section.id}`);
const placesByKey = (sections: readonly Section[]) =>
  new Map(templatePlaces(sections).map((place) => [keyOf(place), place]));

function changed(
  before: FieldHolder,
  after: FieldHolder,
  candidates: readonly TemplateField[],
  moved = false,
): TemplateChange[] {
  const fields = before === after ? [] : candidates.filter((field) => !sameField(before, after, field));
  return fields.length > 0 || moved ? [{ kind: 'changed', fields, moved, before, after }] : [];
}

/** What differs, in the newer template's order, with removals last. */
export function diffTemplates(before: TemplateContent, after: TemplateContent): TemplateChange[] {
  const [oldPlaces, newPlaces] = [placesByKey(before.sections), placesByKey(after.sections)];
  const movedSections = outOfOrder(before.sections, after.sections);
  const movedPoints = new Set(
    after.sections.flatMap((section) => [
      ...outOfOrder(oldPlaces.get(keyOf({ section }))?.section.points ?? [], section.points),
    ]),
  );

  const changes = changed(before, after, SETTING_FIELDS);
  for (const [key, place] of newPlaces) {
    const { section, point } = place;
    const old = oldPlaces.get(key);
    if (!old) {
      changes.push({ ...place, kind: 'added', fields: [], moved: false });
      continue;
    }
    const found =
      point && old.point
        ? changed(old.point, point, POINT_FIELDS, old.section.id !== section.id || movedPoints.has(point.id))
        : changed(old.section, section, SECTION_FIELDS, movedSections.has(section.id));
    changes.push(...found.map((change) => ({ ...place, ...change })));
  }
  for (const [key, place] of oldPlaces)
    if (!newPlaces.has(key)) changes.push({ ...place, kind: 'removed', fields: [], moved: false });
  return changes;
}

export const contentOf = (template: TemplateContent): TemplateContent => ({
  name: template.name,
  sections: template.sections,
  vehicleTypes: template.vehicleTypes,
  branchIds: template.branchIds,
  hazardClasses: template.hazardClasses,
  productIds: template.productIds,
  validMinutes: template.validMinutes,
});
