import type { Stop, Translate } from '@loadgate/shared';
import { navigationRef } from '../../../navigation/navigation-ref';
import { device } from '../../../stores';
import { confirm } from '../../common';

/** `reason` is proposed where the way here says it. */
export function openTurnAway(draftId: string, reason?: Stop['reason']) {
  if (reason)
    device().drafts.update(draftId, ({ turningAway }) => ({ turningAway: { ...turningAway, reason } }));
  navigationRef.navigate('TurnAway', { draftId });
}

/** Shown in place of the question whether to discard a draft that holds a critical NOK. */
export async function offerTurningAway(t: Translate, draftId: string) {
  const question = { title: t('turnAway.cannotDiscard.title'), message: t('turnAway.cannotDiscard.message') };
  if (await confirm({ ...question, confirmLabel: t('turnAway.action'), destructive: true }))
    openTurnAway(draftId, 'defect');
}
