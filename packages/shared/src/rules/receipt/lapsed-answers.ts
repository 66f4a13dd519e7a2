import { dequal } from 'dequal';
import type { Answer, Finding } from '../../types/inspection.types';
import type { TemplateSnapshot } from '../../types/template.types';
import { lapsedAnswersWording, lapsedAnswerText, type Lapse } from '../../wording/carried-wording';
import { answerKey } from '../answers';
import { CLOCK_TOLERANCE_MS } from '../calendar';
import {
  answeredAtOf,
  contradictionsBy,
  isSameSubject,
  isTooOld,
  unchangedPoints,
  type CarrySubject,
  type Fault,
} from '../carrying/carry-rules';
import type { Place } from '../carrying/dependencies';
import { findingOf, type Check, type CheckGroup } from '../evaluate';
import { fitInOneReport } from '../inspection-size';
import { reservedFinding } from '../record-findings';

/** A stored inspection that answers are carried over from. */
export interface CarrySource extends CarrySubject {
  id: string;
  startedAt: string;
  submittedAt: string;
  effectiveAt: Date;
  isVoided: boolean;
  template: TemplateSnapshot;
  answers: readonly Answer[];
}

/** What the server holds about a submission's carried answers. Ids are those of today's records, after any merge. */
export interface CarryRecords {
  subject: CarrySubject;
  template: TemplateSnapshot;
  /** Those in the submission's own branch. */
  sources: readonly CarrySource[];
  /** What was found on this truck and driver since. */
  faults: readonly Fault[];
}

interface Times {
  submittedAt: string;
  effectiveAt: Date;
  /** The branch's. */
  timezone: string;
}

function lapseFinder({ subject, template, sources, faults }: CarryRecords, own: Times) {
  const known = new Map(
    sources.map((source) => {
      const given = new Map(
        source.answers.map((answer) => [answerKey(answer.pointId, answer.instance), answer]),
      );
      return [source.id, { ...source, given, unchanged: unchangedPoints(source.template, template) }];
    }),
  );
  const earlierFaults = faults.filter(({ at }) => at <= own.effectiveAt.getTime());
  const isContradicted = contradictionsBy(earlierFaults, template, subject);

  return ({ key, point, answer }: Check, place: Place): Lapse | undefined => {
    const { carriedFrom } = answer;
    if (!carriedFrom) return undefined;
    const source = known.get(carriedFrom.inspectionId);
    if (!source) return 'unknown';
    if (source.isVoided) return 'voided';
    if (!isSameSubject(source, subject, place)) return 'otherSubject';

    const first = source.given.get(key);
    const answeredAt = Date.parse(answeredAtOf(source));
    const isAsGiven = first && !first.carriedFrom && !first.beforeRepair && dequal(first.value, answer.value);
    if (!isAsGiven || !source.unchanged.has(point.id) || Date.parse(carriedFrom.answeredAt) !== answeredAt)
      return 'otherAnswer';

    // By the devices' clocks, and by the server's where one of those is impossible.
    const at = source.effectiveAt.getTime();
    const between = own.effectiveAt.getTime() - at;
    if (between < -CLOCK_TOLERANCE_MS) return 'otherAnswer';
    const ranOut = (from: number, to: number) =>
      isTooOld(point, answer.value, { from, to: to - CLOCK_TOLERANCE_MS, timezone: own.timezone });
    if (ranOut(answeredAt, Date.parse(own.submittedAt)) || ranOut(at, at + between)) return 'tooOld';
    return isContradicted(place, { id: source.id, at }) ? 'contradicted' : undefined;
  };
}

/** A carried answer that its source does not bear out was not checked. A critical one refuses the truck; the rest make one remark. */
export function lapsedAnswerFindings(
  groups: readonly CheckGroup[],
  records: CarryRecords,
  own: Times,
): Finding[] {
  const lapseOf = lapseFinder(records, own);
  const lapsed = groups.flatMap(({ section, checks }) =>
    checks.flatMap((check) => {
      const lapse = lapseOf(check, { ...check, section });
      return lapse ? { lapse, finding: { ...findingOf(check), notAsked: true } } : [];
    }),
  );
  const critical = lapsed.filter(({ finding }) => finding.critical);
  const areListed = fitInOneReport(critical.map(({ finding }) => finding));
  const rest = areListed ? lapsed.filter(({ finding }) => !finding.critical) : lapsed;
  const listed = (areListed ? critical : []).map(({ finding, lapse }) => ({
    ...finding,
    explanation: lapsedAnswerText(lapse),
  }));
  if (!rest[0]) return listed;
  const summary = reservedFinding('@carried', lapsedAnswersWording(rest.length, rest[0].lapse));
  return [...listed, { ...summary, critical: !areListed, notAsked: true }];
}
