import { blockerText, checkTitle, type Blocker } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { ListRow, Section, type IconName } from '../../common';
import { LongRowGroup } from '../LongRowGroup';

const ICONS: Partial<Record<Blocker['reason'], IconName>> = {
  unanswered: 'checkbox-blank-circle-outline',
  commentRequired: 'comment-text-outline',
  photoRequired: 'camera-outline',
  inspectorSig: 'draw-pen',
  driverSig: 'draw-pen',
};

/** Every reason why Submit is disabled. Each leads to where it is put right. */
export function BlockerList({
  blockers,
  onOpen,
}: {
  blockers: readonly Blocker[];
  onOpen: (blocker: Blocker) => void;
}) {
  const reader = useReader();
  if (blockers.length === 0) return null;
  const renderRow = (blocker: Blocker) => {
    const { check, reason } = blocker;
    const words = blockerText(blocker, reader);
    return (
      <ListRow
        key={`${reason} ${check?.key}`}
        icon={ICONS[reason] ?? 'alert-circle-outline'}
        title={check ? checkTitle(check, reader) : words}
        subtitle={check && words}
        onPress={() => onOpen(blocker)}
        testID={`blocker-${reason}`}
      />
    );
  };
  return (
    <Section title={`${reader.t('inspection.conclusion.beforeSubmit')} (${blockers.length})`}>
      <LongRowGroup items={blockers} first={6} renderRow={renderRow} testID="blockers" />
    </Section>
  );
}
