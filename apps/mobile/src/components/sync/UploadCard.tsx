import { needsManager, type LocalInspection, type UploadState } from '@loadgate/offline';
import type { Translate } from '@loadgate/shared';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { device, useUser } from '../../stores';
import type { Tone } from '../../theme';
import {
  Badge,
  Button,
  Callout,
  Card,
  confirm,
  ProgressBar,
  ResultBadge,
  Row,
  Stack,
  Text,
  type IconName,
} from '../common';
import { whoCanSendText } from './sync-wording';
import { UploadFiles } from './UploadFiles';

const LOOKS: Record<UploadState, { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'neutral', icon: 'clock-outline' },
  sending: { tone: 'primary', icon: 'cloud-upload-outline' },
  failed: { tone: 'nok', icon: 'cloud-alert' },
  rejected: { tone: 'nok', icon: 'cloud-alert' },
  signedOut: { tone: 'warning', icon: 'account-off-outline' },
  otherBranch: { tone: 'warning', icon: 'account-arrow-right-outline' },
  synced: { tone: 'ok', icon: 'cloud-check-outline' },
};

function problemText(t: Translate, item: LocalInspection): string {
  const { state, rejections, cause } = item;
  if (needsManager(state)) return whoCanSendText(t, item);
  const reasons = Object.values(rejections).map(({ code, message }) =>
    code === 'fileLost' ? t('sync.fileLost') : message,
  );
  return [...new Set(reasons)].join('\n') || (cause ? t(`sync.cause.${cause}`) : '');
}

export const UploadCard = memo(function UploadCard({ item }: { item: LocalInspection }) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const isMine = useUser().id === item.authorId;
  const [showsFiles, setShowsFiles] = useState(false);
  const { id, state, authorName: name } = item;
  const total = item.files.length;
  const sent = total - (item.missing?.length ?? total);
  const progress = item.received ? t('sync.filesSent', { sent, total }) : t('sync.notReceived', { total });
  const problem = problemText(t, item);
  const isStuck = state === 'failed' || state === 'rejected';

  /** Asked once for all of this author's unsent inspections. */
  async function sendOnBehalf() {
    const { queue } = device();
    const left = queue.store
      .getState()
      .waiting.filter((other) => other.canSendOnBehalf && other.authorId === item.authorId);
    const several = left.length > 1;
    const agreed = await confirm({
      title: several
        ? t('sync.onBehalf.allTitle', { name, total: left.length })
        : t('sync.onBehalf.title', { name }),
      message: t(several ? 'sync.onBehalf.allMessage' : 'sync.onBehalf.message', { name }),
      confirmLabel: t('sync.onBehalf.confirm'),
    });
    if (agreed) for (const other of left) await queue.sendOnBehalf(other.id);
  }

  return (
    <Card testID="upload-card">
      <Row justify="space-between" wrap>
        <Text variant="cardTitle">{item.plate}</Text>
        <Row gap="sm" wrap style={{ flexShrink: 1 }}>
          <ResultBadge result={item.result} voided={!!item.voided} />
          <Badge testID="upload-state" {...LOOKS[state]} label={t(`sync.state.${state}`)} />
        </Row>
      </Row>
      <Stack gap="xs">
        <Text variant="meta" color="muted">
          {[branchTime(item.queuedAt, item.branchId), item.carrierName, !isMine && name]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text variant="meta">{progress}</Text>
        {item.received && <ProgressBar value={sent / total} label={progress} />}
      </Stack>
      {item.resending && (
        <Callout
          testID="upload-resending"
          icon="backup-restore"
          message={t(`sync.resend.${item.resending}`)}
        />
      )}
      {!!problem && <Callout testID="upload-problem" tone={isStuck ? 'nok' : 'warning'} message={problem} />}
      {showsFiles && <UploadFiles item={item} />}
      <Row justify="space-between" wrap>
        <Button
          testID="upload-files"
          variant="text"
          size="min"
          icon={showsFiles ? 'chevron-up' : 'chevron-down'}
          label={t(showsFiles ? 'sync.hideFiles' : 'sync.showFiles')}
          onPress={() => setShowsFiles(!showsFiles)}
        />
        {isStuck && (
          <Button
            testID="upload-retry"
            icon="refresh"
            size="min"
            label={t('sync.retry')}
            onPress={() => void device().queue.retry(id)}
          />
        )}
        {item.canSendOnBehalf && (
          <Button
            testID="send-on-behalf"
            icon="send"
            size="min"
            label={t('sync.onBehalf.action', { name })}
            onPress={() => void sendOnBehalf()}
          />
        )}
      </Row>
    </Card>
  );
});
