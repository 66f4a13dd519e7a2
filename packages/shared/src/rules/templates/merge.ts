import { dequal } from 'dequal';
import type { LocalizedText } from '../../types/common.types';
import type { Section, TemplateContent } from '../../types/template.types';
import {
  POINT_FIELDS,
  sameField,
  SECTION_FIELDS,
  SETTING_FIELDS,
  type FieldHolder,
  type TemplateField,
} from './differences';
import { patched } from './editing';
import { templatePlaces, type TemplatePlace } from './outline';
import { withTranslation } from './translations';

export type MergeSide = 'mine' | 'theirs';

/** One field that both sides changed, each in its own way. Only a person can settle it. */
export interface MergeClash extends Partial<TemplatePlace>, Record<MergeSide, FieldHolder> {
  key: string;
  field: TemplateField;
}

/** `order`, with each id that only `others` has placed after its predecessor there. */
export function weaveIds(order: readonly string[], others: readonly string[]): string[] {
  const known = new Set(order);
  const followers = new Map<string | null, string[]>([[null, []]]);
  let anchor: string | null = null;
  for (const id of others) {
    if (known.has(id)) followers.set((anchor = id), []);
    else followers.get(anchor)?.push(id);
  }
  return [...(followers.get(null) ?? []), ...order.flatMap((id) => [id, ...(followers.get(id) ?? [])])];
}

const idsOf = (items: readonly { id: string }[] = []) => items.map(({ id }) => id);

function mergeOrder(base: string[], mine: string[], theirs: string[]): string[] {
  const [inBase, inMine] = [new Set(base), new Set(mine)];
  const keptOrder = dequal(
    mine.filter((id) => inBase.has(id)),
    base.filter((id) => inMine.has(id)),
  );
  return keptOrder ? weaveIds(theirs, mine) : weaveIds(mine, theirs);
}

const isText = (field: TemplateField) => field === 'label' || field === 'title' || field === 'hint';

/** Two translators at work on one label do not clash. Where they do, `winner` has the word. */
function mergeText(base: LocalizedText = {}, winner: LocalizedText = {}, loser: LocalizedText = {}) {
  return Object.keys({ ...base, ...loser })
    .filter((language) => winner[language] === base[language])
    .reduce((text, language) => withTranslation(text, language, loser[language] ?? ''), winner);
}

function indexOf({ sections }: TemplateContent) {
  return {
    sections: new Map(sections.map((section) => [section.id, section])),
    points: new Map(
      templatePlaces(sections).flatMap(({ section, point }) =>
        point ? [[point.id, { section, point }]] : [],
      ),
    ),
  };
}

/**
 * Joins two managers' edits of the same `base`, field by field. What one deleted and the other edited stays.
 * A clash takes the side that `choices` names for its key, and mine until it does.
 */
export function mergeTemplates(
  base: TemplateContent,
  mine: TemplateContent,
  theirs: TemplateContent,
  choices: Readonly<Record<string, MergeSide>> = {},
): { merged: TemplateContent; clashes: MergeClash[] } {
  const clashes: MergeClash[] = [];

  function mergeFields<Item extends FieldHolder>(
    [old, own, other]: [FieldHolder, Item, Item],
    fields: readonly TemplateField[],
    place: Partial<TemplatePlace>,
  ): Item {
    return fields.reduce((item, field) => {
      if (sameField(old, other, field) || sameField(own, other, field)) return item;
      const values = isText(field)
        ? {
            mine: mergeText(old[field], own[field], other[field]),
            theirs: mergeText(old[field], other[field], own[field]),
          }
        : { mine: own[field], theirs: other[field] };
      const take = (side: MergeSide) => patched<FieldHolder>(item, { [field]: values[side] }) as Item; // Same field, same type.
      if (sameField(old, own, field) || dequal(values.mine, values.theirs)) return take('theirs');
      const key = [place.point ? 'point' : 'section', (place.point ?? place.section)?.id, field].join('|');
      clashes.push({ ...place, key, field, mine: take('mine'), theirs: take('theirs') });
      return take(choices[key] ?? 'mine');
    }, own);
  }

  /** Of an item that only one side has: it is new there, or was edited there while the other deleted it. */
  const survives = (old: FieldHolder | undefined, kept: FieldHolder, fields: readonly TemplateField[]) =>
    !old || fields.some((field) => !sameField(old, kept, field));

  const settings = mergeFields([base, mine, theirs], SETTING_FIELDS, {});
  const [old, own, other] = [indexOf(base), indexOf(mine), indexOf(theirs)];

  function mergePoint(id: string, sectionId: string) {
    const [was, a, b] = [old.points.get(id), own.points.get(id), other.points.get(id)];
    const home = a && (!b || a.section.id !== was?.section.id) ? a : b;
    if (home?.section.id !== sectionId) return [];
    if (a && b) return mergeFields([was?.point ?? {}, a.point, b.point], POINT_FIELDS, a);
    return survives(was?.point, home.point, POINT_FIELDS) || was?.section.id !== sectionId ? home.point : [];
  }

  function mergeSection(id: string): Section | [] {
    const [was, a, b] = [old.sections.get(id), own.sections.get(id), other.sections.get(id)];
    const section = a ?? b;
    if (!section) return [];
    const fields = a && b ? mergeFields([was ?? {}, a, b], SECTION_FIELDS, { section }) : section;
    const order = mergeOrder(idsOf(was?.points), idsOf(a?.points), idsOf(b?.points));
    const points = order.flatMap((pointId) => mergePoint(pointId, id));
    return (a && b) || points.length > 0 || survives(was, section, SECTION_FIELDS)
      ? { ...fields, points }
      : [];
  }

  const order = mergeOrder(idsOf(base.sections), idsOf(mine.sections), idsOf(theirs.sections));
  return { merged: { ...settings, sections: order.flatMap(mergeSection) }, clashes };
}
