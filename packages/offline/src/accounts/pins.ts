import { readJson } from '../storage/json';
import type { Context } from '../tasks';
import { pinKey, type Account, type Accounts } from './accounts';
import { DAY_MS } from './clock';
import type { Settings } from './settings';

export const PIN_LENGTH = 4;
export const PIN_DAYS = 14;
const PIN_TRIES = 5;

interface StoredPin {
  salt: string;
  hash: string;
  failures: number;
}

export type PinOutcome =
  { outcome: 'accepted' | 'expired' | 'ended' } | { outcome: 'wrong'; triesLeft: number };

export function createPins(context: Context, settings: Settings, accounts: Accounts) {
  const { secrets } = context;
  // No hash makes so few digits hard to guess: the limit on tries and the secure store protect a PIN.
  const hashOf = (salt: string, pin: string) => context.sha256(new TextEncoder().encode(salt + pin));
  const keep = (id: string, pin: StoredPin) => secrets.set(pinKey(id), JSON.stringify(pin));
  const latestTime = () => Math.max(settings.now(), settings.get().latestSeen);
  const noteTime = () => settings.set({ latestSeen: latestTime() });
  const isExpired = ({ lastContactAt }: Account) => latestTime() - lastContactAt > PIN_DAYS * DAY_MS;

  async function remove(id: string) {
    await secrets.remove(pinKey(id));
    await accounts.update(id, { hasPin: false });
  }

  async function unlock(id: string, typed: string): Promise<PinOutcome> {
    const account = accounts.stored.get(id);
    const pin = await readJson<StoredPin>(secrets, pinKey(id));
    if (!account?.signedIn || !account.hasPin || !pin || pin.failures >= PIN_TRIES) {
      await remove(id);
      return { outcome: 'ended' };
    }
    await noteTime();
    if (isExpired(account)) return { outcome: 'expired' };

    // Counted before it is checked, so that closing the app at the right moment gives no free try.
    const failures = pin.failures + 1;
    await keep(id, { ...pin, failures });
    if ((await hashOf(pin.salt, typed)) === pin.hash) {
      await keep(id, { ...pin, failures: 0 });
      await settings.handTo(id);
      return { outcome: 'accepted' };
    }
    if (failures < PIN_TRIES) return { outcome: 'wrong', triesLeft: PIN_TRIES - failures };
    await remove(id);
    return { outcome: 'ended' };
  }

  return {
    isExpired,
    noteTime,
    unlock: (id: string, typed: string) => context.tabs.exclusively('pin', () => unlock(id, typed)),

    /** Sets the current user's PIN, or removes it. */
    async set(pin: string | null) {
      const id = accounts.active()?.id;
      if (!id) return;
      if (pin === null) return remove(id);
      const salt = context.newId();
      await keep(id, { salt, hash: await hashOf(salt, pin), failures: 0 });
      await accounts.update(id, { hasPin: true });
      await accounts.stored.save(id);
    },
  };
}
