import { inEveryLanguage } from '../i18n/translator';
import type { LocalizedText } from '../types/common.types';
import { HOLDERS, type DocumentFact, type Facts, type Holder } from '../types/facts.types';
import type { Finding, Unit } from '../types/inspection.types';
import type { Driver } from '../types/master-data.types';
import { daysBetween, isPast } from './calendar';
import { isPlaceholder } from './placeholders';
import { isSameDriver, isSameLicence, isSameName } from './same-driver';

export const LICENCE_POINT_ID = '@licence';
export const BLOCK_POINT_ID = '@block';
export const documentPointId = (typeId: string) => `@document:${typeId}`;

export type DocumentState = 'valid' | 'expiring' | 'expired' | 'missing';

export function documentState(
  { expiresOn, warningDays }: Pick<DocumentFact, 'expiresOn' | 'warningDays'>,
  today: string,
): DocumentState {
  if (expiresOn === null) return 'missing';
  if (isPast(expiresOn, today)) return 'expired';
  return daysBetween(today, expiresOn) <= warningDays ? 'expiring' : 'valid';
}

const labels: Partial<Record<'licence' | 'block', LocalizedText>> = {};
const labelOf = (kind: 'licence' | 'block') =>
  (labels[kind] ??= inEveryLanguage((t) => t(`finding.${kind}`)));

export const blockFinding = (holder: Holder, reason: string): Finding => ({
  kind: 'block',
  pointId: BLOCK_POINT_ID,
  holder,
  instance: holder,
  critical: true,
  label: labelOf('block'),
  comment: reason,
});

type Person = Pick<Driver, 'fullName' | 'licenceNo'>;

/** The licence number decides. Where either number is a placeholder, only the names are left to go by. */
function mayBeSamePerson(one: Person, other: Person): boolean {
  return isPlaceholder(one.licenceNo) || isPlaceholder(other.licenceNo)
    ? isSameName(one.fullName, other.fullName)
    : isSameLicence(one.licenceNo, other.licenceNo);
}

/** The reason for a block on someone who may be this driver. Once a manager has approved the driver, only a duplicate's holds. */
export function blockOnSamePerson(
  driver: Person & Pick<Driver, 'provisional'>,
  others: readonly (Person & Pick<Driver, 'blockedReason'>)[],
): string | null {
  const isSame = driver.provisional ? mayBeSamePerson : isSameDriver;
  const blocked = others.find((other) => other.blockedReason !== null && isSame(driver, other));
  return blocked?.blockedReason ?? null;
}

/** A doubt about the inspection itself. Its kind is `answer`, since released apps can read no new kind. */
export const reservedFinding = (
  pointId: `@${string}`,
  wording: Required<Pick<Finding, 'label' | 'explanation'>>,
  unit?: Unit,
): Finding => ({
  kind: 'answer',
  pointId,
  instance: unit ?? '',
  critical: true,
  comment: '',
  ...wording,
  ...(unit && { repeat: { key: unit, kind: 'unit', unit } }),
});

function holderFindings(facts: Facts, holder: Holder, today: string): Finding[] {
  const record = facts[holder];
  if (!record) return [];
  const about = { holder, instance: holder, comment: '' };
  const findings: Finding[] = [];

  if ('blockedReason' in record && record.blockedReason !== null)
    findings.push(blockFinding(holder, record.blockedReason));
  if ('licenceExpiry' in record && isPast(record.licenceExpiry, today)) {
    findings.push({
      ...about,
      kind: 'licence',
      pointId: LICENCE_POINT_ID,
      critical: false,
      label: labelOf('licence'),
      expiresOn: record.licenceExpiry,
    });
  }
  for (const { typeId, name, expiresOn, whenExpired, whenMissing, onlyWhereAsked } of record.documents) {
    if (onlyWhereAsked || (expiresOn !== null && !isPast(expiresOn, today))) continue;
    const critical = (expiresOn === null ? whenMissing : whenExpired) === 'refusal';
    findings.push({
      ...about,
      kind: 'document',
      pointId: documentPointId(typeId),
      critical,
      label: name,
      expiresOn,
    });
  }
  return findings;
}

/** What master data alone says against a truck: blocks, the licence, documents. These need no comment or photo. */
export function recordFindings(facts: Facts, today: string): Finding[] {
  return HOLDERS.flatMap((holder) => holderFindings(facts, holder, today));
}
