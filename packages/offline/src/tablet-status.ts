import { MOST_OPEN_PLATES, plateKey, type TabletStatus } from '@loadgate/shared';
import { activeBranchOf, type Account, type Accounts } from './accounts/accounts';
import type { Connection } from './accounts/connection';
import type { Settings } from './accounts/settings';
import type { Drafts } from './inspections/drafts';
import type { Outbox } from './inspections/outbox';
import { isPending } from './inspections/stored-inspection';
import type { createPasses } from './passes/passes';
import type { Context } from './tasks';

/** A draft that nobody has touched for this long no longer counts as open. */
const ABANDONED_AFTER_MS = 30 * 60_000;
/** Gathers a burst of changes into one request, and keeps it clear of the tap that caused them. */
const TELL_AFTER_MS = 1000;

interface Parts {
  settings: Settings;
  accounts: Accounts;
  connection: Connection;
  drafts: Drafts;
  outbox: Outbox;
  passes: ReturnType<typeof createPasses>;
}

/** A backlog can be too long to spread into `Math.min`. */
function instantOf(times: number[], pick: (one: number, other: number) => number) {
  return times.length > 0
    ? new Date(times.reduce((one, other) => pick(one, other))).toISOString()
    : undefined;
}

/** What the device says of itself at each check-in, for the managers' Tablets screen and for other tablets' Step 1. */
export function createTabletStatus({ schedule, background }: Context, parts: Parts) {
  const { settings, accounts, connection, drafts, outbox, passes } = parts;

  const openPlates = (branchId: string | undefined) =>
    drafts.stored
      .all()
      .filter((draft) => draft.branchId === branchId && draft.plate !== '')
      .filter(({ updatedAt }) => settings.now() - Date.parse(updatedAt) < ABANDONED_AFTER_MS)
      .slice(-MOST_OPEN_PLATES)
      .map(({ plate }) => plateKey(plate))
      .join(',');

  function statusFor(account: Account): TabletStatus {
    const tabletId = passes.tabletIdOf(account);
    if (!tabletId) return {};
    // Another organisation's work on the same device is none of this one's business.
    const isOurs = ({ authorId }: { authorId: string }) =>
      accounts.stored.get(authorId)?.organisation.id === account.organisation.id;
    const inspections = outbox.entries.all().filter(isOurs);
    const markings = passes.markings.all().filter(isOurs);
    const timesOf = (entries: typeof inspections, marked: typeof markings) => [
      ...entries.map(({ submittedAt }) => Date.parse(submittedAt)),
      ...marked.map(({ loading }) => Date.parse(loading.loadedAt)),
    ];
    const waiting = timesOf(
      inspections.filter(isPending),
      markings.filter(({ sent }) => !sent),
    );
    const branchId = activeBranchOf(account)?.id;
    return {
      tabletId,
      branchId,
      waiting: waiting.length,
      waitingSince: instantOf(waiting, Math.min),
      usedAt: instantOf(timesOf(inspections, markings), Math.max),
      open: openPlates(branchId),
    };
  }

  // The regular check-in comes once a minute, which is too late for a colleague who starts the same truck.
  let lastOpen = '';
  let cancel: (() => void) | undefined;
  drafts.stored.store.subscribe(() => {
    const account = accounts.active();
    const open = openPlates(account && activeBranchOf(account)?.id);
    if (!account || open === lastOpen) return;
    lastOpen = open;
    cancel?.();
    cancel = schedule(() => {
      const current = accounts.active();
      if (current && connection.isReachable(current.serverAddress))
        background.run(connection.checkIn(current));
    }, TELL_AFTER_MS);
  });

  return statusFor;
}
