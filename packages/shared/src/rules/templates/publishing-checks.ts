import type { LocalizedText } from '../../types/common.types';
import type { ConditionRule, Point, Section, Verdict } from '../../types/template.types';
import { optionsOf } from '../answers';
import { mayPassLimits } from '../inspection-size';
import { isBlank } from '../text';
import { contradict } from './contradictions';
import { pointsById, templatePlaces, type TemplatePlace } from './outline';

/** These stop publishing. */
type Fault =
  | 'noPoints'
  | 'emptyLabel'
  | 'duplicateId'
  | 'unreadableNumber'
  | 'unreadableRule'
  | 'minAboveMax'
  | 'outsideNeedsRange'
  | 'noOptions'
  | 'emptyOption'
  | 'duplicateOption'
  | 'emptyRule'
  | 'deletedPoint'
  | 'laterPoint'
  | 'wrongPointType'
  | 'deletedOption'
  | 'impossibleVerdict'
  | 'neverApplies';

/** These are legal but seldom meant, so the manager reads them before publishing. */
const WARNINGS = [
  'emptyTitle',
  'emptySection',
  'criticalNeverFails',
  'alwaysFails',
  'mayPassLimits',
] as const;

export type TemplateProblemKind = Fault | (typeof WARNINGS)[number];

export interface TemplateProblem extends Partial<TemplatePlace> {
  kind: TemplateProblemKind;
  blocking: boolean;
}

export const hasNoText = (text: LocalizedText | undefined) => Object.values(text ?? {}).every(isBlank);

function canFail(point: Point): boolean {
  if (point.type === 'number') return point.min != null || point.max != null;
  if (point.type === 'choice') return optionsOf(point).some(({ nok }) => nok);
  return point.type === 'date' ? point.dateRule !== undefined : point.type === 'okNokNa';
}

/** The verdicts that some answer to this point gives. */
export function possibleVerdicts(point: Point): Verdict[] {
  return [
    'ok' as const,
    ...(canFail(point) ? ['nok' as const] : []),
    ...(point.naAllowed === false ? [] : ['na' as const]),
  ];
}

function* numberProblems({ min, max, outsideLimits, unreadable }: Point): Generator<TemplateProblemKind> {
  if (Object.keys(unreadable ?? {}).length > 0) yield 'unreadableNumber';
  else if (min != null && max != null && min > max) yield 'minAboveMax';
  else if (outsideLimits && (min == null || max == null || min === max)) yield 'outsideNeedsRange';
}

function* choiceProblems(point: Point): Generator<TemplateProblemKind> {
  const options = optionsOf(point);
  if (options.length === 0) yield 'noOptions';
  else if (options.every(({ nok }) => nok)) yield 'alwaysFails';
  if (options.some(({ label }) => hasNoText(label))) yield 'emptyOption';
  if (new Set(options.map(({ id }) => id)).size < options.length) yield 'duplicateOption';
}

function* pointProblems(point: Point): Generator<TemplateProblemKind> {
  if (hasNoText(point.label)) yield 'emptyLabel';
  if (point.type === 'number') yield* numberProblems(point);
  if (point.type === 'date' && point.dateRule?.unreadable !== undefined) yield 'unreadableNumber';
  if (point.type === 'choice') yield* choiceProblems(point);
  if (point.critical && !canFail(point)) yield 'criticalNeverFails';
}

function* sectionProblems(section: Section): Generator<TemplateProblemKind> {
  if (hasNoText(section.title)) yield 'emptyTitle';
  if (section.points.length === 0) yield 'emptySection';
}

function ruleProblem(
  rule: ConditionRule,
  points: ReadonlyMap<string, Point>,
  earlier: ReadonlySet<string>,
): Fault | false {
  if (Object.values(rule).some((value) => Array.isArray(value) && value.length === 0)) return 'emptyRule';
  if ('comparison' in rule && rule.unreadable !== undefined) return 'unreadableRule';
  if (!('pointId' in rule)) return false;
  const source = points.get(rule.pointId);
  if (!source) return 'deletedPoint';
  if (!earlier.has(source.id)) return 'laterPoint';
  switch (rule.kind) {
    case 'verdict':
      return (
        !possibleVerdicts(source).some((verdict) => rule.verdicts.includes(verdict)) && 'impossibleVerdict'
      );
    case 'number':
      return source.type !== 'number' && 'wrongPointType';
    case 'option': {
      if (source.type !== 'choice') return 'wrongPointType';
      const offered = new Set(optionsOf(source).map(({ id }) => id));
      return !rule.optionIds.every((id) => offered.has(id)) && 'deletedOption';
    }
  }
}

// The editor checks after every edit, and an edit replaces only the objects that it changes.
const knownToApply = new WeakMap<object, Section['condition']>();

function neverApplies({ section, point }: TemplatePlace): boolean {
  const { condition } = point ?? section;
  const outer = point && section.condition;
  if (!condition || (knownToApply.has(condition) && knownToApply.get(condition) === outer)) return false;
  if (contradict([outer, condition])) return !contradict([outer]);
  knownToApply.set(condition, outer);
  return false;
}

/** Whatever could hide a check or give a wrong verdict, in the template's order. */
export function checkTemplate(sections: readonly Section[]): TemplateProblem[] {
  const points = pointsById(sections);
  const earlierPoints = new Set<string>();
  const earlierSections = new Set<string>();
  const problems: TemplateProblem[] = points.size === 0 ? [{ kind: 'noPoints', blocking: true }] : [];
  if (mayPassLimits(sections)) problems.push({ kind: 'mayPassLimits', blocking: false });

  for (const place of templatePlaces(sections)) {
    const { section, point } = place;
    const { id, condition } = point ?? section;
    const earlier = point ? earlierPoints : earlierSections;
    const faults = (condition?.rules ?? []).flatMap((rule) => ruleProblem(rule, points, earlierPoints) || []);
    const kinds = new Set([...(point ? pointProblems(point) : sectionProblems(section)), ...faults]);
    if (earlier.has(id)) kinds.add('duplicateId');
    if (faults.length === 0 && neverApplies(place)) kinds.add('neverApplies');
    earlier.add(id);
    for (const kind of kinds)
      problems.push({ ...place, kind, blocking: !WARNINGS.some((warning) => warning === kind) });
  }
  return problems;
}
