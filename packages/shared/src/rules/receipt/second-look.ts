import type { Facts, LastReading } from '../../types/facts.types';
import type { Answer, Finding, Stop } from '../../types/inspection.types';
import type { Template } from '../../types/template.types';
import { datesText } from '../../wording/known-wording';
import {
  futureDateText,
  unknownCountWording,
  wrongProductWording,
  wrongTemplateWording,
} from '../../wording/receipt-wording';
import { byRecordsText } from '../../wording/working-wording';
import { answerKey } from '../answers';
import { unitsOf } from '../units';
import { unknownCounts, type Count } from '../counts';
import { evaluateInspection, findingOf, type Check } from '../evaluate';
import { fitsBranch, fitsUnits } from '../facts';
import { latestReadings } from '../known/odometer';
import { reservedFinding } from '../record-findings';
import { fitsLoad, loadsOf } from '../templates/choosing';
import { identityFindings, type Lookalikes } from './identity-findings';
import { recordedFacts } from './recorded-facts';
import { unaskedFindings } from './unasked-points';

export interface ServerRecords {
  /** The version that was used, with the branches, types and loads that it was published for. */
  template: Pick<
    Template,
    'sections' | 'checkIds' | 'branchIds' | 'vehicleTypes' | 'hazardClasses' | 'productIds'
  > & {
    predatesLimits?: boolean;
  };
  /** The facts as the server's records give them now. */
  currentFacts: Facts;
  lookalikes: Lookalikes;
  /** The last odometer readings before this inspection. */
  lastReadings?: LastReading[];
}

interface Seen {
  branchId: string;
  productId: string | null;
  facts: Facts;
  answers: Answer[];
  day: string;
  stopped: Stop | undefined;
}

function templateFindings(
  template: ServerRecords['template'],
  { branchId, productId }: Seen,
  recorded: Facts,
): Finding[] {
  const types = unitsOf(recorded).map(({ facts }) => facts.type);
  const atBranch = fitsBranch(template.branchIds, branchId);
  const { product } = recorded;
  if (!atBranch || !fitsUnits(template.vehicleTypes, types))
    return [reservedFinding('@template', wrongTemplateWording(atBranch ? types : 'branch'))];
  const loads = loadsOf(productId, recorded);
  if (!product || fitsLoad(template, ...loads)) return [];
  const { name = product.name } = loads.find((load) => !fitsLoad(template, load)) ?? {};
  return [reservedFinding('@template', wrongProductWording(name))];
}

/** A clock that runs fast accepts a last test that has yet to happen, which would pass any age limit. */
const futureDateFindings = (checks: readonly Check[]): Finding[] =>
  checks
    .filter(({ problems }) => problems.includes('futureDate'))
    .map((check) => ({ ...findingOf(check), explanation: futureDateText() }));

/** The report's own working has the tablet's numbers and dates, so a NOK that only the records give brings theirs. */
function withWorking(findings: Finding[], checks: readonly Check[]): Finding[] {
  const calculated = new Map(
    checks.flatMap((check) => (check.calculation || check.onRecord ? [[check.key, check]] : [])),
  );
  return findings.map((finding) => {
    const check = calculated.get(answerKey(finding.pointId, finding.instance));
    return check
      ? { ...finding, explanation: check.onRecord ? datesText(check) : byRecordsText(check) }
      : finding;
  });
}

/** Judges the answers again, by the server's own records and date. */
export function secondLook(
  seen: Seen,
  { template, currentFacts, lookalikes, lastReadings = [] }: ServerRecords,
): { findings: Finding[]; uncounted: Count[] } {
  const { facts: shown, answers, day, stopped } = seen;
  const recorded = {
    ...recordedFacts(shown, currentFacts),
    lastReadings: latestReadings([...lastReadings, ...(shown.lastReadings ?? [])]),
  };
  const byRecords = { template, answers, facts: recorded, evaluatedOn: day, unansweredMayMeetRules: true };
  const { groups, checks, findings: found } = evaluateInspection({ ...byRecords, stopped });
  const findings = withWorking(found, checks);
  // Nobody claims that the checklist of a truck that was turned away is complete, or the right one.
  if (stopped)
    return { uncounted: [], findings: [...findings, ...identityFindings(shown, recorded, lookalikes)] };
  const uncounted = unknownCounts(groups, recorded);
  return {
    uncounted,
    findings: [
      ...findings,
      ...futureDateFindings(checks),
      ...identityFindings(shown, recorded, lookalikes),
      ...templateFindings(template, seen, recorded),
      ...uncounted.map(({ unit, attribute }) =>
        reservedFinding(`@count:${attribute}`, unknownCountWording(attribute), unit),
      ),
      ...unaskedFindings(checks, byRecords, shown),
    ],
  };
}
