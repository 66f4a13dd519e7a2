import { useTranslation } from 'react-i18next';
import { device, useOnline, useQueue } from '../../stores';
import { confirm, errorMessage, toast } from '../common';

/** Asks first where signing out has a cost: work still waiting, or no network to sign in again with. */
export function useSignOut() {
  const { t } = useTranslation();
  // Other people's work goes on uploading under their own names.
  const pending = useQueue(({ mine }) => mine.filter(({ state }) => state !== 'synced').length);
  const online = useOnline();
  return async () => {
    const costs = [
      pending > 0 && t('settings.signOut.pending', { count: pending }),
      !online && t('settings.signOut.offline'),
    ].filter(Boolean);
    const question = {
      title: t('settings.signOut.question'),
      message: costs.join('\n\n'),
      confirmLabel: t('settings.signOut.label'),
    };
    if (costs.length > 0 && !(await confirm(question))) return;
    await device()
      .session.signOut()
      .catch((error: unknown) => toast(errorMessage(t, error)));
  };
}
