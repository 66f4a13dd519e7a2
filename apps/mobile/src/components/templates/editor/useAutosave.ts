import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { useOnline } from '../../../stores';
import { toast } from '../../common';
import { TEMPLATES_KEY } from '../template-queries';
import type { EditorSession } from './editor-context';

/** Runs the saver while the editor is open, and hurries it whenever the app might be about to end. */
export function useAutosave({ editor, saver }: EditorSession) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const online = useOnline();

  const afterLeaving = useEffectEvent((saved: boolean) => {
    if (!saved && saver.store.getState().safe) toast(t('templates.leftUnsent'));
    void queryClient.invalidateQueries({ queryKey: TEMPLATES_KEY });
  });
  const afterMerge = useEffectEvent(() => toast(t('templates.merged')));

  useEffect(() => {
    const stop = saver.follow();
    const unsubscribe = saver.store.subscribe((now, before) => {
      if (now.merges > before.merges) afterMerge();
      if (now.theirs && !before.theirs) editor.open('clashes');
    });
    const appState = AppState.addEventListener('change', () => void saver.save());
    return () => {
      unsubscribe();
      appState.remove();
      void stop().then(afterLeaving);
    };
  }, [editor, saver]);

  useEffect(() => {
    if (online) void saver.save();
  }, [online, saver]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const holdIfUnsafe = (event: BeforeUnloadEvent) => {
      if (saver.store.getState().safe) return;
      void saver.save();
      event.preventDefault();
    };
    window.addEventListener('beforeunload', holdIfUnsafe);
    return () => window.removeEventListener('beforeunload', holdIfUnsafe);
  }, [saver]);
}
