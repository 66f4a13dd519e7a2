import type { Facts } from '../../types/facts.types';
import type { Finding } from '../../types/inspection.types';
import { lowerReadingWording } from '../../wording/known-wording';
import { answerKey } from '../answers';
import { isPast } from '../calendar';
import type { Check } from '../check.types';
import { paperExpiry } from '../points/date';
import { documentPointId, LICENCE_POINT_ID, reservedFinding } from '../record-findings';
import { documentOnRecord, LICENCE } from './documents';
import { lastReadingOf, runsBackwards } from './odometer';

/** Adds to a check what the records say about its point. A reading that runs backwards needs the inspector's word. */
export function noteRecords(check: Check, facts: Facts): void {
  const { point, instance, answer } = check;
  const onRecord = point.type === 'date' && documentOnRecord(point, facts, instance);
  if (onRecord) check.onRecord = onRecord;
  const lastReading = lastReadingOf(point, facts, instance);
  if (!lastReading) return;
  check.lastReading = lastReading;
  if (runsBackwards(check) && answer.confirmedReading !== answer.value) check.problems.push('lowerReading');
}

const lowerReadingFindings = (checks: readonly Check[]): Finding[] =>
  checks.flatMap((check) =>
    check.lastReading && runsBackwards(check)
      ? {
          ...reservedFinding(
            `@odometer:${check.lastReading.measure}`,
            lowerReadingWording(check, check.lastReading),
            check.lastReading.unit,
          ),
          critical: false,
        }
      : [],
  );

/**
 * The findings, with one fault for each document: a point that fails on it takes the place of the record's own finding,
 * and is as grave as the graver of the two. Readings that run backwards are added as remarks.
 */
export function withKnownFindings(findings: Finding[], checks: readonly Check[], today: string): Finding[] {
  const known = checks.filter(({ onRecord, lastReading }) => onRecord ?? lastReading);
  if (known.length === 0) return findings;
  const keyOf = ({ pointId, instance }: Finding) => answerKey(pointId, instance);
  const critical = new Set(findings.filter((finding) => finding.critical).map(keyOf));
  const replaced = new Set<string>();
  for (const { key, point, verdict, answer, onRecord } of known) {
    if (!onRecord || point.type !== 'date' || verdict !== 'nok') continue;
    const { typeId, holder, expiresOn, refusesExpired } = onRecord;
    const ofRecord = answerKey(typeId === LICENCE ? LICENCE_POINT_ID : documentPointId(typeId), holder);
    const expired = [paperExpiry(point, answer.value), expiresOn].some((day) => day && isPast(day, today));
    replaced.add(ofRecord);
    if (critical.has(ofRecord) || (refusesExpired && expired)) critical.add(key);
  }
  const kept = findings.filter((finding) => !replaced.has(keyOf(finding)));
  return [
    ...kept.map((finding) =>
      !finding.critical && !finding.repaired && critical.has(keyOf(finding))
        ? { ...finding, critical: true }
        : finding,
    ),
    ...lowerReadingFindings(known),
  ];
}
