// Part of the service worker. Where the browser allows, API calls go straight to the network: they are quicker so,
// and they no longer keep an old worker busy when a new one wants to take over.
globalThis.addEventListener('install', (event) => {
  event
    .addRoutes?.({ condition: { not: { urlPattern: '/app/*' } }, source: 'network' })
    .catch(() => undefined);
});
