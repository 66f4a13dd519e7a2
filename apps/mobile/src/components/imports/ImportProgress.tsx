import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '../../stores';
import { ProgressBar, Stack, Text } from '../common';
import type { Transfer } from './useImport';

const POLL_MS = 400;

/** Where each stage starts and ends on the bar. */
const SPANS = {
  preview: { sending: [0, 0.3], reading: [0.3, 0.5], checking: [0.5, 1], saving: [1, 1] },
  commit: { sending: [0, 0.1], reading: [0.1, 0.2], checking: [0.2, 0.35], saving: [0.35, 1] },
} as const;

/** Give it the transfer's id as its key. */
export function ImportProgress({ transfer, work }: { transfer: Transfer; work: keyof typeof SPANS }) {
  const { t } = useTranslation();
  const { progressId, sent } = transfer;
  const { data } = useQuery({
    queryKey: ['import-progress', progressId],
    queryFn: () =>
      device()
        .api()
        .imports.progress({ params: { id: progressId } }),
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
  // Behind a load balancer, only some polls reach the server that is doing the work.
  const [known, setKnown] = useState(data);
  if (data?.stage && data !== known) setKnown(data);

  const stage = known?.stage ?? (sent < 1 ? 'sending' : 'reading');
  const [start, end] = SPANS[work][stage];
  const label = t(`imports.stage.${stage}`);
  return (
    <Stack gap="sm" testID="import-progress">
      <Text color="muted" aria-live="polite">
        {label}
      </Text>
      <ProgressBar
        label={label}
        value={start + (end - start) * (stage === 'sending' ? sent : (known?.fraction ?? 0))}
      />
    </Stack>
  );
}
