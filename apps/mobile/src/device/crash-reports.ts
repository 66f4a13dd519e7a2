// Bugsnag uses NetInfo.
import './network-state';
import Bugsnag, { type Event } from '@bugsnag/expo';
import Constants from 'expo-constants';
import { z } from 'zod';

const SYNC_FAILURE = 'Sync failure';

/** Keeps where an error happened and its kind. Messages can quote a plate or a comment, so none is sent. */
function keepOnlyCodes(event: Event) {
  for (const error of event.errors) error.errorMessage = '';
  event.breadcrumbs = event.breadcrumbs.filter(({ message }) => message === SYNC_FAILURE);
  event.context = undefined;
  event.request = {};
  event.setUser();
}

/** Does nothing unless the build has a Bugsnag key. */
export function startCrashReports() {
  const apiKey = z.object({ apiKey: z.string() }).safeParse(Constants.expoConfig?.extra?.bugsnag)
    .data?.apiKey;
  if (!apiKey) return;
  try {
    Bugsnag.start({
      apiKey,
      // Automatic breadcrumbs would carry request addresses, and with them searched plates.
      enabledBreadcrumbTypes: [],
      // Whatever is thrown that is not an Error travels whole as metadata.
      redactedKeys: [/^(?!code$)/],
      autoTrackSessions: false,
      logger: null,
      onError: keepOnlyCodes,
    });
  } catch {
    // It keeps an id in the secure store, which throws on a full disk. The app must still open.
  }
}

export function reportCrash(error: unknown) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error());
}

/** Takes a stable error code, never a message. */
export function noteSyncFailure(code: string) {
  if (Bugsnag.isStarted()) Bugsnag.leaveBreadcrumb(SYNC_FAILURE, { code });
}
