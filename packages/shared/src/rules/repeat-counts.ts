import { type AnswerValue, REPEAT_KINDS } from '../types/answer.types';
import { LIMITS } from '../types/limits';
import type { Point, Section } from '../types/template.types';
import { judgeValue } from './answers';
import { type Judgement, refuse, type TemplateProblemKind } from './points/point-rules';

// A section that repeats by an earlier number. Where that number is not given, its items are added by hand.

/** How often a section is checked, as the editor and a spreadsheet put it. */
export const REPEAT_CHOICES = ['none', ...REPEAT_KINDS, 'counted'] as const;
type RepeatChoice = (typeof REPEAT_CHOICES)[number];

/** The id of the point that gives the number of items. Empty while none is chosen. */
export const countPointOf = ({ repeat }: Pick<Section, 'repeat'>) =>
  repeat?.kind === 'manual' ? repeat.countFrom : undefined;

export const repeatChoiceOf = (section: Pick<Section, 'repeat'>): RepeatChoice =>
  countPointOf(section) === undefined ? (section.repeat?.kind ?? 'none') : 'counted';

export function repeatFor(choice: RepeatChoice, before: Section['repeat']): Section['repeat'] {
  if (choice === 'none') return undefined;
  const { countFrom = '', ...kept } = before ?? { countFrom: undefined };
  return choice === 'counted' ? { ...kept, kind: 'manual', countFrom } : { ...kept, kind: choice };
}

export const countIn = (value: AnswerValue | undefined) =>
  typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= LIMITS.sectionRepeats
    ? value
    : undefined;

/** Rounding 2.5 or 80 to a number of items would leave some unchecked, so it is refused. */
export const judgedAsCount = (judgement: Judgement): Judgement =>
  typeof judgement.value === 'number' && countIn(judgement.value) === undefined
    ? refuse('invalidCount')
    : judgement;

/** The points that can give a section its number of items, in the template's order. */
export function countPointsFor(sections: readonly Section[], sectionId: string): Point[] {
  const position = sections.findIndex(({ id }) => id === sectionId);
  return sections
    .slice(0, Math.max(position, 0))
    .flatMap(({ repeat, points }) => (repeat ? [] : points.filter(({ type }) => type === 'number')));
}

export function countProblems(section: Section, sections: readonly Section[]): TemplateProblemKind[] {
  const pointId = countPointOf(section);
  if (pointId === undefined) return [];
  const source = countPointsFor(sections, section.id).find(({ id }) => id === pointId);
  if (!source) return ['countPoint'];
  // A calculated limit gives no verdict outside an inspection, and is taken on trust.
  const zeroFails = source.critical && judgeValue(source, 0, '').verdict !== 'ok';
  return !zeroFails && section.points.some(({ critical }) => critical) ? ['countMayBeZero'] : [];
}
