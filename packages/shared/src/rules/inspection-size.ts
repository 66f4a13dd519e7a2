import type { LocalizedText } from '../types/common.types';
import type { Answer, Finding } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { Point, Section } from '../types/template.types';
import { optionsOf } from './answers';

/** The parts of an evaluated section that count towards the limits. */
interface SizedGroup {
  section: Section;
  instance?: { itemLabel?: LocalizedText } | null;
  checks: readonly { point: Point; answer: Answer }[];
}

// Asked at every tap, of texts that never change.
const lengths = new WeakMap<LocalizedText, number>();

function lengthOf(text: LocalizedText | undefined): number {
  if (!text) return 0;
  const length = lengths.get(text) ?? JSON.stringify(text).length;
  lengths.set(text, length);
  return length;
}

function chosenLength(point: Point, value: unknown): number {
  const options = value === null ? [] : optionsOf(point);
  if (options.length === 0) return 0;
  const chosen = new Set([value].flat());
  return options.reduce((sum, { id, label }) => sum + (chosen.has(id) ? lengthOf(label) : 0), 0);
}

/**
 * How much of the template's text an inspection repeats, in all its languages. Findings and the PDF spell it out for
 * each answer, so a small request could otherwise become gigabytes.
 */
function wordingLength(groups: readonly SizedGroup[]): number {
  let length = 0;
  for (const { section, instance, checks } of groups) {
    length += lengthOf(section.title);
    for (const { point, answer } of checks)
      length += lengthOf(point.label) + lengthOf(instance?.itemLabel) + chosenLength(point, answer.value);
  }
  return length;
}

/** The limits that an inspection passes by its checklist alone, so that it can be told before anything is answered. */
export function passedLimits(groups: readonly SizedGroup[]): ('tooManyAnswers' | 'tooMuchText')[] {
  const answerCount = groups.reduce((sum, { checks }) => sum + checks.length, 0);
  if (wordingLength(groups) > LIMITS.inspectionWording) return ['tooMuchText'];
  return answerCount > LIMITS.inspectionAnswers ? ['tooManyAnswers'] : [];
}

export const fitInOneReport = (findings: readonly Finding[]) =>
  findings.length <= LIMITS.inspectionAnswers &&
  findings.reduce((sum, { label, repeat }) => sum + lengthOf(label) + lengthOf(repeat?.itemLabel), 0) <=
    LIMITS.inspectionWording;

/** Whether an inspection would pass a limit if every point applied and every section repeated as often as it can. */
export function mayPassLimits(sections: readonly Section[]): boolean {
  let [answerCount, length] = [0, 0];
  for (const { repeat, title, points } of sections) {
    const passes = !repeat ? 1 : repeat.kind === 'unit' ? 2 : LIMITS.sectionRepeats;
    answerCount += passes * points.length;
    length += passes * lengthOf(title);
    for (const { label } of points) length += passes * (lengthOf(label) + lengthOf(repeat?.itemLabel));
  }
  return answerCount > LIMITS.inspectionAnswers || length > LIMITS.inspectionWording;
}
