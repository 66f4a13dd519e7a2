import type { Facts } from '../types/facts.types';
import type { Point, Section } from '../types/template.types';
import { answerKey } from './answers';
import type { Check } from './check.types';
import { judgeCondition } from './conditions';
import { countPointOf } from './repeat-counts';

interface Dependent {
  section: Section;
  point: Point;
}

// Step 2 asks after every tap.
const knownDependents = new WeakMap<object, Map<string, Dependent[]>>();

/** The points that an answer can bring in, by the id of its point. */
function dependentsIn(sections: readonly Section[]) {
  const known = knownDependents.get(sections);
  if (known) return known;
  const dependents = new Map<string, Dependent[]>();
  for (const section of sections) {
    for (const point of section.points) {
      const rules = [section, point].flatMap(({ condition }) => condition?.rules ?? []);
      const sources = rules.flatMap((rule) => ('pointId' in rule ? rule.pointId : []));
      for (const id of new Set(sources.concat(countPointOf(section) ?? []))) {
        const list = dependents.get(id) ?? [];
        list.push({ section, point });
        dependents.set(id, list);
      }
    }
  }
  knownDependents.set(sections, dependents);
  return dependents;
}

/** Whether an answer that is still to be given could add points to those that apply now. */
export function morePointsMayFollow(sections: readonly Section[], facts: Facts, checks: readonly Check[]) {
  const dependents = dependentsIn(sections);
  const shown = new Set(checks.map(({ key }) => key));
  return checks.some(({ point: source, instance, verdict, problems }) => {
    if (verdict !== null || problems.length === 0) return false;
    return dependents.get(source.id)?.some(({ section, point }) => {
      if (shown.has(answerKey(point.id, section.repeat && instance?.key))) return false;
      // From outside a section's repeat, any unit or compartment may be the one that applies.
      if (section.repeat && !instance) return true;
      const here = section.repeat && instance;
      const scope = { facts, unit: here?.unit, instance: here, judgeAnswerRule: () => [] };
      return [section, point].every(({ condition }) => judgeCondition(condition, scope) !== false);
    });
  });
}
