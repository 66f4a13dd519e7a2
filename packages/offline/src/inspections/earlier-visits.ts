import { answerKey, dayAnswers, dayIn, hasDayPoints, type Report } from '@loadgate/shared';
import type { Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import type { MasterCache } from '../cache/master-data';
import type { Context } from '../tasks';
import type { Draft } from './draft';
import type { Drafts } from './drafts';
import type { Outbox } from './outbox';

/** More than a truck makes in a day. */
const MOST_VISITS = 12;

interface Parts {
  settings: Settings;
  accounts: Accounts;
  master: MasterCache;
  drafts: Drafts;
  outbox: Pick<Outbox, 'entries' | 'anyReport'>;
  /** Asks again what no longer stands. */
  reviewCarried: () => void;
}

/**
 * Carries the OKs of points that are good for the day. A truck's earlier visits are read while Step 1 is filled in, so
 * that Step 2 waits for nothing and none of its cards changes after it opens.
 */
export function followEarlierVisits({ background }: Context, parts: Parts) {
  const { settings, accounts, master, drafts, outbox } = parts;
  const read = new Map<string, { vehicleId: string | null; reports: Report[] }>();

  /** The visits made on this tablet today, and the last that the server has told of. */
  function visitsOf(draft: Draft) {
    const { timezone } = drafts.branchOf(draft);
    const today = dayIn(timezone, settings.now());
    const here = outbox.entries
      .all()
      .filter((entry) => entry.vehicleId === draft.vehicleId && entry.branchId === draft.branchId)
      .filter(({ day }) => day === today)
      .sort((one, other) => other.queuedAt - one.queuedAt)
      .slice(0, MOST_VISITS)
      .map(({ id }) => id);
    const last = draft.vehicleId ? master.history.getState().get(draft.vehicleId) : undefined;
    const isElsewhere =
      last && !here.includes(last.inspectionId) && dayIn(timezone, last.submittedAt) === today;
    return { here, elsewhere: isElsewhere ? last : undefined };
  }

  async function readVisits(draft: Draft, reports: Report[]) {
    const { here, elsewhere } = visitsOf(draft);
    for (const id of here) {
      const report = await outbox.anyReport(id);
      if (report) reports.push(report);
    }
    const account = accounts.active();
    if (!elsewhere || account?.id !== draft.authorId) return;
    // With no network those points are simply asked.
    const params = { id: elsewhere.inspectionId };
    const report = await accounts
      .apiOf(account)
      .reports.get({ params })
      .catch(() => undefined);
    if (report?.branchId === draft.branchId) reports.push(report);
  }

  function follow() {
    for (const id of read.keys()) if (!drafts.get(id)) read.delete(id);
    for (const draft of drafts.stored.all()) {
      const { id, vehicleId } = draft;
      if (draft.facts || read.get(id)?.vehicleId === vehicleId) continue;
      const { templates, ready } = master.store.getState();
      if (!ready) continue;
      const reports: Report[] = [];
      read.set(id, { vehicleId, reports });
      if (vehicleId && templates.all.some(hasDayPoints)) background.run(readVisits(draft, reports));
    }
  }
  drafts.stored.store.subscribe(follow);
  master.store.subscribe(follow);

  /** For when Step 1 is confirmed. It fills only the points that the draft has nothing for. */
  function carry(id: string) {
    const draft = drafts.get(id);
    const reports = read.get(id)?.reports ?? [];
    if (!draft?.template || reports.length === 0) return;
    const { elsewhere } = visitsOf(draft);
    // A visit that could not be read may have found a fault.
    const isUnread = elsewhere && !reports.some((report) => report.id === elsewhere.inspectionId);
    if (isUnread && elsewhere.result !== 'pass') return;

    const taken = new Set(draft.answers.map(({ pointId, instance }) => answerKey(pointId, instance)));
    const added = dayAnswers(reports, { ...draft, template: draft.template }, settings.now()).filter(
      ({ pointId, instance }) => !taken.has(answerKey(pointId, instance)),
    );
    if (added.length === 0) return;
    drafts.update(id, ({ answers }) => ({ answers: [...answers, ...added] }));
    parts.reviewCarried();
  }

  return { carry };
}
