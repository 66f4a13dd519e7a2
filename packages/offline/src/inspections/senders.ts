import { STAFF } from '@loadgate/shared';
import type { Account, Accounts } from '../accounts/accounts';
import type { OutboxEntry } from './stored-inspection';

const candidatesFor = ({ stored }: Accounts, { sentBy, authorId }: OutboxEntry) =>
  [sentBy, authorId].flatMap((id) => stored.get(id ?? '') ?? []).filter(({ signedIn }) => signedIn);

const worksInBranchOf = ({ branches }: Account, { branchId }: OutboxEntry) =>
  branches.some(({ id }) => id === branchId);

/** The account that sends an inspection: the manager who took it over, or else its author. */
export const senderFor = (accounts: Accounts, entry: OutboxEntry): Account | undefined =>
  candidatesFor(accounts, entry).find((account) => worksInBranchOf(account, entry));

/** A signed-in staff member of the author's organisation, the current user first. It may be the author. */
export function signedInColleague(accounts: Accounts, authorId: string): Account | undefined {
  const author = accounts.stored.get(authorId);
  return [accounts.active(), ...accounts.stored.all()].find(
    (account) =>
      account?.signedIn &&
      STAFF.includes(account.user.role) &&
      account.serverAddress === author?.serverAddress &&
      account.organisation.id === author.organisation.id,
  );
}

/** Why an inspection has no sender. */
export const whyNoSender = (accounts: Accounts, entry: OutboxEntry) =>
  candidatesFor(accounts, entry).length > 0 ? 'otherBranch' : 'signedOut';
