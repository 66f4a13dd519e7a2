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
  // Automatic breadcrumbs would carry request addresses, and with them searched plates.
  Bugsnag.start({
    apiKey,
    enabledBreadcrumbTypes: [],
    autoTrackSessions: false,
    logger: null,
    onError: keepOnlyCodes,
  });
}

export function reportCrash(error: unknown) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error());
}

/** Takes a stable error code, never a message. */
export function noteSyncFailure(code: string) {
  if (Bugsnag.isStarted()) Bugsnag.leaveBreadcrumb(SYNC_FAILURE, { code });
}
