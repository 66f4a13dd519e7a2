import type { Device } from '@loadgate/offline';

const PACE_MS = 250;

type QueueStore = Device['queue']['store'];
const paced = new WeakMap<Device, QueueStore>();

function pace({ queue, uploads }: Device): QueueStore {
  const listeners = new Set<Parameters<QueueStore['subscribe']>[0]>();
  let told = queue.store.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tell() {
    clearTimeout(timer);
    timer = undefined;
    const before = told;
    told = queue.store.getState();
    if (told !== before) for (const listener of listeners) listener(told, before);
  }

  function onChange() {
    if (uploads.store.getState().sending.size === 0) tell();
    else timer ??= setTimeout(tell, PACE_MS);
  }
  queue.store.subscribe(onChange);
  uploads.store.subscribe(onChange);

  return {
    ...queue.store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A backlog changes the queue hundreds of times a second. While it is sent, screens hear of it four times. */
export function pacedQueue(device: Device): QueueStore {
  const store = paced.get(device) ?? pace(device);
  paced.set(device, store);
  return store;
}
