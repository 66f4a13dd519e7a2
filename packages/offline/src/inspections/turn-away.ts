import { dayIn, LIMITS, readerFor } from '@loadgate/shared';
import type { Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import type { MasterCache } from '../cache/master-data';
import type { Context } from '../tasks';
import type { Draft } from './draft';
import type { Drafts } from './drafts';
import { isIntact, type Outbox } from './outbox';
import { asTurnedAway } from './turned-away-draft';

interface Parts {
  settings: Settings;
  accounts: Accounts;
  master: MasterCache;
  drafts: Drafts;
  outbox: Outbox;
}

/** Files a draft as "Do not load", however little of it is done. Like Submit, it gives what blocks it, and is safe to repeat. */
export function createTurnAway({ files }: Context, { settings, accounts, master, drafts, outbox }: Parts) {
  function readerOf({ authorId }: Draft) {
    const author = accounts.stored.get(authorId);
    return author ? readerFor(author.user.language, author.organisation.defaultLanguage) : readerFor('en');
  }

  /** The truck may be gone, so a lost photo cannot be taken again. The report says so instead. */
  async function giveUpLostFiles(draft: Draft) {
    const intact = await Promise.all(draft.media.map((media) => isIntact(files, media)));
    const lost = draft.media.filter((_, index) => !intact[index]);
    if (lost.length === 0) return;
    const note = readerOf(draft).t('turnAway.kept.fileLost');
    drafts.update(draft.id, ({ comment }) => ({
      comment: [comment, note].filter(Boolean).join('\n').slice(0, LIMITS.longText),
    }));
    for (const { id } of lost) await drafts.removeMedia(draft.id, id);
  }

  function asFiled(draft: Draft) {
    const evaluatedOn = dayIn(drafts.branchOf(draft).timezone, settings.now());
    const gate = { records: master.store.getState(), evaluatedOn, reader: readerOf(draft) };
    const turnedAway = draft.turningAway?.reason && asTurnedAway(draft, gate);
    if (!turnedAway)
      throw new Error('Turning a truck away needs a reason, the truck, its carrier and a depot');
    return turnedAway.filed;
  }

  return async (id: string) => {
    const draft = drafts.get(id);
    if (draft) await giveUpLostFiles(draft);
    return outbox.submit(id, asFiled);
  };
}
