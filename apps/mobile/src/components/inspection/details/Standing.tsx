import type { MasterData } from '@loadgate/offline';
import {
  documentState,
  localize,
  requiredDocuments,
  type DocumentFact,
  type HeldDocument,
  type Holder,
} from '@loadgate/shared';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useReader } from '../../../hooks/useReader';
import { useToday } from '../../../stores';
import { Badge, Callout, Icon, Row, Stack, Text } from '../../common';

interface StandingProps {
  holder: Holder;
  /** Which documents apply. */
  kind: Parameters<typeof requiredDocuments>[0];
  record: { documents: HeldDocument[]; blockedReason?: string | null; provisional?: boolean };
  master: MasterData;
}

const STATE_LOOK = {
  valid: { tone: 'ok', icon: 'check-circle-outline' },
  expiring: { tone: 'warning', icon: 'clock-alert-outline' },
  expired: { tone: 'nok', icon: 'close-circle' },
  missing: { tone: 'warning', icon: 'help-circle-outline' },
} as const;

/** What master data says about a truck, trailer, driver or carrier: a block, and each document that it must hold. */
export function Standing({ holder, kind, record, master }: StandingProps) {
  const { t } = useReader();
  const documents = requiredDocuments(kind, record.documents, master.documentTypes.all).filter(
    ({ onlyWhereAsked, expiresOn }) => !onlyWhereAsked || expiresOn !== null,
  );
  if (!record.blockedReason && !record.provisional && documents.length === 0) return null;
  return (
    <Stack gap="sm" testID={`standing-${holder}`}>
      {record.provisional && (
        <Badge tone="primary" icon="clock-outline" label={t('inspection.unlisted.awaitsApproval')} />
      )}
      {!!record.blockedReason && (
        <Callout tone="nok" icon="cancel" title={t('finding.block')} message={record.blockedReason} />
      )}
      {documents.map((document) => (
        <DocumentLine key={document.typeId} document={document} />
      ))}
    </Stack>
  );
}

function DocumentLine({ document }: { document: DocumentFact }) {
  const { t, languages } = useReader();
  const format = useFormat();
  const state = documentState(document, useToday());
  const { tone, icon } = STATE_LOOK[state];
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color={tone} />
      <Row grow wrap justify="space-between" gap="xs">
        <Text variant="label" style={styles.shrink}>
          {localize(document.name, languages)}
        </Text>
        <Text
          variant="meta"
          color={state === 'valid' ? 'muted' : tone}
          bold={state === 'expired'}
          style={styles.shrink}
        >
          {t(`inspection.document.${state}`, { date: document.expiresOn && format.day(document.expiresOn) })}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
