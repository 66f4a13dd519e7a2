import { inEveryLanguage } from '../i18n/translator';
import type { Answer, Finding, Stop, Submission } from '../types/inspection.types';
import type { Driver } from '../types/master-data.types';
import type { TemplateSnapshot } from '../types/template.types';
import type { Check } from './check.types';
import { failuresOf } from './formulas/limits';
import { isBlank } from './text';

const TURNED_AWAY_POINT_ID = '@turnedAway';

/** Stands in for the template of a truck that is turned away where none fits. */
export const NO_TEMPLATE: TemplateSnapshot = {
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
  version: 1,
  name: '—',
  sections: [],
};

/** Stands in for the driver of a truck that is turned away, who has left or gives no name. It is in no master data. */
export const NO_DRIVER: Omit<Driver, 'orgId' | 'carrierId' | 'revision' | 'updatedAt'> = {
  id: 'ffffffff-ffff-ffff-ffff-fffffffffffe',
  fullName: '—',
  licenceNo: '—',
  licenceExpiry: '9999-12-31',
  documents: [],
  blockedReason: null,
  provisional: false,
  archived: false,
};

export const hasNoTemplate = ({ stopped, templateId }: Pick<Submission, 'stopped' | 'templateId'>) =>
  !!stopped && templateId === NO_TEMPLATE.id;

export const hasNoDriver = ({ stopped, driverId }: Pick<Submission, 'stopped' | 'driverId'>) =>
  !!stopped && driverId === NO_DRIVER.id;

/** It is what gives "Do not load". It is no defect, and has nothing to correct. */
export const turnedAwayFinding = ({ reason, note }: Stop): Finding => ({
  kind: 'answer',
  pointId: TURNED_AWAY_POINT_ID,
  instance: '',
  critical: true,
  label: inEveryLanguage((t) => t('turnAway.finding', { reason: t(`turnAway.reason.${reason}`) })),
  comment: note,
});

export const isTurnedAway = ({ pointId }: Finding) => pointId === TURNED_AWAY_POINT_ID;

/** A point that applies and was never answered, which only the report of a truck that was turned away can have. */
export const isUnchecked = ({ problems }: { problems: readonly string[] }) => problems.includes('unanswered');

/**
 * A truck may be turned away before anyone is asked for its tare. A calculation that fails for want of such a value,
 * and that the inspector has said nothing about, was not checked. As a NOK it would stay with the truck as a defect.
 */
export function uncheckedIfUncalculated(check: Check): Check {
  const { verdict, calculation, answer } = check;
  const isNoted = !isBlank(answer.comment) || answer.photoIds.length > 0 || answer.beforeRepair;
  const lacksValue = calculation && failuresOf(calculation).some(({ reason }) => reason === 'unknown');
  return verdict === 'nok' && lacksValue && !isNoted
    ? { ...check, verdict: null, problems: ['unanswered'] }
    : check;
}

interface Lack {
  reason: string;
  check?: { point: { critical: boolean }; answer: Answer };
}

/** Whether a truck can be turned away in spite of this. Only a critical defect that is the reason needs its evidence. */
export function isExcused({ reason, check }: Lack, stop: Stop): boolean {
  if (reason === 'photoNeeded') return !check?.answer.beforeRepair;
  if (reason === 'commentRequired' || reason === 'photoRequired')
    return !check?.answer.beforeRepair && !(stop.reason === 'defect' && check?.point.critical);
  return ['unanswered', 'signerNameRequired', 'lowerReading', 'driverSig'].includes(reason);
}

/** Whether a critical defect is given as the reason, and none was found. */
export const lacksDefect = (stop: Stop, findings: readonly Finding[]) =>
  stop.reason === 'defect' && !findings.some((finding) => finding.critical && !isTurnedAway(finding));
