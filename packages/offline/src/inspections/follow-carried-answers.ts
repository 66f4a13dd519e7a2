import type { Settings } from '../accounts/settings';
import type { MasterCache } from '../cache/master-data';
import { carriesAnswers, standingAnswers } from './carried-answers';
import type { Draft } from './draft';
import type { Drafts } from './drafts';
import type { Outbox } from './outbox';

interface Parts {
  settings: Settings;
  master: MasterCache;
  drafts: Drafts;
  entries: Outbox['entries'];
}

/** Keeps drafts' carried answers, and the inspections made here, in step with the time, later NOKs and voided reports. */
export function followCarriedAnswers({ settings, master, drafts, entries }: Parts) {
  const voidingOf = (id: string) => master.history.getState().voidingOf(id);

  function withStandingAnswers(draft: Draft): Draft {
    const answers = standingAnswers(draft, {
      now: settings.now(),
      timezone: drafts.branchOf(draft).timezone,
      entries: entries.all(),
      isVoided: (id) => !!voidingOf(id),
    });
    return answers === draft.answers ? draft : { ...draft, answers };
  }

  function reviewDraft(draft: Draft) {
    if (carriesAnswers(draft) && withStandingAnswers(draft) !== draft)
      void drafts.stored.change(draft.id, withStandingAnswers);
  }

  function review() {
    for (const entry of entries.all()) {
      const voided = entry.voided ? undefined : voidingOf(entry.id);
      if (voided) void entries.change(entry.id, (now) => ({ ...now, voided }));
    }
    drafts.stored.all().forEach(reviewDraft);
  }

  master.history.subscribe(review);
  // A draft changes at every tap. It is looked at only when it is new here, or has other defects.
  const seenDefects = new Map<string, Draft['defects']>();
  drafts.stored.store.subscribe(() => {
    for (const id of seenDefects.keys()) if (!drafts.get(id)) seenDefects.delete(id);
    for (const draft of drafts.stored.all()) {
      if (seenDefects.get(draft.id) === draft.defects) continue;
      seenDefects.set(draft.id, draft.defects);
      reviewDraft(draft);
    }
  });

  return { review };
}
