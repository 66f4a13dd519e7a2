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

/** A new version removes the old one's files, which another open tab may yet need, for the annotator for one. */
async function takeOver({ waiting }: ServiceWorkerRegistration) {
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
  let atRest = true;
  let outdated = false;
  serviceWorker.addEventListener('controllerchange', () => {
    outdated = controller !== null;
    controller = serviceWorker.controller;
    // A browser may take minutes over the change, and by then someone may be at work.
    if (outdated && atRest && !touched) location.reload();
  });

  const registration = await serviceWorker.register('/app/service-worker.js');
  // Until this tab is counted, one other open tab would be taken for it.
  await counted;
  await takeOver(registration);
  setInterval(() => {
    atRest = !touched && hasNothingToLose();
    touched = false;
    if (atRest && outdated) location.reload();
    // With no network the check fails, and is made again.
    else if (!registration.waiting) registration.update().catch(() => undefined);
    else if (atRest) void takeOver(registration);
  }, CHECK_EVERY_MS);
}

/** Stores the app for offline use. A new version takes over as the page opens or rests on Home, never during work. */
export function keepAppCurrent(): void {
  // Browsers have service workers only on HTTPS and localhost. A failed registration is tried again at the next load.
  if (!__DEV__ && 'serviceWorker' in navigator) watchForReleases().catch(console.warn);
}
