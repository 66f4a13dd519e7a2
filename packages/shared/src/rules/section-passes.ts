import type { Section } from '../types/template.types';
import { evaluateInspection, type InspectionInput } from './evaluate';
import { countIn, countPointOf } from './repeat-counts';
import { instancesOf } from './repeats';

/** Gives a section's passes as the evaluator has them, whether or not its condition is met. */
export function passesIn(input: InspectionInput) {
  const { template, facts, answers } = input;
  const checks = template.sections.some(countPointOf) ? evaluateInspection(input).checks : [];
  const values = new Map(checks.map(({ key, answer }) => [key, answer.value]));
  return (section: Section) =>
    instancesOf(section, facts, answers, countIn(values.get(countPointOf(section) ?? '')));
}
