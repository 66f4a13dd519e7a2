import type { OpenDefect } from '../../types/sighting.types';
import type { Answer, Finding, Recheck } from '../../types/inspection.types';
import type { DefectReference } from '../../types/recheck.types';
import { answerKey } from '../answers';
import { rulesOf } from '../points/registry';
import type { Check } from '../evaluate';
import { holderIdsOf, positionsMeet, scopeOf, type Combination, type DefectScope } from './defect-scope';

export interface ObservedInput extends Combination {
  id: string;
  branchId: string;
  carrierId: string;
  /** When it counts as made. */
  at: string;
  checks: readonly Check[];
  findings: readonly Finding[];
  rechecks?: readonly Recheck[];
}

/** What one answer or recheck says of one holder. */
export interface Observation extends Pick<Answer, 'comment' | 'photoIds'> {
  position: string;
  /** `unchecked`: NA, carried over, left open, or doubted on receipt. */
  outcome: 'ok' | 'fault' | 'unchecked';
  isRecheck: boolean;
}

/** What one inspection says about defects. */
export interface Observed {
  id: string;
  branchId: string;
  at: string;
  holderIds: string[];
  /** By holder and check. */
  observations: Map<string, Observation[]>;
  /** Each fault that it saw, once for each of its holders. */
  sightings: OpenDefect[];
}

type Statement = DefectScope & Observation & { finding: Finding | undefined };

const keyOf = (holderId: string, checkId: string) => `${holderId}|${checkId}`;

function checkStatements({ checks, findings, trailerId }: ObservedInput): Statement[] {
  const standing = findings.filter(({ repaired, notRechecked }) => !repaired && !notRechecked);
  const found = new Map(
    standing.map((finding) => [
      `${answerKey(finding.pointId, finding.instance)}|${finding.checkId}`,
      finding,
    ]),
  );

  return checks
    .filter(({ recheck, point }) => !recheck && !rulesOf(point).takes)
    .map((check) => {
      const { checkId, verdict, answer } = check;
      const finding = found.get(`${check.key}|${checkId}`);
      // A recheck's finding can bear the same point, and casts no doubt on this answer.
      const isDoubted = finding !== undefined && !finding.earlierDefect;
      let outcome: Observation['outcome'] = 'unchecked';
      if (!answer.carriedFrom && verdict === 'nok') outcome = 'fault';
      if (!answer.carriedFrom && verdict === 'ok' && !isDoubted) outcome = 'ok';
      const { comment, photoIds } = answer;
      const { position, holders } = scopeOf(check, trailerId !== null);
      return { position, holders, checkId, outcome, comment, photoIds, finding, isRecheck: false };
    });
}

function recheckStatements({ rechecks = [], findings }: ObservedInput): Statement[] {
  const referenceKey = ({ inspectionId, pointId, instance }: DefectReference) =>
    `${inspectionId}|${answerKey(pointId, instance)}`;
  const stillThere = new Map<string, Finding>();
  for (const finding of findings)
    if (finding.earlierDefect && !finding.notRechecked)
      stillThere.set(`${referenceKey(finding.earlierDefect)}|${finding.checkId}`, finding);

  return rechecks.flatMap(({ defect, repaired, comment, photoIds, ...reference }) => {
    if (!defect) return [];
    const { checkId, position, holders } = defect;
    const finding = stillThere.get(`${referenceKey(reference)}|${checkId}`);
    const outcome = repaired ? 'ok' : 'fault';
    return { checkId, position, holders, outcome, comment, photoIds, finding, isRecheck: true };
  });
}

export function observe(inspection: ObservedInput): Observed {
  const { id, branchId, carrierId, at } = inspection;
  const ids = holderIdsOf(inspection);
  const observations = new Map<string, Observation[]>();
  const sightings = new Map<string, OpenDefect>();

  for (const statement of [...checkStatements(inspection), ...recheckStatements(inspection)]) {
    const { holders, checkId, position, outcome, finding, photoIds } = statement;
    for (const holder of holders) {
      const holderId = ids[holder];
      if (holderId === null) continue;
      const key = keyOf(holderId, checkId);
      const said = observations.get(key) ?? [];
      said.push(statement);
      observations.set(key, said);

      if (outcome !== 'fault' || !finding) continue;
      const seen = sightings.get(`${key}|${position}`);
      if (seen && (seen.finding.critical || !finding.critical)) continue;
      sightings.set(`${key}|${position}`, {
        branchId,
        holderId,
        checkId,
        position,
        foundAt: at,
        lastSeenAt: at,
        inspectionId: id,
        carrierId,
        finding,
        photoIds,
        photoPaths: [],
      });
    }
  }
  const holderIds = Object.values(ids).filter((holderId) => holderId !== null);
  return { id, branchId, at, holderIds, observations, sightings: [...sightings.values()] };
}

type DefectPlace = Pick<OpenDefect, 'holderId' | 'checkId' | 'position'>;

/** All that an inspection says of a defect. A recheck is about its own defect only. */
const observationsOf = ({ observations }: Observed, { holderId, checkId, position }: DefectPlace) =>
  (observations.get(keyOf(holderId, checkId)) ?? []).filter((said) =>
    said.isRecheck ? said.position === position : positionsMeet(said.position, position),
  );

/** The OK by which an inspection finds a defect repaired, whatever their times. Where it says both, the fault wins. */
export function repairIn(inspection: Observed, defect: DefectPlace): Observation | undefined {
  const said = observationsOf(inspection, defect);
  if (said.some(({ outcome, position }) => outcome === 'fault' && position === defect.position))
    return undefined;
  const recheck = said.find(({ isRecheck }) => isRecheck);
  if (recheck) return recheck;
  if (!said.every(({ outcome }) => outcome === 'ok')) return undefined;
  return said.find(({ photoIds }) => photoIds.length > 0) ?? said[0];
}
