import type { LocalInspection } from '@loadgate/offline';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { device } from '../../stores';
import { Icon, ProgressBar, Row, Stack, Text } from '../common';
import { sizeText } from './sync-wording';

function FileProgress({ label }: { label: string }) {
  return (
    <ProgressBar value={useStore(device().uploads.progress, ({ fraction }) => fraction)} label={label} />
  );
}

export function UploadFiles({ item }: { item: LocalInspection }) {
  const { t, i18n } = useTranslation();
  const { file: sendingId, trials } = useStore(device().uploads.store);
  const counts = { photo: 0, signature: 0 };
  const named = item.files.map((file) => ({
    ...file,
    name: t(`sync.${file.kind}`, { number: ++counts[file.kind] }),
  }));
  return (
    <Stack gap="sm">
      {named.map(({ id, name, size }) => {
        const sent = item.missing !== null && !item.missing.includes(id);
        const troubled = !sent && id !== sendingId && (id in item.rejections || trials.has(id));
        const state =
          id === sendingId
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
            {id === sendingId && <FileProgress label={name} />}
          </Stack>
        );
      })}
    </Stack>
  );
}
