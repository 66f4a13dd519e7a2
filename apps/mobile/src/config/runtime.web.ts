import { enableScreens } from 'react-native-screens';
import { config } from 'zod';

// The content security policy forbids generated code.
config({ jitless: true });
// Takes the tabs that are not shown out of the page, and so out of the keyboard's way.
enableScreens();

async function keepAppOffline() {
  const { waiting } = await navigator.serviceWorker.register('/app/service-worker.js');
  if (!waiting || !navigator.serviceWorker.controller) return;
  // A new version takes over only as the page opens, never in the middle of someone's work.
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

// Browsers have service workers only on HTTPS and localhost. A failed registration is tried again at the next load.
if (!__DEV__ && 'serviceWorker' in navigator) keepAppOffline().catch(console.warn);
