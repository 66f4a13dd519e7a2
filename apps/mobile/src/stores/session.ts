import type { SessionState } from '@loadgate/offline';
import type { LoadgateApi, User } from '@loadgate/shared';
import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import { useStore } from 'zustand';
import { device } from './device';

export function useSession<T>(select: (session: SessionState) => T): T {
  return useStore(device().session.store, select);
}

/** For screens that only a signed-in user can open. While one closes after sign-out, it keeps its user. */
export function useUser(): User {
  const current = useSession(({ user }) => user);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const user = current ?? last;
  if (!user) throw new Error('No one is signed in');
  return user;
}

export function useApi(): LoadgateApi {
  const caller = useSession(({ user, serverAddress }) => user?.id ?? serverAddress);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the API changes with whoever calls it
  return useMemo(() => device().api(), [caller]);
}

/** Something small that this device remembers for the current user. */
export function usePreference(key: string): [string | undefined, (value: string) => void] {
  const userId = useSession(({ user }) => user?.id ?? '');
  const value = useStore(device().accounts, ({ items }) => items[userId]?.preferences[key]);
  return [value, useCallback((next: string) => void device().session.setPreference(key, next), [key])];
}

export const useOnline = () => useStore(device().network, ({ online }) => online);

/** There is a network, and yet the server does not answer. */
export const useServerUnreachable = () =>
  useStore(device().network, ({ serverUnreachable }) => serverUnreachable);

/** Online, and yet the master data is not arriving. */
export const useSyncFailing = () => useStore(device().network, ({ syncFailing }) => syncFailing);

const TICK_MS = 30_000;

/** Reads something that depends on the time, again as time passes and after each contact with the server. */
export function useClock<T>(read: () => T): T {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const value = useStore(device().accounts, read);
  useEffect(() => {
    const timer = setInterval(() => read() !== value && tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [read, value]);
  return value;
}

/** In the active branch's time zone, and never earlier than the last contact with the server. */
export const useToday = () => useClock(device().today);
