import type { LocalizedText } from '../../types/common.types';
import type { AnyPoint, Section } from '../../types/template.types';
import type { TextList, TextRole } from '../points/point-rules';
import { rulesOf } from '../points/registry';
import { hasNoText, isBlank } from '../text';
import { changePoint, changeSection, findPoint } from './editing';
import { templatePlaces, type TemplatePlace } from './outline';

/** One translatable text of a template. `index` tells a point's options and comments apart. */
export interface TemplateText extends TemplatePlace {
  key: string;
  role: TextRole;
  index: number;
  text: LocalizedText;
}

type Slot = [role: TextRole, text: LocalizedText | undefined, index?: number];

const textListsOf = (point: AnyPoint): Partial<Record<TextRole, TextList<AnyPoint>>> => ({
  label: { get: ({ label }) => [label], set: (_point, label) => ({ label }) },
  hint: { get: ({ hint }) => [hint], set: (_point, hint) => ({ hint }) },
  ...rulesOf(point).texts,
  nokComments: {
    get: ({ nokComments = [] }) => nokComments,
    set: ({ nokComments }, text, index) => ({
      nokComments: nokComments?.map((comment, at) => (at === index ? text : comment)),
    }),
  },
});

function slotsOf({ section, point }: TemplatePlace): Slot[] {
  if (!point)
    return [
      ['title', section.title],
      ['itemLabel', section.repeat?.kind === 'manual' ? section.repeat.itemLabel : undefined],
    ];
  return Object.entries(textListsOf(point)).flatMap(([role, list]) =>
    list.get(point).map((text, index): Slot => [role as TextRole, text, index]),
  );
}

export function templateTexts(sections: readonly Section[]): TemplateText[] {
  return templatePlaces(sections).flatMap((place) =>
    slotsOf(place).flatMap(([role, text, index = 0]) =>
      text
        ? { ...place, key: `${role}|${index}|${(place.point ?? place.section).id}`, role, index, text }
        : [],
    ),
  );
}

/** What a text that was listed earlier says now. */
export function currentTemplateText(sections: readonly Section[], entry: TemplateText) {
  const section = sections.find(({ id }) => id === entry.section.id);
  const point = entry.point && findPoint(sections, entry.point.id);
  if (!section) return undefined;
  return slotsOf({ section, point }).find(
    ([role, , index = 0]) => role === entry.role && index === entry.index,
  )?.[1];
}

/** Missing, empty or only spaces in this language, while another has something to translate. */
export const lacksTranslation = (text: LocalizedText, language: string) =>
  isBlank(text[language]) && !hasNoText(text);

/** The languages that any text is written in. */
export const languagesUsed = (texts: readonly TemplateText[]): string[] => [
  ...new Set(texts.flatMap(({ text }) => Object.keys(text).filter((language) => !isBlank(text[language])))),
];

export function withTranslation(text: LocalizedText | undefined, language: string, wording: string) {
  const result: LocalizedText = { ...text, [language]: wording };
  if (wording === '') Reflect.deleteProperty(result, language);
  return result;
}

export function changeTemplateText(sections: readonly Section[], entry: TemplateText, text: LocalizedText) {
  const { section, point, role } = entry;
  if (!point)
    return changeSection(
      sections,
      section.id,
      role === 'title'
        ? { title: text }
        : {
            repeat: {
              ...sections.find(({ id }) => id === section.id)?.repeat,
              kind: 'manual',
              itemLabel: text,
            },
          },
    );
  const current = findPoint(sections, point.id);
  const patch = current && textListsOf(current)[role]?.set(current, text, entry.index);
  return changePoint(sections, point.id, patch ?? {});
}
