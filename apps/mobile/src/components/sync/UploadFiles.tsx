import type { LocalInspection } from '@loadgate/offline';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { device } from '../../stores';
import { Icon, ProgressBar, Row, Stack, Text } from '../common';
import { sizeText } from './sync-wording';

function FileProgress({ id, label }: { id: string; label: string }) {
  return (
    <ProgressBar
      value={useStore(device().uploads.progress, (fractions) => fractions[id] ?? 0)}
      label={label}
    />
  );
}

export function UploadFiles({ item }: { item: LocalInspection }) {
  const { t, i18n } = useTranslation();
  const { sending, attempts } = useStore(device().uploads.store);
  const counts = { photo: 0, signature: 0 };
  const named = item.files.map((file) => ({
    ...file,
    name: t(`sync.${file.kind}`, { number: ++counts[file.kind] }),
  }));
  return (
    <Stack gap="sm">
      {named.map(({ id, name, size }) => {
        const sent = item.missing !== null && !item.missing.includes(id);
        const troubled = !sent && !sending.has(id) && (id in item.rejections || attempts.has(id));
        const state = sending.has(id)
          ? 'sending'
          : id in item.rejections
            ? 'rejected'
            : troubled && item.state === 'failed'
              ? 'failed'
              : 'waiting';
        return (
          <Stack key={id} gap="xs" testID="upload-file">
            <Row gap="sm">
              <Icon
                size={20}
                name={sent ? 'check-circle' : troubled ? 'alert-circle-outline' : 'clock-outline'}
                color={sent ? 'ok' : troubled ? 'nok' : 'muted'}
              />
              <Stack grow>
                <Text>{name}</Text>
              </Stack>
              <Text variant="meta" color="muted">
                {`${sizeText(t, i18n.language, size)} · ${sent ? t('sync.sent') : t(`sync.state.${state}`)}`}
              </Text>
            </Row>
            {sending.has(id) && <FileProgress id={id} label={name} />}
          </Stack>
        );
      })}
    </Stack>
  );
}
