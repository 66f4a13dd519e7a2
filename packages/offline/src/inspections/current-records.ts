import { dayIn, isWorse, recordFindings, resultOf, type Facts } from '@loadgate/shared';
import { dequal } from 'dequal';
import { activeBranchOf, type Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import type { MasterCache } from '../cache/master-data';
import type { Draft } from './draft';
import { currentFacts } from './draft-facts';
import type { Drafts } from './drafts';

interface Parts {
  settings: Settings;
  accounts: Accounts;
  master: MasterCache;
  drafts: Drafts;
}

export type CurrentRecords = ReturnType<typeof followRecords>;

/** Keeps the user's drafts in step with master data, so that a block or a renewal counts right up to Submit. */
export function followRecords({ settings, accounts, master, drafts }: Parts) {
  function withCurrentFacts(draft: Draft): Draft {
    const [records, user] = [master.store.getState(), accounts.active()];
    if (!draft.facts || !records.ready || user?.id !== draft.authorId) return draft;
    const facts = currentFacts(draft, records);
    if (dequal(facts, draft.facts)) return draft;

    // Another branch's copy may be older than what the draft has seen, so it can only make the verdict worse.
    if (activeBranchOf(user)?.id !== draft.branchId) {
      const today = dayIn(drafts.branchOf(draft).timezone, settings.now());
      const resultBy = (known: Facts) => resultOf(recordFindings(known, today));
      if (!facts || !isWorse(resultBy(facts), resultBy(draft.facts))) return draft;
    }
    return { ...draft, facts, plate: facts?.vehicle.plate ?? draft.plate };
  }

  function apply(id: string) {
    const draft = drafts.get(id);
    if (draft && withCurrentFacts(draft) !== draft) void drafts.stored.change(id, withCurrentFacts);
  }

  master.store.subscribe(() => drafts.stored.all().forEach(({ id }) => apply(id)));
  return { applyStored: (id: string) => master.catchUp().then(() => apply(id)) };
}
