import { create } from 'zustand';

const installedWindow = matchMedia('(display-mode: standalone)');
// Some builds of WebKit have none.
const storage: StorageManager | undefined = navigator.storage;

/**
 * Whether the browser may erase what the app has stored. Any browser may when it is short of space, and Safari does after
 * seven days without a visit, unless the app is installed or the browser has agreed to keep its storage.
 */
export const useStorageAtRisk = create(() => false);

async function noteAnswer(agreed: Promise<boolean> | undefined) {
  const kept = await agreed?.catch(() => false);
  useStorageAtRisk.setState(!kept && !installedWindow.matches);
}

/** Asks the browser to keep the app's storage. Firefox asks its user, who may never answer. */
export function protectStorage(): void {
  void noteAnswer(storage?.persisted()).then(() => noteAnswer(storage?.persist()));
}

// Chrome moves the open page into the installed app's window.
installedWindow.addEventListener('change', protectStorage);
addEventListener('appinstalled', protectStorage);
