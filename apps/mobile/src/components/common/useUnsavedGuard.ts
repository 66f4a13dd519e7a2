import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirm } from './overlays';

export const confirmDiscard = (t: TFunction) =>
  confirm({
    title: t('ui.discard.title'),
    message: t('ui.discard.message'),
    confirmLabel: t('ui.discard.confirm'),
    cancelLabel: t('ui.discard.keep'),
    destructive: true,
  });

/** Asks before a screen with unsaved changes is left. Call what it returns just before leaving after a save. */
export function useUnsavedGuard(dirty: boolean, onDiscard?: () => Promise<unknown>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard(t))) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
    released.current = false;
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return useCallback(() => {
    released.current = true;
  }, []);
}
