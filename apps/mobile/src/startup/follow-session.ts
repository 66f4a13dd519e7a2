import { focusManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { useOverlays } from '../components/common/overlays';
import { device } from '../stores';
import { i18n } from '../config/i18n';
import { queryClient } from '../config/query-client';

/** Keeps the language in step with the session, and leaves nothing of one user on screen for the next. */
export function followSession() {
  device().session.store.subscribe(({ language, user }, before) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
    if (!before.user || user?.id === before.user.id) return;
    queryClient.clear();
    useOverlays.getState().question?.answer(false);
    useOverlays.setState({ toast: undefined });
    if (Platform.OS === 'web') history.replaceState(null, '', '/app/');
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
