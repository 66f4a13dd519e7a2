import type { Facts } from '../../types/facts.types';
import type { Submission } from '../../types/inspection.types';
import { LIMITS } from '../../types/limits';
import type { Section } from '../../types/template.types';
import { answerKey, judgeValue } from '../answers';
import { unsoundCompartments } from '../loads';
import { rulesOf } from '../points/registry';
import { recheckKey } from '../rechecks';
import { passesIn } from '../section-passes';

/** Something that no release of the app sends. `key` is an answer key, a media id, or the path of a fact or recheck. */
export interface Irregularity {
  reason:
    | 'unknownPoint'
    | 'unknownInstance'
    | 'noSuchPart'
    | 'answeredTwice'
    | 'invalidValue'
    | 'listedTwice'
    | 'countUnknown'
    | 'unsoundLoad'
    | 'unknownDefect';
  key: string;
}

function isInstanceKey({ repeat }: Section, key: string): boolean {
  if (!repeat) return key === '';
  if (repeat.kind === 'manual') return /^[1-9]\d*$/.test(key) && Number(key) <= LIMITS.sectionRepeats;
  return (repeat.kind === 'unit' ? /^(vehicle|trailer)$/ : /^(vehicle|trailer)\.[1-9]\d*$/).test(key);
}

/** A misspelt point, or compartment 7 of 6, must not pass for a hidden one: it may hold a NOK. */
export function irregularities(
  submission: Submission,
  sections: readonly Section[],
  facts: Facts,
  evaluatedOn: string,
): Irregularity[] {
  const { answers, media, rechecks = [] } = submission;
  const passesOf = passesIn({ template: { sections }, facts, answers, evaluatedOn });
  const places = new Map(
    sections.flatMap((section) => {
      const passes = new Set(passesOf(section).map((instance) => instance?.key ?? ''));
      return section.points.map((point) => [point.id, { point, section, passes }] as const);
    }),
  );
  const found: Irregularity[] = [];
  const answered = new Set<string>();
  for (const { pointId, instance, value, beforeRepair } of answers) {
    const key = answerKey(pointId, instance);
    const place = places.get(pointId);
    if (!place) found.push({ reason: 'unknownPoint', key });
    else if (!isInstanceKey(place.section, instance)) found.push({ reason: 'unknownInstance', key });
    else if (answered.has(key)) found.push({ reason: 'answeredTwice', key });
    // A photo or an instruction ignores its value, but a NOK must not vanish.
    else if (value === 'nok' && rulesOf(place.point).takes) found.push({ reason: 'invalidValue', key });
    else if (!place.passes.has(instance)) {
      const { verdict, problem, value: read } = judgeValue(place.point, value, evaluatedOn);
      // A number whose calculated limit cannot be known here is not harmless.
      const harmless = verdict === 'ok' || verdict === 'na' || (problem === 'unanswered' && read === null);
      if (!harmless || beforeRepair) found.push({ reason: 'noSuchPart', key });
    }
    answered.add(key);
  }
  for (const [index, { defect, ...reference }] of rechecks.entries()) {
    const card = recheckKey({ ...reference, ...defect });
    if (!defect || answered.has(card))
      found.push({ reason: defect ? 'answeredTwice' : 'unknownDefect', key: `rechecks.${index}` });
    answered.add(card);
  }
  for (const key of unsoundCompartments(submission, facts, submission.facts !== undefined))
    found.push({ reason: 'unsoundLoad', key: `compartmentProductIds.${key}` });
  const listed = new Set<string>();
  for (const { id } of media) {
    if (listed.has(id)) found.push({ reason: 'listedTwice', key: id });
    listed.add(id);
  }
  return found;
}
