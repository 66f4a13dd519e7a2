import type { Tabs } from '@loadgate/offline';

export function openTabs(): Tabs {
  const channel = new BroadcastChannel('loadgate');
  return {
    exclusively: async (name, work) => await navigator.locks.request(`loadgate-${name}`, work),
    announce: (key) => channel.postMessage(key),
    listen(onChange) {
      const listener = ({ data }: MessageEvent<string>) => onChange(data);
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}

/** Otherwise a browser that is short of space may evict unsent work. */
export const protectStorage = (): void => void navigator.storage.persist();
