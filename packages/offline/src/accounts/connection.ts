import { ApiError, wentUnanswered, type Profile, type TabletStatus } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Context } from '../tasks';
import { activeBranchOf, type Account, type Accounts } from './accounts';
import type { Settings } from './settings';

/** `failing`: the server answers, but with errors of its own. `unreachable`: it does not, though there is a network. */
type Health = 'up' | 'failing' | 'unreachable' | 'offline';

const answers = (health: Health = 'up') => health === 'up' || health === 'failing';

export type Connection = ReturnType<typeof createConnection>;

/** Whether a server can be reached is decided by asking it, never by what the system says of the network. */
export function createConnection(
  context: Context,
  settings: Settings,
  accounts: Accounts,
  onReconnect: () => void,
  statusFor: (account: Account) => TabletStatus,
) {
  const store = createStore<Record<string, Health>>(() => ({}));
  const newestAnswered = new Map<string, number>();
  let asked = 0;
  let inFlight = 0;

  const isReachable = (address: string) => answers(store.getState()[address]);

  async function takeProfile(
    { id }: Account,
    { serverTime, ...profile }: Profile,
    sentLanguage: Account['unsentLanguage'],
  ) {
    const isActive = accounts.active()?.id === id;
    await Promise.all([
      settings.noteContact(serverTime),
      accounts.stored.change(id, (account) => {
        const unsentLanguage = account.unsentLanguage === sentLanguage ? null : account.unsentLanguage;
        const user = { ...profile.user, language: unsentLanguage ?? profile.user.language };
        // Equal values keep their identity, or every screen would render again each minute.
        const newer = <T>(held: T, next: T) => (JSON.stringify(held) === JSON.stringify(next) ? held : next);
        return {
          ...account,
          // A sole branch stays the active one when the user is given a second.
          branchId: activeBranchOf(account)?.id ?? null,
          unsentLanguage,
          user: newer(account.user, user),
          organisation: newer(account.organisation, profile.organisation),
          branches: newer(account.branches, profile.branches),
          timezones: newer(account.timezones, profile.timezones),
          lastContactAt: isActive ? Date.parse(serverTime) : account.lastContactAt,
        };
      }),
    ]);
  }

  async function ask(account: Account): Promise<Health> {
    const { me } = accounts.apiOf(account);
    const language = account.unsentLanguage;
    try {
      const asking = language ? me.update({ body: { language } }) : me.get({ query: statusFor(account) });
      await takeProfile(account, await asking, language);
      return 'up';
    } catch (error) {
      if (wentUnanswered(error)) return context.hasNetwork() ? 'unreachable' : 'offline';
      context.background.note(error);
      return error instanceof ApiError && error.status >= 500 ? 'failing' : 'up';
    }
  }

  /** Reads a person's profile, which also gives the time and shows whether they are still let in. */
  async function checkIn(account: Account): Promise<boolean> {
    const address = account.serverAddress;
    const turn = ++asked;
    inFlight++;
    const health = await ask(account).finally(() => inFlight--);
    // A slow, older check must not overwrite the result of a newer one.
    if (turn > (newestAnswered.get(address) ?? 0)) {
      newestAnswered.set(address, turn);
      const before = store.getState()[address] ?? 'up';
      if (health !== before) {
        store.setState({ [address]: health });
        if (answers(health) && (!answers(before) || health === 'up')) onReconnect();
      }
    }
    return answers(health);
  }

  /** One signed-in person for each server, the current user first. */
  function oneAccountPerServer(): Account[] {
    const active = accounts.active();
    const signedIn = accounts.stored.all().filter((account) => account.signedIn);
    const inOrder = active ? [...signedIn, active] : signedIn;
    return [...new Map(inOrder.map((account) => [account.serverAddress, account])).values()];
  }

  const probe = async () => void (await Promise.all(oneAccountPerServer().map(checkIn)));

  return {
    store,
    isReachable,
    isDown: (address: string) => store.getState()[address] === 'unreachable',
    checkIn,
    probe,
    allReachable: () => oneAccountPerServer().every(({ serverAddress }) => isReachable(serverAddress)),

    /** Checks the server again when a call's outcome contradicts its known state. */
    noteCall(address: string, answered: boolean) {
      if (inFlight === 0 && answered !== isReachable(address)) context.background.run(probe());
    },
  };
}
