import { checkTitle, MANAGERS, type Check } from '@loadgate/shared';
import { useReader } from '../../hooks/useReader';
import { useUser } from '../../stores';
import { Badge, Stack } from '../common';
import { shownSource } from '../inspection/inspection-media';
import { ThumbnailStrip } from '../media/ThumbnailStrip';
import { CopyToSheetButton } from '../sheets/CopyToSheetButton';
import type { ShownReport } from './useReport';

export function ReportPhotos({ check, shown }: { check: Check; shown: ShownReport }) {
  const reader = useReader();
  const manages = MANAGERS.includes(useUser().role);
  const { photoIds, comment } = check.answer;
  const items = photoIds.flatMap((id) => {
    const file = shown.files[id];
    return file
      ? [
          {
            id,
            source: shownSource(file),
            original: file.annotated && file.original,
            label: checkTitle(check, reader),
            caption: comment,
          },
        ]
      : [];
  });
  const copyButton = (id: string) => {
    const path = shown.serverPaths[id];
    return path && <CopyToSheetButton path={path} />;
  };
  return (
    <Stack gap="sm">
      <ThumbnailStrip items={items} renderAction={manages ? copyButton : undefined} />
      {items.length < photoIds.length && <AbsentFile shown={shown} />}
    </Stack>
  );
}

export function AbsentFile({ shown }: { shown: ShownReport }) {
  const { t } = useReader();
  const label = shown.report.closedByName
    ? t('reportText.neverReceived')
    : t(shown.complete ? 'report.fileOnServer' : 'report.fileOutstanding');
  return <Badge tone="warning" icon="image-off-outline" label={label} testID="absent-file" />;
}
