import fc from 'fast-check';
import {
  addPoints,
  addSections,
  changePoint,
  changeSection,
  copyOfSection,
  newPoint,
  removePoint,
  removeSection,
  stepPoint,
  stepSection,
} from '../rules/templates/editing';
import { templatePoints } from '../rules/templates/outline';
import { withTranslation } from '../rules/templates/translations';
import type { Section, TemplateContent } from '../types/template.types';
import { samplePoint } from './samples';

export const contentWith = (sections: Section[]): TemplateContent => ({
  name: 'Gate',
  vehicleTypes: [],
  branchIds: [],
  sections,
});

export const sampleSection = (id: string, points: Section['points'], settings = {}): Section => ({
  id,
  title: { en: id },
  points,
  ...settings,
});

export const THREE_SECTIONS = contentWith(
  ['a', 'b', 'c'].map((id) =>
    sampleSection(
      id,
      [1, 2, 3].map((number) => samplePoint(id + number)),
    ),
  ),
);

const KINDS = [
  'label',
  'french',
  'critical',
  'step',
  'remove',
  'add',
  'title',
  'stepSection',
  'removeSection',
  'copySection',
] as const;

function applyEdit(sections: Section[], [kind, pick, word]: [(typeof KINDS)[number], number, string]) {
  const points = templatePoints(sections);
  const [point, section] = [points[pick % points.length], sections[pick % sections.length]];
  if (!point || !section) return sections;
  const step = word < 'n' ? -1 : 1;
  return {
    label: () => changePoint(sections, point.id, { label: withTranslation(point.label, 'en', word) }),
    french: () => changePoint(sections, point.id, { label: withTranslation(point.label, 'fr', word) }),
    critical: () => changePoint(sections, point.id, { critical: true }),
    step: () => stepPoint(sections, point.id, step),
    remove: () => removePoint(sections, point.id),
    add: () => addPoints(sections, section.id, [newPoint({ label: { en: word } })], point.id),
    title: () => changeSection(sections, section.id, { title: { en: word } }),
    stepSection: () => stepSection(sections, section.id, step),
    removeSection: () => removeSection(sections, section.id),
    copySection: () => addSections(sections, [copyOfSection(section)], section.id),
  }[kind]();
}

/** `THREE_SECTIONS` after a few of a manager's edits. */
export const editedTemplate = fc
  .array(
    fc.tuple(fc.constantFrom(...KINDS), fc.nat(30), fc.constantFrom('brakes', 'horn', 'seal', 'valve')),
    { maxLength: 8 },
  )
  .map((edits) => contentWith(edits.reduce(applyEdit, THREE_SECTIONS.sections)));
