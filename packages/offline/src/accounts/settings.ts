import type { Language } from '@loadgate/shared';
import { createStoredMap } from '../storage/stored-map';
import type { Context } from '../tasks';
import { isClockWrong, trustedTime, type Contact } from './clock';

/** What belongs to the device, whoever is using it. */
interface DeviceSettings {
  activeUserId: string | null;
  serverAddress: string | null;
  language: Language | null;
  /** It was chosen on the sign-in screen, so it is meant for whoever signs in next. */
  languageForNext: boolean;
  /** Why the last user was signed out, where it was not their own doing. */
  endedBecause: 'disabled' | 'expired' | null;
  contact: Contact | null;
  /** The latest time seen since that contact, so that turning the clock back gives a PIN no more days. */
  latestSeen: number;
}

const ID = 'device';
const UNSET: DeviceSettings = {
  activeUserId: null,
  serverAddress: null,
  language: null,
  languageForNext: false,
  endedBecause: null,
  contact: null,
  latestSeen: 0,
};

export type Settings = ReturnType<typeof createSettings>;

export function createSettings(context: Context) {
  const stored = createStoredMap<DeviceSettings>(context, 'settings');
  const get = () => stored.get(ID) ?? UNSET;

  function set(changes: Partial<DeviceSettings>): Promise<void> {
    void stored.add(ID, UNSET);
    return stored.change(ID, (settings) => ({ ...settings, ...changes }));
  }

  return {
    stored,
    get,
    set,
    /** Stores the new user before showing them, so that a restart never brings back the previous one. */
    handTo(activeUserId: string | null): Promise<void> {
      void stored.add(ID, UNSET);
      return stored.changeOnceStored(ID, (settings) => ({
        ...settings,
        activeUserId,
        endedBecause: null,
        languageForNext: false,
      }));
    },
    serverAddress: () => get().serverAddress ?? context.defaultServerAddress,
    now: () => trustedTime(context.now(), get().contact),
    isClockWrong: () => isClockWrong(context.now(), get().contact),
    noteContact(instant: string): Promise<void> {
      const serverTime = Date.parse(instant);
      return set({ contact: { serverTime, deviceTime: context.now() }, latestSeen: serverTime });
    },
  };
}
