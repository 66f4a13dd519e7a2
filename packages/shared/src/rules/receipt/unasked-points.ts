import type { LocalizedText } from '../../types/common.types';
import type { Facts } from '../../types/facts.types';
import type { Finding } from '../../types/inspection.types';
import { manyNotAskedWording, notAskedText } from '../../wording/receipt-wording';
import { unknownCountOf } from '../counts';
import { evaluateInspection, findingOf, type Check, type InspectionInput } from '../evaluate';
import { fitInOneReport } from '../inspection-size';
import { reservedFinding } from '../record-findings';
import { differingFacts, withShownFact } from './recorded-facts';

/**
 * A finding for each critical point that applies by the server's records and was not asked, with the facts that hid it.
 * `checks` are the evaluation of `byRecords`.
 */
export function unaskedFindings(
  checks: readonly Check[],
  byRecords: InspectionInput,
  shown: Facts,
): Finding[] {
  const recorded = byRecords.facts;
  const unasked = checks.filter(
    ({ point, instance, problems }) =>
      // An unknown count is one finding of its own.
      point.critical && problems.includes('unanswered') && !unknownCountOf(instance, recorded),
  );
  if (unasked.length === 0) return [];
  if (!fitInOneReport(unasked.map(findingOf)))
    return [reservedFinding('@notAsked', manyNotAskedWording(unasked.length))];

  const differences = differingFacts(shown, recorded).map((fact) => {
    const without = evaluateInspection({ ...byRecords, facts: withShownFact(recorded, shown, fact) });
    return { fact, appliesAnyway: new Set(without.checks.map(({ key }) => key)) };
  });
  // Many points share one reason, and wording is slow.
  const explanations = new Map<string, LocalizedText>();
  return unasked.map((check) => {
    const deciding = differences.filter(({ appliesAnyway }) => !appliesAnyway.has(check.key));
    const causes = (deciding.length > 0 ? deciding : differences).map(({ fact }) => fact);
    const reason = JSON.stringify(causes);
    const explanation = explanations.get(reason) ?? notAskedText(causes, shown, recorded);
    explanations.set(reason, explanation);
    return { ...findingOf(check), notAsked: true, explanation };
  });
}
