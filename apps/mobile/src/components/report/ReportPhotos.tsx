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
  const absentId = photoIds.find((id) => !shown.files[id]);
  const copyButton = (id: string) => {
    const path = shown.serverPaths[id];
    return path && <CopyToSheetButton path={path} />;
  };
  return (
    <Stack gap="sm">
      <ThumbnailStrip items={items} renderAction={manages ? copyButton : undefined} />
      {absentId && <AbsentFile id={absentId} shown={shown} />}
    </Stack>
  );
}

function reasonOfAbsence(id: string | null, { report, complete }: ShownReport) {
  if (!id && report.stopped) return 'turnAway.notSigned';
  if (id && report.lostMedia?.includes(id)) return 'reportText.lost';
  if (report.closedByName) return 'reportText.neverReceived';
  return complete ? 'report.fileOnServer' : 'report.fileOutstanding';
}

export function AbsentFile({ id, shown }: { id: string | null; shown: ShownReport }) {
  const { t } = useReader();
  const label = t(reasonOfAbsence(id, shown));
  return <Badge tone="warning" icon="image-off-outline" label={label} testID="absent-file" />;
}
