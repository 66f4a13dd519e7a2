let leftEntry: NavigationHistoryEntry | undefined;

if ('navigation' in window)
  window.navigation.addEventListener('currententrychange', ({ from }) => (leftEntry = from));

/**
 * A navigator's `screenListeners`. The address has already changed when a screen refuses the browser's Back, and React
 * Navigation puts it back only between entries that it made since the page was loaded.
 */
export const keepAddress = {
  beforeRemove(event: { defaultPrevented: boolean }) {
    const entry = leftEntry;
    if (!entry || window.event?.type !== 'popstate') return;
    // Wait until the screen's own listener has had the chance to prevent it.
    queueMicrotask(() => {
      if (!event.defaultPrevented) return;
      // Fails when React Navigation's own return, or another press of Back, overtakes it.
      window.navigation.traverseTo(entry.key).committed?.catch(() => {});
    });
  },
};
