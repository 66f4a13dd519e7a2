import {
  createApi,
  type Language,
  type LoadgateApi,
  type Profile,
  type Tokens,
  type TokenStore,
  type Transport,
} from '@loadgate/shared';
import { parseStored } from '../storage/json';
import { createStoredMap } from '../storage/stored-map';
import type { Context } from '../tasks';
import type { Settings } from './settings';

/** Someone who has signed in on this device. It outlives their sign-out, as their unsent work does. */
export interface Account extends Omit<Profile, 'serverTime'> {
  id: string;
  /** Their tokens and their work go to this server only. */
  serverAddress: string;
  signedIn: boolean;
  hasPin: boolean;
  /** By the server's clock, while they were the one using the device. */
  lastContactAt: number;
  branchId: string | null;
  /** Chosen here, and not yet known to the server. */
  unsentLanguage: Language | null;
  preferences: Record<string, string>;
}

const tokensKey = (id: string) => `tokens.${id}`;
export const pinKey = (id: string) => `pin.${id}`;

export type Accounts = ReturnType<typeof createAccounts>;

export function createAccounts(
  context: Context,
  settings: Settings,
  transportTo: (address: string) => Transport,
) {
  const { secrets, background } = context;
  const stored = createStoredMap<Account>(context, 'account');
  const apis = new Map<string, LoadgateApi>();
  /** Tokens that could not be stored, with the stored text that they replace. */
  const unwrittenTokens = new Map<string, { tokens: Tokens; over: string | null }>();

  const update = (id: string, changes: Partial<Account>) =>
    stored.change(id, (account) => ({ ...account, ...changes }));
  const publicApi = (address: string) => createApi(transportTo(address));

  async function heldTokens(id: string): Promise<Tokens | null> {
    const text = await secrets.get(tokensKey(id));
    const unwritten = unwrittenTokens.get(id);
    if (unwritten?.over === text) return unwritten.tokens;
    return text === null ? null : parseStored<Tokens>(text);
  }

  /** If the tokens cannot be stored, `fallback` is kept in memory, so that uploads can still free a full disk. */
  async function keepTokens(id: string, tokens: Tokens, fallback = tokens) {
    try {
      await secrets.set(tokensKey(id), JSON.stringify(tokens));
      unwrittenTokens.delete(id);
    } catch (error) {
      background.note(error);
      unwrittenTokens.set(id, { tokens: fallback, over: await secrets.get(tokensKey(id)) });
    }
  }

  function dropTokens(id: string) {
    unwrittenTokens.delete(id);
    return secrets.remove(tokensKey(id));
  }

  /** The tokens stay, unused, until `revoke` has reached the server. */
  async function end(id: string, endedBecause: 'disabled' | 'expired' | null) {
    await Promise.all([
      stored.changeOnceStored(id, (account) => ({ ...account, signedIn: false, hasPin: false })),
      background.attempt(secrets.remove(pinKey(id))),
    ]);
    if (settings.get().activeUserId === id) await settings.set({ activeUserId: null, endedBecause });
    // If the sign-out could not be stored, a restart would undo it, so the tokens are dropped now.
    if (endedBecause || stored.store.getState().unsaved.includes(id)) await dropTokens(id);
  }

  async function revoke({ id, serverAddress }: Account) {
    const tokens = await heldTokens(id);
    if (!tokens || stored.get(id)?.signedIn) return;
    await publicApi(serverAddress).auth.logout({ body: { refreshToken: tokens.refreshToken } });
    // They may have signed in again meanwhile.
    if ((await heldTokens(id))?.refreshToken === tokens.refreshToken) await dropTokens(id);
  }

  const tokenStore = (id: string): TokenStore => ({
    async read() {
      if (!stored.get(id)?.signedIn) return null;
      const tokens = await heldTokens(id);
      // A device restored from a backup has its records but not its secrets.
      if (!tokens) await end(id, 'expired');
      return tokens;
    },
    async write(tokens) {
      // Using a new refresh token revokes the old one. So if the new one cannot be stored, the old one stays in use.
      const { refreshToken } = (await heldTokens(id)) ?? tokens;
      await keepTokens(id, tokens, { ...tokens, refreshToken });
    },
    refused: (error) => end(id, error.code === 'accountDisabled' ? 'disabled' : 'expired'),
  });

  return {
    stored,
    update,
    end,
    revoke,
    keepTokens,
    heldTokens,
    publicApi,

    active(): Account | undefined {
      const account = stored.get(settings.get().activeUserId ?? '');
      return account?.signedIn ? account : undefined;
    },

    /** Always acts as this person, whoever is using the device by the time it is called. */
    apiOf({ id, serverAddress }: Account): LoadgateApi {
      const key = `${id} ${serverAddress}`;
      const api = apis.get(key) ?? createApi(transportTo(serverAddress), tokenStore(id));
      apis.set(key, api);
      return api;
    },
  };
}

export function activeBranchOf({ branches, branchId }: Account) {
  return (branches.length === 1 ? branches[0] : branches.find(({ id }) => id === branchId)) ?? null;
}
