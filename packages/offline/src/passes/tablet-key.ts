import {
  restoreSigningKey,
  signingKeyFrom,
  type LoadgateApi,
  type PassKey,
  type SigningKey,
} from '@loadgate/shared';
import { parseStored } from '../storage/json';
import type { Context } from '../tasks';

interface StoredKey extends SigningKey {
  tabletId: string;
  /** An admin has ended it. Noted here, so that it is not registered again with a server that was restored. */
  ended?: boolean;
}

const SEED_BYTES = 32;
/** Late enough not to compete with the first screen. */
const WARM_UP_AFTER_MS = 3000;

/** This device's own key for each organisation. The secret half stays in the secure store. */
export function createTabletKeys({ secrets, tabs, newId, randomBytes, schedule }: Context) {
  const held = new Map<string, StoredKey>();
  const nameOf = (orgId: string) => `passKey.${orgId}`;
  const exclusively = <T>(work: () => Promise<T>) => tabs.exclusively('pass-key', work);

  async function read(orgId: string) {
    const text = await secrets.get(nameOf(orgId));
    const key = text === null ? undefined : parseStored<StoredKey>(text);
    // The first use of a key builds tables, which Submit should not have to wait for.
    if (key && held.size === 0) schedule(() => void restoreSigningKey(key.secretKey), WARM_UP_AFTER_MS);
    if (key) held.set(orgId, key);
    else held.delete(orgId);
    return key;
  }

  async function write(orgId: string, key: StoredKey) {
    await secrets.set(nameOf(orgId), JSON.stringify(key));
    held.set(orgId, key);
    return key;
  }

  return {
    read,
    held: (orgId: string) => held.get(orgId),

    /** Makes a key if there is none, and registers it if the server's list lacks it. True if that list has changed. */
    async register(api: LoadgateApi, orgId: string, branchId: string, listed: readonly PassKey[]) {
      const isListed = (key: StoredKey | undefined) => listed.find(({ id }) => id === key?.id);
      if (isListed(held.get(orgId))?.endedAt === null) return false;
      const key = await exclusively(async () => {
        const stored = await read(orgId);
        if (!stored) return write(orgId, { ...signingKeyFrom(randomBytes(SEED_BYTES)), tabletId: newId() });
        return isListed(stored)?.endedAt && !stored.ended ? write(orgId, { ...stored, ended: true }) : stored;
      });
      if (key.ended || isListed(key)) return false;
      await api.tabletKeys.register({ body: { id: key.tabletId, branchId, publicKey: key.publicKey } });
      return true;
    },

    /** Only after a password has been typed, so that a lost tablet cannot give itself a new key. */
    dropIfEnded: (orgId: string) =>
      exclusively(async () => {
        if (!(await read(orgId))?.ended) return false;
        await secrets.remove(nameOf(orgId));
        held.delete(orgId);
        return true;
      }),
  };
}
