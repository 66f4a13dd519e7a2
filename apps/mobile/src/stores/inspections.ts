import type { Draft, LocalInspection, QueueState } from '@loadgate/offline';
import { useCallback, useSyncExternalStore } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { device } from './device';
import { useSession } from './session';

const useUserId = () => useSession(({ user }) => user?.id);

/** Picks from the current user's drafts, newest first. A screen renders again only when what it picked changes. */
export function useDrafts<Picked>(pick: (drafts: Draft[]) => Picked): Picked {
  const userId = useUserId();
  return useStore(
    device().drafts.stored.store,
    useShallow(({ items }) =>
      pick(
        Object.values(items)
          .filter(({ authorId }) => authorId === userId)
          .sort((a, b) => b.startedAt.localeCompare(a.startedAt)),
      ),
    ),
  );
}

/** Undefined once it is submitted or discarded, and for someone else's. */
export function useDraft(id: string | undefined): Draft | undefined {
  const userId = useUserId();
  return useStore(device().drafts.stored.store, ({ items }) => {
    const draft = items[id ?? ''];
    return draft?.authorId === userId ? draft : undefined;
  });
}

export const useDraftSaveFailed = (id: string) =>
  useStore(device().drafts.stored.store, ({ unsaved }) => unsaved.includes(id));

/** Sending a backlog changes the queue hundreds of times a second, so meanwhile a screen follows it four times a second. */
export function useQueue<T>(select: (queue: QueueState) => T): T {
  const { queue, uploads } = device();
  const throttled = useThrottledCallback((render: () => void) => render(), 250, { leading: false });
  const subscribe = useCallback(
    (render: () => void) => {
      const onChange = () => (uploads.store.getState().sending.size > 0 ? throttled(render) : render());
      const unsubscribes = [queue.store.subscribe(onChange), uploads.store.subscribe(onChange)];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [queue, uploads, throttled],
  );
  return useSyncExternalStore(subscribe, () => select(queue.store.getState()));
}

/** Everyone's unsent inspections on this device. */
export const usePendingCount = () => useQueue(({ pending }) => pending);

/** Those that the current user submitted here, newest first, sent or not. */
export const useLocalInspections = (): LocalInspection[] => useQueue(({ mine }) => mine);

/** Those and the ones that colleagues made here in the user's branches. */
export const useBranchInspections = (): LocalInspection[] => useQueue(({ inBranches }) => inBranches);

export const useLocalInspection = (id: string | undefined) =>
  useQueue(({ mine }) => mine.find((item) => item.id === id));
