import type { Language } from '../../types/common.types';
import type { OpenDefect } from '../../types/sighting.types';
import type { Finding } from '../../types/inspection.types';
import { notRecheckedText } from '../../wording/receipt-wording';
import { dayIn } from '../calendar';
import { holderIdsOf, positionsMeet } from '../defects/defect-scope';
import { observe, repairIn, type ObservedInput } from '../defects/observe';
import { criticalFirst } from '../results';

const referenceTo = ({ inspectionId, finding: { pointId, instance }, foundAt }: OpenDefect) => ({
  inspectionId,
  pointId,
  instance,
  foundAt,
});

/** It takes only the checklist's own words from the earlier finding: the comment may be another carrier's. */
function notRechecked(defect: OpenDefect, timezone: string, language: Language): Finding {
  const { pointId, instance, label, repeat } = defect.finding;
  const explanation = notRecheckedText(dayIn(timezone, defect.foundAt));
  return {
    kind: 'answer',
    pointId,
    instance,
    checkId: defect.checkId,
    critical: true,
    label,
    ...(repeat && { repeat }),
    // An app that knows no `explanation` shows the comment.
    comment: explanation[language] ?? '',
    explanation,
    earlierDefect: referenceTo(defect),
    notRechecked: true,
    foundOnReceipt: true,
  };
}

/**
 * The inspection's findings, given the defects that were open when it was made. A critical one that it finds again
 * makes that finding critical, on any checklist. One that it does not find repaired either adds a finding.
 */
export function withStandingDefects(
  inspection: ObservedInput,
  defects: readonly OpenDefect[],
  { timezone, language }: { timezone: string; language: Language },
): Finding[] {
  const critical = defects.filter(({ finding }) => finding.critical);
  if (critical.length === 0) return [...inspection.findings];
  const observed = observe(inspection);
  const faults = new Map(critical.map(({ holderId, checkId }) => [holderId + checkId, [] as OpenDefect[]]));
  for (const sighting of observed.sightings) faults.get(sighting.holderId + sighting.checkId)?.push(sighting);
  const ids = holderIdsOf(inspection);

  const foundAgain = new Map<Finding, OpenDefect>();
  const unanswered = new Map<string, Finding>();
  for (const defect of critical) {
    if (repairIn(observed, defect)) continue;
    const { holderId, checkId, position, inspectionId, finding } = defect;
    const again = faults.get(holderId + checkId)?.filter((fault) => positionsMeet(fault.position, position));
    for (const fault of again ?? []) foundAgain.set(fault.finding, defect);
    if (again?.length) continue;

    // A defect that stays with both tractor and trailer is one finding, about neither alone.
    const key = [inspectionId, finding.instance, checkId].join('|');
    const about = (['vehicle', 'trailer', 'driver'] as const).find((holder) => ids[holder] === holderId);
    unanswered.set(key, {
      ...notRechecked(defect, timezone, language),
      ...(!unanswered.has(key) && { about }),
    });
  }

  const own = inspection.findings.map((finding) => {
    const defect = foundAgain.get(finding);
    return defect ? { earlierDefect: referenceTo(defect), ...finding, critical: true } : finding;
  });
  return criticalFirst([...unanswered.values(), ...own]);
}
