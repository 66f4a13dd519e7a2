import type { LoadgateApi } from '../../api/routes';
import type { ChoiceOption } from '../points/settings';
import type { AnyPoint, Section, Template, TemplateContent } from '../../types/template.types';
import {
  asWhole,
  byField,
  byItem,
  byLanguage,
  byText,
  joinItems,
  joinKeys,
  type JoinRule,
  withFieldGroups,
  within,
} from '../joining/join-edits';
import { GoneError, type SaveTarget } from '../joining/save-edits';
import { mapVersions } from '../joining/versions';
import { contentOf, type TemplateField } from './differences';
import { withUniqueIds } from './editing';

type Option = string | ChoiceOption;

const optionFields = byField<ChoiceOption>({ label: byLanguage });

/** An option may be a bare id, until someone gives it a label or marks it. */
const optionRule: JoinRule<Option> = ({ base, mine, theirs }, place) =>
  typeof mine === 'string' || typeof theirs === 'string'
    ? asWhole({ base, mine, theirs }, place)
    : optionFields(
        { base: typeof base === 'string' ? { id: base, label: { und: base } } : base, mine, theirs },
        place,
      );

/** Points are joined across the whole template, each with the id of its section, since either side may move one. */
type PlacedPoint = AnyPoint & { sectionId: string };

// A limit is a number or a formula. Joined apart, one person's formula would hide the other's number.
const LIMIT_GROUPS = [
  ['min', 'minFormula'],
  ['max', 'maxFormula'],
] as const;

// Joined apart, both lists could end up empty, which means "every load".
const LOAD_GROUP = ['hazardClasses', 'productIds'] as const;

/** The fields that a clash at `field` decides. */
export const fieldsJoinedWith = (field: TemplateField): readonly TemplateField[] =>
  [...LIMIT_GROUPS, LOAD_GROUP].find(([first]) => first === field) ?? [field];

const pointFields = byField<PlacedPoint>({
  label: byLanguage,
  hint: byLanguage,
  nokComments: byText,
  options: byItem((option) => (typeof option === 'string' ? option : option.id), optionRule),
});

const pointRule = withFieldGroups(LIMIT_GROUPS, pointFields);

const sectionRule = byField<Omit<Section, 'points'>>({
  title: byLanguage,
  repeat: byField<NonNullable<Section['repeat']>>({ itemLabel: byLanguage }),
});

// The lists of types and branches are joined whole: item by item they could end up empty, which means "all".
const settingsRule = withFieldGroups([LOAD_GROUP], byField<Omit<TemplateContent, 'sections'>>());

function partsOf({ sections, ...settings }: TemplateContent) {
  const placed = sections.flatMap(({ id, points }) => points.map((point) => ({ ...point, sectionId: id })));
  return {
    settings,
    sections: new Map(sections.map(({ points, ...section }) => [section.id, section])),
    points: new Map<string, PlacedPoint>(placed.map((point) => [point.id, point])),
    pointIds: new Map(sections.map(({ id, points }) => [id, points.map((point) => point.id)])),
  };
}

/**
 * A section or point that one side deleted and the other edited stays. A clash's path is a setting's name, or
 * `sections` or `points` followed by an id and a field. One that ends at `sections` or `points` is about their order.
 */
export const templateRule: JoinRule<TemplateContent> = ({ base, mine, theirs }, place) => {
  const parts = mapVersions({ base: base ?? { ...mine, sections: [] }, mine, theirs }, partsOf);
  const pick = <Part>(read: (version: typeof parts.base) => Part) => mapVersions(parts, read);
  const settings = settingsRule(
    pick((version) => version.settings),
    place,
  );
  const sections = joinItems(
    pick((version) => version.sections),
    sectionRule,
    within(place, 'sections'),
    true,
  );
  const points = joinItems(
    pick((version) => version.points),
    pointRule,
    within(place, 'points'),
    true,
  );
  const homes = new Set([...points.values()].map(({ sectionId }) => sectionId));

  const pointsOf = (id: string) =>
    joinKeys(
      pick((version) => version.pointIds.get(id) ?? []),
      within(place, 'sections', id, 'points'),
      (pointId) => points.get(pointId)?.sectionId === id,
    )
      .flatMap((pointId) => points.get(pointId) ?? [])
      .map(({ sectionId, ...point }) => point);

  const sectionIds = joinKeys(
    pick((version) => [...version.sections.keys()]),
    within(place, 'sections'),
    (id) => sections.has(id) || homes.has(id),
  );
  return {
    ...settings,
    sections: sectionIds
      .flatMap((id) => sections.get(id) ?? parts.base.sections.get(id) ?? [])
      .map((section) => ({ ...section, points: pointsOf(section.id) })),
  };
};

export const editableContent = (template: TemplateContent): TemplateContent => ({
  ...contentOf(template),
  sections: withUniqueIds(template.sections),
});

export const templateSaveTarget = (
  { templates }: Pick<LoadgateApi, 'templates'>,
  id: string,
): SaveTarget<Template, TemplateContent> => ({
  rule: templateRule,
  contentOf: editableContent,
  async fetch(base) {
    const stored = await templates.get({ params: { id } });
    if (base && !base.published && (stored.discardedRevision ?? 0) > base.revision)
      throw new GoneError('discarded');
    return stored;
  },
  send: (content, base) =>
    base
      ? templates.update({ params: { id }, body: { ...content, revision: base.revision } })
      : templates.create({ body: { ...content, id } }),
});

/** What the edits of a discarded draft start from if they are saved after all: the version that the draft was made from. */
export async function baseAfterDiscard(
  { templateLibrary }: Pick<LoadgateApi, 'templateLibrary'>,
  { id, version, revision }: Template,
): Promise<Template> {
  // The old revision makes the next save join in any draft that was begun since.
  return { ...(await templateLibrary.version({ params: { id, version: version - 1 } })), revision };
}
