import { useOverlays } from '../components/common/overlays';
import { navigationRef } from '../navigation/navigation-ref';
import { device } from '../stores';

const CHECK_EVERY_MS = 5 * 60_000;
const OPEN_TAB = 'loadgate-open-tab';

/** Holds a shared lock for as long as the tab is open. Resolves once it is granted. */
const countThisTab = () =>
  new Promise<void>((granted) => {
    void navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => granted()));
  });

/** Activates a new version, unless another tab is open: that tab may still need the old version's files. */
async function activateUpdate({ waiting }: ServiceWorkerRegistration) {
  if (!waiting || !navigator.serviceWorker.controller) return;
  const { held = [] } = await navigator.locks.query();
  if (held.filter(({ name }) => name === OPEN_TAB).length > 1) return;
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** Drafts and the queue outlast a reload, unless a full disk has left them in memory only. */
function hasNothingToLose(): boolean {
  const { drafts, outbox } = device();
  return (
    navigationRef.isReady() &&
    navigationRef.getCurrentRoute()?.name === 'Home' &&
    useOverlays.getState().hosts.length === 1 &&
    [drafts.stored, outbox.entries].every(({ store }) => store.getState().unsaved.length === 0)
  );
}

async function watchForReleases() {
  const { serviceWorker } = navigator;
  const counted = countThisTab();
  let touched = false;
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, () => (touched = true), { capture: true });

  let { controller } = serviceWorker;
  let idle = true;
  let outdated = false;
  serviceWorker.addEventListener('controllerchange', () => {
    outdated = controller !== null;
    controller = serviceWorker.controller;
    // A browser may take minutes over the change, and by then someone may be at work.
    if (outdated && idle && !touched) location.reload();
  });

  const registration = await serviceWorker.register('/app/service-worker.js');
  // Until this tab is counted, one other open tab would be taken for it.
  await counted;
  await activateUpdate(registration);
  setInterval(() => {
    idle = !touched && hasNothingToLose();
    touched = false;
    if (idle && outdated) location.reload();
    // With no network the check fails, and is made again.
    else if (!registration.waiting) registration.update().catch(() => undefined);
    else if (idle) void activateUpdate(registration);
  }, CHECK_EVERY_MS);
}

/** Stores the app for offline use. A new version is activated as the page opens or is idle on Home, never during work. */
export function keepAppCurrent(): void {
  // Browsers have service workers only on HTTPS and localhost. A failed registration is tried again at the next load.
  if (!__DEV__ && 'serviceWorker' in navigator) watchForReleases().catch(console.warn);
}
