import type { Facts } from '../types/facts.types';
import type { Section } from '../types/template.types';
import type { FactGap } from '../types/gap.types';
import type { ConditionScope, Outcome } from './condition.types';
import { judgeCondition } from './conditions';
import { attributeGaps, unitsOf } from './units';
import type { Homes } from './formulas/calculation.types';
import { formulaGaps } from './formulas/formula-gaps';
import { homesOf } from './formulas/passes';
import { instancesOf, REPEAT_ATTRIBUTES } from './repeats';

const gapsIn = (outcome: Outcome) => (typeof outcome === 'boolean' ? [] : outcome);

function sectionGaps(section: Section, facts: Facts, homes: Homes): FactGap[] {
  const kind = section.repeat?.kind;
  return instancesOf(section, facts, []).flatMap((instance) => {
    // No point is answered yet, so a rule on an answer may go either way.
    const scope: ConditionScope = { facts, unit: instance?.unit, instance, judgeAnswerRule: () => [] };
    const shown = judgeCondition(section.condition, scope);
    if (shown === false) return [];
    const counted = unitsOf(facts).filter(({ unit }) => unit === instance?.unit);
    return [
      ...gapsIn(shown),
      ...(kind === 'axle' || kind === 'compartment' ? attributeGaps(counted, REPEAT_ATTRIBUTES[kind]) : []),
      ...section.points.flatMap((point) => {
        const applies = judgeCondition(point.condition, scope);
        return applies === false
          ? []
          : [...gapsIn(applies), ...formulaGaps(point, section, instance, facts, homes)];
      }),
    ];
  });
}

/** What Step 1 asks for: the unknown facts that could change which points apply, or that a formula reads. */
export function factGaps(sections: readonly Section[], facts: Facts): FactGap[] {
  return [...new Set(sections.flatMap((section) => sectionGaps(section, facts, homesOf(sections))))];
}
