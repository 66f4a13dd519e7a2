import { compartmentRecords, dayIn, isWorse, recordFindings, resultOf, type Facts } from '@loadgate/shared';
import { dequal } from 'dequal';
import { activeBranchOf, type Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import type { MasterCache, MasterData } from '../cache/master-data';
import type { Draft } from './draft';
import { currentFacts } from './draft-facts';
import type { Drafts } from './drafts';

interface Parts {
  settings: Settings;
  accounts: Accounts;
  master: MasterCache;
  drafts: Drafts;
}

const CITED_IDS = ['vehicleId', 'trailerId', 'carrierId', 'driverId', 'productId'] as const;

/** Replaces the id of each merged record with that of the record that was kept. */
function withMergesFollowed(draft: Draft, mergedInto: MasterData['mergedInto']): Draft {
  function keptFor<Id extends string | null>(first: Id) {
    // A set's loop also visits what is added to it, and each id only once.
    const chain = new Set<Id | string>([first]);
    for (const id of chain) chain.add(mergedInto.get(id) ?? id);
    return [...chain].at(-1) ?? first;
  }
  const followed = CITED_IDS.reduce((sofar, field) => {
    const id = keptFor(draft[field]);
    return id === draft[field] ? sofar : { ...sofar, [field]: id };
  }, draft);
  const compartmentProductIds = compartmentRecords(draft, keptFor);
  return dequal(compartmentProductIds, draft.compartmentProductIds)
    ? followed
    : { ...followed, compartmentProductIds };
}

export type CurrentRecords = ReturnType<typeof followRecords>;

/** Keeps the user's drafts in step with master data, so that a block or a renewal counts right up to Submit. */
export function followRecords({ settings, accounts, master, drafts }: Parts) {
  function withCurrentFacts(stored: Draft): Draft {
    const [records, user] = [master.store.getState(), accounts.active()];
    if (!records.ready || user?.id !== stored.authorId) return stored;
    const draft = withMergesFollowed(stored, records.mergedInto);
    if (!draft.facts) return draft;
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
