import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';
import { useOnline } from '../../../stores';
import { toast } from '../../common';
import { TEMPLATES_KEY } from '../template-queries';
import type { EditorSession } from './editor-context';

const TYPING_PAUSE_MS = 450;
const SAVE_AFTER_MS = 1500;
const RETRY_EVERY_MS = 5000;

/** Updates the outline and saves once typing pauses. It saves at once whenever the app might be about to close. */
export function useAutosave({ editor, saver }: EditorSession) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const online = useOnline();

  const afterLeaving = useEffectEvent((saved: boolean) => {
    const { safe, gone } = saver.store.getState();
    if (!saved && safe && gone?.reason !== 'deleted') toast(t('templates.leftUnsent'));
    void queryClient.invalidateQueries({ queryKey: TEMPLATES_KEY });
  });
  const afterJoin = useEffectEvent(() => toast(t('templates.merged')));

  const settleSoon = useDebouncedCallback(() => editor.noteTypingPaused(), TYPING_PAUSE_MS);
  const saveSoon = useDebouncedCallback(() => {
    void saver.save({ whileTyping: saver.store.getState().status === 'saving' });
  }, SAVE_AFTER_MS);
  const offline = useStore(saver.store, ({ status }) => status === 'offline');

  useEffect(() => {
    const stop = saver.follow(saveSoon);
    const stopSettling = editor.store.subscribe(
      ({ content }, before) => content !== before.content && settleSoon(),
    );
    const stopTelling = saver.store.subscribe(({ joins }, before) => joins > before.joins && afterJoin());
    const appState = AppState.addEventListener('change', () => void saver.save());
    return () => {
      stopSettling();
      stopTelling();
      appState.remove();
      void stop().then(afterLeaving);
    };
  }, [editor, saver, saveSoon, settleSoon]);

  useEffect(() => {
    if (!offline) return;
    const retries = setInterval(() => saver.isIdle() && void saver.save(), RETRY_EVERY_MS);
    return () => clearInterval(retries);
  }, [offline, saver]);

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
