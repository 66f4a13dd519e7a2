import type { LocalInspection } from '@loadgate/offline';
import { formatNumber, type Translate } from '@loadgate/shared';

export function agoText(t: Translate, elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return t('sync.ago.days', { count: Math.floor(hours / 24) });
  if (hours >= 1) return t('sync.ago.hours', { count: hours });
  return minutes >= 1 ? t('sync.ago.minutes', { count: minutes }) : t('sync.ago.now');
}

export function sizeText(t: Translate, language: string, bytes: number): string {
  if (bytes >= 1e9) return t('sync.size.giga', { value: formatNumber(bytes / 1e9, language, 1) });
  if (bytes >= 1e6) return t('sync.size.mega', { value: formatNumber(bytes / 1e6, language, 1) });
  return t('sync.size.kilo', { value: formatNumber(Math.ceil(bytes / 1e3), language) });
}

export const whoCanSendText = (
  t: Translate,
  { state, authorName: name, branchName }: Pick<LocalInspection, 'state' | 'authorName' | 'branchName'>,
) =>
  state === 'otherBranch'
    ? t('sync.otherBranchNote', { name, branch: branchName || t('sync.formerBranch') })
    : t('sync.signedOutNote', { name });
