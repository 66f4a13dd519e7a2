import {
  evaluateInspection,
  observe,
  openDefectsAfter,
  withCheckIds,
  type Observed,
  type OpenDefect,
} from '@loadgate/shared';
import { dequal } from 'dequal';
import type { Account, Accounts } from '../accounts/accounts';
import type { MasterCache } from '../cache/master-data';
import type { Draft } from '../inspections/draft';
import type { Drafts } from '../inspections/drafts';
import type { Outbox } from '../inspections/outbox';
import type { PinnedTemplates } from '../inspections/pinned-templates';
import { isPending, type OutboxEntry } from '../inspections/stored-inspection';
import { oneAtATime, type Context } from '../tasks';
import { followedDefects, listDefects } from './draft-defects';
import { holdersOf, type CitedHolder } from './draft-holders';
import type { ServerDefects } from './server-defects';

interface Parts {
  accounts: Accounts;
  master: MasterCache;
  serverDefects: ServerDefects;
  drafts: Drafts;
  pinnedTemplates: PinnedTemplates;
  outbox: Pick<Outbox, 'entries' | 'read'>;
}

/** What a draft's defects depend on, among its own fields. */
const subjectKey = ({ vehicleId, trailerId, driverId, template }: Draft) =>
  [vehicleId, trailerId, driverId, template?.id].join();

export interface OpenDefects {
  /** Brings a draft up to date with all that is stored, as Submit needs it. */
  applyStored(draftId: string): Promise<void>;
  /** For a truck that has no draft, as at the loading bay. */
  of(account: Account, branchId: string, holders: CitedHolder[]): Promise<OpenDefect[]>;
}

/** Keeps each of the user's drafts supplied with its open defects: the server's, and those found on this device since. */
export function followOpenDefects({ background }: Context, parts: Parts): OpenDefects {
  const { accounts, master, serverDefects, drafts, pinnedTemplates, outbox } = parts;

  /** What an inspection made here says, under the ids that the draft uses. */
  async function readOwn(entry: OutboxEntry, holders: CitedHolder[]) {
    const stored = await outbox.read(entry.id);
    if (!stored) throw new Error('A stored inspection is missing');
    const { submission, findings, media } = stored;
    const { template } = await pinnedTemplates.open(stored.kitId);
    const asInDraft = (id: string) => holders.find(({ idIn }) => idIn(entry) === id)?.id ?? id;
    const { checks } = evaluateInspection({ ...submission, template });
    const observed = observe({
      ...submission,
      vehicleId: asInDraft(submission.vehicleId),
      trailerId: submission.trailerId && asInDraft(submission.trailerId),
      driverId: asInDraft(submission.driverId),
      at: submission.submittedAt,
      checks,
      // Release 0.2.0 stored findings without their check.
      findings: withCheckIds(template, findings),
    });
    return { observed, media };
  }

  // A truck may have many unsent inspections, and each is asked about again at every change.
  const alreadyRead = new WeakMap<OutboxEntry, { key: string; read: Awaited<ReturnType<typeof readOwn>> }>();
  async function readOnce(entry: OutboxEntry, holders: CitedHolder[]) {
    const key = holders.map(({ id, idIn }) => `${id}=${idIn(entry)}`).join();
    const earlier = alreadyRead.get(entry);
    const read = earlier?.key === key ? earlier.read : await readOwn(entry, holders);
    alreadyRead.set(entry, { key, read });
    return read;
  }

  async function openOn(branchId: string, holders: CitedHolder[]) {
    const known = serverDefects.store.getState()[branchId];
    const isNewToServer = ({ receivedAt, missing }: OutboxEntry) =>
      !known || missing === null || receivedAt === null || receivedAt >= known.askedAt;
    const own = outbox.entries
      .all()
      .filter((entry) => entry.branchId === branchId && (isNewToServer(entry) || isPending(entry)))
      .filter((entry) => holders.some(({ idIn }) => idIn(entry)));

    const [observed, files] = [[] as Observed[], new Map<string, string>()];
    let isPartial = !known;
    for (const entry of own) {
      const read = await readOnce(entry, holders).catch(background.note);
      isPartial ||= !read;
      if (read && isNewToServer(entry)) observed.push(read.observed);
      for (const { id, original, annotated } of read?.media ?? [])
        files.set(id, (annotated ?? original).path);
    }

    const onServer = holders.flatMap(({ id, serverIds }) =>
      [...new Set(serverIds)].flatMap((serverId) =>
        (known?.of(serverId) ?? []).map((defect) => ({ ...defect, holderId: id })),
      ),
    );
    return { defects: openDefectsAfter(onServer, observed), files, isPartial };
  }

  async function openFor(draft: Draft) {
    const holders = holdersOf(draft, master.store.getState());
    const { defects, files, isPartial } = await openOn(draft.branchId, holders);
    function photosOf({ photoIds, photoPaths }: OpenDefect) {
      const here = photoIds.flatMap((id) => files.get(id) ?? []);
      return here.length > 0
        ? here.map((file) => ({ file }))
        : photoPaths.map((mediaPath) => ({ mediaPath }));
    }
    return { open: listDefects(defects, holders, photosOf), isPartial };
  }

  async function apply(id: string) {
    const draft = drafts.get(id);
    if (!draft || !master.store.getState().ready || draft.authorId !== accounts.active()?.id) return;
    const { open, isPartial } = await openFor(draft);
    const withDefects = (now: Draft): Draft => {
      // Another truck was chosen meanwhile, and has its own turn.
      if (subjectKey(now) !== subjectKey(draft)) return now;
      const defects = followedDefects(now, open, isPartial);
      return dequal(defects, now.defects) ? now : { ...now, defects };
    };
    const now = drafts.get(id);
    if (now && withDefects(now) !== now) void drafts.stored.change(id, withDefects);
  }

  const applyAll = oneAtATime(async () => {
    const account = accounts.active();
    for (const { id, branchId, authorId } of drafts.stored.all()) {
      if (account?.id !== authorId) continue;
      if (!serverDefects.store.getState()[branchId])
        await background.attempt(serverDefects.load(account, branchId));
      await apply(id);
    }
  });

  // Drafts change at every tap and entries at every upload, so only these few things are compared.
  let lastSeen = '';
  function onChange() {
    const seen = [
      outbox.entries.all().length,
      ...drafts.stored.all().map((one) => one.id + subjectKey(one)),
    ].join();
    if (seen !== lastSeen) background.run(applyAll());
    lastSeen = seen;
  }
  for (const { store } of [drafts.stored, outbox.entries]) store.subscribe(onChange);
  for (const { store } of [serverDefects, master]) store.subscribe(() => background.run(applyAll()));

  return {
    async of(account, branchId, holders) {
      await background.attempt(serverDefects.load(account, branchId));
      return (await openOn(branchId, holders)).defects;
    },
    async applyStored(id) {
      const [account, draft] = [accounts.active(), drafts.get(id)];
      if (account && draft) await background.attempt(serverDefects.load(account, draft.branchId));
      await apply(id);
    },
  };
}
