import {
  documentState,
  isArchived,
  LICENCE_WARNING_DAYS,
  type AnyFields,
  type RecordKind,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../stores';
import { Badge, Row } from '../common';
import { DOCUMENT_LOOKS, documentLinesOf } from './record-documents';
import { useDocumentTypes } from './record-queries';

const WORST_FIRST = [
  ['expired', 'documentExpired'],
  ['missing', 'documentMissing'],
  ['expiring', 'documentExpiring'],
] as const;

/** What an inspector would meet at the gate. A record with nothing against it has no badge. */
export function RecordBadges({ kind, record }: { kind: RecordKind; record: AnyFields }) {
  const { t } = useTranslation();
  const today = useToday();
  const lines = documentLinesOf(kind, record, useDocumentTypes().data ?? [], today);
  if (isArchived(kind, record)) return <Badge label={t('records.state.archived')} icon="archive-outline" />;

  const licence =
    record.licenceExpiry &&
    documentState({ expiresOn: record.licenceExpiry, warningDays: LICENCE_WARNING_DAYS }, today);
  const states = [...lines.map(({ state }) => state), licence === 'expiring' && licence];
  const worst = WORST_FIRST.find(([state]) => states.includes(state));
  if (!record.blockedReason && !record.provisional && licence !== 'expired' && !worst) return null;
  return (
    <Row wrap gap="xs">
      {!!record.blockedReason && <Badge solid tone="nok" icon="cancel" label={t('records.state.blocked')} />}
      {record.provisional && (
        <Badge tone="primary" icon="help-circle-outline" label={t('records.state.provisional')} />
      )}
      {licence === 'expired' && (
        <Badge tone="warning" icon={DOCUMENT_LOOKS.expired.icon} label={t('records.state.licenceExpired')} />
      )}
      {worst && (
        <Badge
          icon={DOCUMENT_LOOKS[worst[0]].icon}
          tone={lines.some(({ refuses }) => refuses) ? 'nok' : 'warning'}
          label={t(`records.state.${worst[1]}`)}
        />
      )}
    </Row>
  );
}
