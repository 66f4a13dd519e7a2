import type { Accounts } from '../accounts/accounts';
import { oneAtATime, type Context } from '../tasks';
import type { Outbox } from './outbox';
import { senderFor, signedInColleague } from './senders';

/** The server drops a notice that has not been repeated for 30 days. */
const REPEAT_AFTER_MS = 86_400_000;

/** Tells the server of inspections that nobody here can send, so that their branch's managers come for them. */
export function createStuckNotices({ now, background }: Context, accounts: Accounts, outbox: Outbox) {
  const toldAt = new Map<string, number>();
  return oneAtATime(async () => {
    for (const entry of outbox.entries.all()) {
      const { id, branchId, authorId, plate, result, submittedAt, missing } = entry;
      const isDue = Math.abs(now() - (toldAt.get(id) ?? -Infinity)) > REPEAT_AFTER_MS;
      if (missing || !isDue || senderFor(accounts, entry)) continue;
      const colleague = signedInColleague(accounts, authorId);
      if (!colleague) continue;
      const body = { id, branchId, inspectorId: authorId, plate, result, submittedAt };
      const told = accounts.apiOf(colleague).stuckInspections.note({ body });
      await background.attempt(told.then(() => void toldAt.set(id, now())));
    }
  });
}
