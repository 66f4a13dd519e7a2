import { criticalNoks, shareAUnit, type Draft } from '@loadgate/offline';
import { checkTitle } from '@loadgate/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useReader } from '../../../hooks/useReader';
import { navigationRef } from '../../../navigation/navigation-ref';
import { device, useToday } from '../../../stores';
import { Callout } from '../../common';

/** Other drafts of this truck on this device that hold a critical NOK. Nothing else knows of those defects yet. */
export function useUnfiledDefects(draft: Draft | undefined) {
  const today = useToday();
  const others = useStore(
    device().drafts.stored.store,
    useShallow(({ items }) =>
      Object.values(items).filter((other) => draft && other.id !== draft.id && shareAUnit(draft, other)),
    ),
  );
  const authorId = draft?.authorId;
  return useMemo(
    () =>
      others
        .map((other) => ({ other, isOwn: other.authorId === authorId, noks: criticalNoks(other, today) }))
        .filter(({ noks }) => noks.length > 0),
    [others, authorId, today],
  );
}

/** Only its author can finish a draft, so a colleague's is a warning and no more. */
export function UnfiledDefects({ unfiled }: { unfiled: ReturnType<typeof useUnfiledDefects> }) {
  const reader = useReader();
  const { t } = reader;
  return unfiled.map(({ other: { id, plate }, isOwn, noks }) => {
    const points = noks.map((nok) => checkTitle(nok, reader)).join(t('answer.separator'));
    const open = {
      label: t('gate.unfinished.open'),
      onPress: () =>
        navigationRef.reset({
          routes: [{ name: 'Tabs' }, { name: 'ControlPoints', params: { draftId: id } }],
        }),
      testID: 'open-unfinished',
    };
    return (
      <Callout
        key={id}
        tone="nok"
        title={t('gate.unfinished.title', { plate })}
        message={isOwn ? t('gate.unfinished.mine') : t('gate.unfinished.colleagues', { points })}
        action={isOwn ? open : undefined}
        testID="unfiled-defect"
      />
    );
  });
}
