import type { Platform, RecordStore } from '../platform';
import { parseStored, readJson } from '../storage/json';
import { skipIfDamaged, UPGRADE_STEPS, type UpgradeStep } from './steps';

export const VERSION_KEY = 'store-version';

/** Both numbers count upgrade steps. */
interface Version {
  /** Every record is at least this new. */
  done: number;
  /** No record is newer than this. It is raised before anything else is written. */
  begun: number;
}

/** A newer version of the app has written to the store, so this older one must not write to it. */
export class NewerStoreError extends Error {
  override readonly name = 'NewerStoreError';
}

async function upgraded(steps: UpgradeStep[], key: string, text: string, records: RecordStore) {
  const due = steps.flatMap(({ rewrites }) => rewrites).filter(({ keys }) => keys.test(key));
  if (due.length === 0) return text;
  try {
    let value = parseStored<unknown>(text);
    for (const { rewrite } of due) value = await rewrite(value as never, records);
    return JSON.stringify(value);
  } catch (error) {
    return skipIfDamaged(error) ?? text;
  }
}

/**
 * The device's records in the current format. Until `upgrade` has rewritten them, each is converted as it is read.
 * So the app also opens on a full disk, and can upload the work that frees space.
 */
export function createVersionedStore(stored: RecordStore, tabs: Platform['tabs'], steps = UPGRADE_STEPS) {
  const current = steps.length;
  let version: Version = { done: 0, begun: 0 };

  function refuseIfNewer() {
    if (version.begun > current) throw new NewerStoreError();
  }

  /** Throws if the store is newer than this app. */
  async function check() {
    version = (await readJson<Version>(stored, VERSION_KEY)) ?? { done: 0, begun: 0 };
    refuseIfNewer();
  }

  const raise = (changes: Partial<Version>) =>
    tabs.exclusively(VERSION_KEY, async () => {
      await check();
      const next = { ...version, ...changes };
      await stored.set(VERSION_KEY, JSON.stringify(next));
      version = next;
      tabs.announce(VERSION_KEY);
    });

  const records: RecordStore = {
    keys: () => stored.keys(),
    async get(key) {
      const due = steps.slice(version.done);
      const text = await stored.get(key);
      return text === null ? null : upgraded(due, key, text, records);
    },
    async set(key, value) {
      refuseIfNewer();
      if (version.begun < current) await raise({ begun: current });
      await stored.set(key, value);
    },
    async remove(key) {
      refuseIfNewer();
      await stored.remove(key);
    },
  };

  async function runStep(step: UpgradeStep) {
    const due = (await stored.keys()).filter((key) => step.rewrites.some(({ keys }) => keys.test(key)));
    for (const key of due) {
      // Whoever writes to a folder holds the lock of that name.
      await tabs.exclusively(key.replace(/\/.*/, ''), async () => {
        const text = await stored.get(key);
        const next = text && (await upgraded([step], key, text, records));
        if (next && next !== text) await records.set(key, next);
      });
    }
    await step.move?.(records, tabs);
  }

  return {
    records,
    check,
    isUpgraded: () => version.done === current,

    /** Runs the steps that are due, in one tab at a time. After a failure it can be run again. */
    upgrade: () =>
      tabs.exclusively('upgrade', async () => {
        await check();
        for (const [index, step] of steps.entries()) {
          if (index < version.done) continue;
          await runStep(step);
          await raise({ done: index + 1, begun: current });
        }
      }),
  };
}
