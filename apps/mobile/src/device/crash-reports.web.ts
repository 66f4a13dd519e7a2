// Bugsnag's Expo notifier does not run in a browser, which has its console instead.

export function startCrashReports() {}

export function reportCrash(error: unknown) {
  console.error(error);
}

export function noteSyncFailure(code: string) {
  console.debug('Sync failure', code);
}
