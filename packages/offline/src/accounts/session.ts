import type { Branch, Language, Organisation, User } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import { derive } from '../derive';
import type { Context } from '../tasks';
import { activeBranchOf, type Account, type Accounts } from './accounts';
import type { Settings } from './settings';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Storage could not be read, so the app cannot start. It keeps trying. */
  startFailed: boolean;
  /** A newer version of the app has stored its work here, so this one must not start. */
  storeIsNewer: boolean;
  user: User | null;
  organisation: Organisation | null;
  branches: Branch[];
  timezones: Account['timezones'];
  activeBranch: Branch | null;
  language: Language;
  serverAddress: string;
  endedBecause: 'disabled' | 'expired' | null;
  hasPin: boolean;
  /** Whether someone other than the current user has a PIN here. */
  canSwitch: boolean;
}

const NO_BRANCHES: Branch[] = [];
const NO_TIMEZONES = {};

export function createSession(
  context: Context,
  settings: Settings,
  accounts: Accounts,
  onChange: () => void,
) {
  const startUp = createStore(() => ({ restored: false, failed: false, storeIsNewer: false }));

  const store = derive([startUp, settings.stored.store, accounts.stored.store], (): SessionState => {
    const { restored, failed, storeIsNewer } = startUp.getState();
    const account = restored ? accounts.active() : undefined;
    return {
      status: account ? 'signedIn' : restored ? 'signedOut' : 'restoring',
      startFailed: failed,
      storeIsNewer,
      user: account?.user ?? null,
      organisation: account?.organisation ?? null,
      branches: account?.branches ?? NO_BRANCHES,
      timezones: account?.timezones ?? NO_TIMEZONES,
      activeBranch: account ? activeBranchOf(account) : null,
      language: account?.user.language ?? settings.get().language ?? context.deviceLanguage,
      serverAddress: account?.serverAddress ?? settings.serverAddress(),
      endedBecause: settings.get().endedBecause,
      hasPin: account?.hasPin ?? false,
      canSwitch: accounts.stored.all().some(({ id, hasPin }) => hasPin && id !== account?.id),
    };
  });

  async function changeActive(change: (account: Account) => Account) {
    const account = accounts.active();
    if (account) await accounts.stored.change(account.id, change);
  }

  async function signIn(credentials: { email: string; password: string }) {
    const serverAddress = settings.serverAddress();
    const api = accounts.publicApi(serverAddress);
    const { user, organisation, branches, timezones, serverTime, ...tokens } = await api.auth.login({
      body: credentials,
    });
    const { id } = user;
    const earlier =
      accounts.stored.get(id)?.serverAddress === serverAddress &&
      (await accounts.heldTokens(id).catch(() => null));
    await accounts.keepTokens(id, tokens);
    if (earlier) context.background.run(api.auth.logout({ body: { refreshToken: earlier.refreshToken } }));

    const { language, languageForNext } = settings.get();
    const chosen = languageForNext ? language : null;
    const fresh = {
      user: { ...user, language: chosen ?? user.language },
      organisation,
      branches,
      timezones,
      serverAddress,
      signedIn: true,
      unsentLanguage: chosen,
      lastContactAt: Date.parse(serverTime),
    };
    void accounts.stored.add(id, { ...fresh, id, hasPin: false, branchId: null, preferences: {} });
    await accounts.update(id, fresh);
    await Promise.all([settings.noteContact(serverTime), settings.handTo(id)]);
  }

  return {
    store,
    startUp,
    signIn,

    async signOut() {
      const account = accounts.active();
      if (!account) return;
      await accounts.end(account.id, null);
      context.background.run(accounts.revoke(account));
    },

    /** Frees the device for someone else. The user stays signed in, so their work goes on uploading. */
    stepAside: () => settings.handTo(null),

    setBranch: (branchId: string) =>
      accounts.stored.changeOnceStored(accounts.active()?.id ?? '', (account) => ({ ...account, branchId })),

    async setLanguage(language: Language) {
      await Promise.all([
        changeActive((account) => ({
          ...account,
          user: { ...account.user, language },
          unsentLanguage: language,
        })),
        settings.set({ language, languageForNext: !accounts.active() }),
      ]);
      onChange();
    },

    /** For the next sign-in. Those already signed in keep their own server. */
    setServerAddress: (address: string) =>
      settings.set({ serverAddress: address.trim().replace(/\/+$/, '') }),

    setPreference: (key: string, value: string) =>
      changeActive((account) => ({ ...account, preferences: { ...account.preferences, [key]: value } })),

    async accessToken(): Promise<string | null> {
      const account = accounts.active();
      return (account && (await accounts.heldTokens(account.id))?.accessToken) ?? null;
    },
  };
}
