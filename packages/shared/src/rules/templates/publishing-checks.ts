import type { Verdict } from '../../types/answer.types';
import type { OwnField } from '../../types/own-field.types';
import type { AnyPoint, ConditionRule, Point, Section } from '../../types/template.types';
import { allowsNotApplicable, optionsOf, takesAnswer } from '../answers';
import { goodForDayProblem } from '../carrying/good-for-day';
import { pointFormulaProblems } from '../formulas/formula-problems';
import { mayPassLimits } from '../inspection-size';
import type { TemplateProblemKind } from '../points/point-rules';
import { rulesOf } from '../points/registry';
import { countProblems } from '../repeat-counts';
import { hasNoText } from '../text';
import { contradict } from './contradictions';
import { pointsById, templatePlaces, type TemplatePlace } from './outline';
import { fieldRuleProblem } from '../own-fields/field-rules';

/** These are legal but seldom meant, so the manager reads them before publishing. All others stop it. */
const WARNINGS: TemplateProblemKind[] = [
  'emptyTitle',
  'emptySection',
  'criticalNeverFails',
  'alwaysFails',
  'mayPassLimits',
  'countMayBeZero',
];

export interface TemplateProblem extends Partial<TemplatePlace> {
  kind: TemplateProblemKind;
  blocking: boolean;
}

const canFail = (point: AnyPoint) => rulesOf(point).canFail(point);

/** The verdicts that some answer to this point gives. */
export function possibleVerdicts(point: Point): Verdict[] {
  return [
    'ok' as const,
    ...(canFail(point) ? ['nok' as const] : []),
    ...(allowsNotApplicable(point) ? ['na' as const] : []),
  ];
}

function* pointProblems(point: AnyPoint): Generator<TemplateProblemKind> {
  if (hasNoText(point.label)) yield 'emptyLabel';
  yield* rulesOf(point).publishingProblems(point);
  if (point.critical && takesAnswer(point) && !canFail(point)) yield 'criticalNeverFails';
}

function* sectionProblems(section: Section): Generator<TemplateProblemKind> {
  if (hasNoText(section.title)) yield 'emptyTitle';
  if (section.points.length === 0) yield 'emptySection';
}

function ruleProblem(
  rule: ConditionRule,
  points: ReadonlyMap<string, Point>,
  earlier: ReadonlySet<string>,
): TemplateProblemKind | false {
  if (Object.values(rule).some((value) => Array.isArray(value) && value.length === 0)) return 'emptyRule';
  if ('comparison' in rule && rule.unreadable !== undefined) return 'unreadableRule';
  if (!('pointId' in rule)) return false;
  const source = points.get(rule.pointId);
  if (!source) return 'deletedPoint';
  if (!earlier.has(source.id)) return 'laterPoint';
  if (!rulesOf(source).readBy.includes(rule.kind)) return 'wrongPointType';
  switch (rule.kind) {
    case 'verdict':
      return (
        !possibleVerdicts(source).some((verdict) => rule.verdicts.includes(verdict)) && 'impossibleVerdict'
      );
    case 'number':
      return false;
    case 'option': {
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
export function checkTemplate(
  sections: readonly Section[],
  ownFields?: readonly OwnField[],
): TemplateProblem[] {
  const points = pointsById(sections);
  const earlierPoints = new Set<string>();
  const earlierSections = new Set<string>();
  const problems: TemplateProblem[] = [...points.values()].some(takesAnswer)
    ? []
    : [{ kind: 'noPoints', blocking: true }];
  if (mayPassLimits(sections)) problems.push({ kind: 'mayPassLimits', blocking: false });

  for (const place of templatePlaces(sections)) {
    const { section, point } = place;
    const { id, condition } = point ?? section;
    const earlier = point ? earlierPoints : earlierSections;
    const faults = (condition?.rules ?? []).flatMap(
      (rule) =>
        (rule.kind === 'field'
          ? fieldRuleProblem(rule, ownFields)
          : ruleProblem(rule, points, earlierPoints)) || [],
    );
    const kinds = new Set([...(point ? pointProblems(point) : sectionProblems(section)), ...faults]);
    const setup = { sections, points, earlier: earlierPoints, ownFields };
    for (const kind of point ? pointFormulaProblems(point, section, setup) : []) kinds.add(kind);
    const notForDay = point && goodForDayProblem(point, section);
    if (notForDay) kinds.add(notForDay);
    if (!point) for (const kind of countProblems(section, sections)) kinds.add(kind);
    if (earlier.has(id)) kinds.add('duplicateId');
    if (faults.length === 0 && neverApplies(place)) kinds.add('neverApplies');
    earlier.add(id);
    for (const kind of kinds) problems.push({ ...place, kind, blocking: !WARNINGS.includes(kind) });
  }
  return problems;
}
