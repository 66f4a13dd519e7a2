import type { PassCheck } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { device, useSession } from '../../stores';
import { Callout } from '../common';

const STALE_AFTER_MS = 60 * 60_000;

/** Says how old the tablet's knowledge is, where the server could not be asked. */
export function KnowledgeAge({ check: { online, knownAsOf, reason } }: { check: PassCheck }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useSession((session) => session.activeBranch?.timezone);
  // The server is never asked about a text that is no pass.
  if (online || reason === 'unreadable') return null;

  const age = knownAsOf
    ? t('pass.known.asOf', { time: format.dateTime(knownAsOf, zone) })
    : t('pass.known.never');
  const stale = !knownAsOf || device().now() - Date.parse(knownAsOf) > STALE_AFTER_MS;
  return (
    <Callout
      tone={stale ? 'warning' : 'neutral'}
      icon="cloud-off-outline"
      title={t(stale ? 'pass.known.stale' : 'pass.known.offline')}
      message={stale ? `${age} ${t('pass.known.staleHelp')}` : age}
      testID={stale ? 'knowledge-stale' : 'knowledge-age'}
    />
  );
}
