import type { Account, Accounts } from '../accounts/accounts';
import type { OutboxEntry } from './stored-inspection';

const candidatesFor = ({ stored }: Accounts, { sentBy, authorId }: OutboxEntry) =>
  [sentBy, authorId].flatMap((id) => stored.get(id ?? '') ?? []).filter(({ signedIn }) => signedIn);

const worksInBranchOf = ({ branches }: Account, { branchId }: OutboxEntry) =>
  branches.some(({ id }) => id === branchId);

/** Whose tokens send an inspection: the manager's who took it over, or its author's. */
export const senderFor = (accounts: Accounts, entry: OutboxEntry): Account | undefined =>
  candidatesFor(accounts, entry).find((account) => worksInBranchOf(account, entry));

/** Why an inspection has no sender. */
export const whyNoSender = (accounts: Accounts, entry: OutboxEntry) =>
  candidatesFor(accounts, entry).length > 0 ? 'otherBranch' : 'signedOut';
