import type { Tabs } from '@loadgate/offline';

export { protectStorage } from './browser-durability';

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
