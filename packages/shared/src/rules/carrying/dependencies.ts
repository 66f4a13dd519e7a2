import type { Answer, Instance } from '../../types/answer.types';
import type { Point, Section } from '../../types/template.types';
import { emptyAnswer } from '../answers';
import type { CheckedTemplate } from '../checks';
import { concerns } from '../concerns';
import { formulaInputsOf } from '../formulas/point-formulas';
import { countPointOf } from '../repeat-counts';

/** A point in one pass through its section. */
export interface Place {
  section: Section;
  point: Point;
  instance: Instance | undefined;
}

/** The ids of the earlier points whose answers a point depends on: those that its formulas, conditions and repeat read. */
function dependenciesOf(point: Point, section: Section): string[] {
  const rules = [section.condition, point.condition].flatMap((condition) => condition?.rules ?? []);
  return [
    ...rules.flatMap((rule) => ('pointId' in rule ? rule.pointId : [])),
    ...formulaInputsOf(point),
  ].concat(countPointOf(section) ?? []);
}

/** Read from the key alone, since a draft has no facts while Step 1 is being changed. */
function instanceAt({ repeat }: Section, key: string): Instance | undefined {
  if (!repeat) return undefined;
  const parts = key.split('.');
  const unit = (['vehicle', 'trailer'] as const).find((name) => name === parts[0]);
  return { key, kind: repeat.kind, unit, number: repeat.kind === 'unit' ? undefined : Number(parts.at(-1)) };
}

/**
 * Empties the carried answers that `mustAsk` picks, and the carried answers that depend on anything that it picks.
 * An emptied answer keeps its place, and so an item that was added by hand. With nothing to empty, returns `answers`.
 */
export function askAgain(
  template: CheckedTemplate,
  answers: Answer[],
  mustAsk: (answer: Answer, place: Place) => boolean,
): Answer[] {
  const byPoint = new Map(answers.map(({ pointId }) => [pointId, [] as Answer[]]));
  for (const answer of answers) byPoint.get(answer.pointId)?.push(answer);
  const asked = new Map<string, Place[]>();
  const emptied = new Set<Answer>();

  for (const section of template.sections) {
    for (const point of section.points) {
      const sources = dependenciesOf(point, section).flatMap((pointId) => asked.get(pointId) ?? []);
      const places: Place[] = [];
      for (const answer of byPoint.get(point.id) ?? []) {
        const place = { section, point, instance: instanceAt(section, answer.instance) };
        const depends = sources.some((source) =>
          concerns(source.instance, place.instance, source.section === section),
        );
        if (!depends && !mustAsk(answer, place)) continue;
        places.push(place);
        if (answer.carriedFrom) emptied.add(answer);
      }
      asked.set(point.id, places);
    }
  }
  if (emptied.size === 0) return answers;
  return answers.map((answer) =>
    emptied.has(answer) ? emptyAnswer(answer.pointId, answer.instance) : answer,
  );
}
