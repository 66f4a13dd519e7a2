import {
  CLOCK_TOLERANCE_MS,
  dayIn,
  hasOdometer,
  isRecheckAnswer,
  passPeriod,
  passVisitOf,
  prepareSubmission,
  readingsIn,
  submissionSchema,
  type Blocker,
  type FilledInspection,
  type PassVisit,
  type Report,
} from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Account, Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import type { FileStore } from '../platform';
import { idsIn, readJson } from '../storage/json';
import { SaveError } from '../storage/save-error';
import { createStoredMap } from '../storage/stored-map';
import type { Context } from '../tasks';
import type { Draft, LocalMedia } from './draft';
import type { CurrentRecords } from './current-records';
import type { Drafts } from './drafts';
import { sheetRevisionsOf, type PinnedTemplates } from './pinned-templates';
import { localReport } from './local-report';
import { statementOn, validSignatures } from './signatures';
import {
  entryFor,
  inspectionKey,
  INSPECTIONS,
  type OutboxEntry,
  type StoredInspection,
} from './stored-inspection';
import { strandedDefects } from './stranded-defects';

/** `strandedDefect`: a NOK on a point that no longer applies, which the inspector has yet to deal with. */
type SubmitBlocker = Blocker | { reason: 'strandedDefect' };

export async function isIntact(files: FileStore, { original, annotated }: LocalMedia): Promise<boolean> {
  for (const file of [original, annotated])
    if (file && (await files.size(file.path)) !== file.size) return false;
  return true;
}

/** The carrier reads the report, so it names no other carrier's truck or driver. */
const correctionsOf = ({ wrongEntries, carrierId }: Draft) =>
  wrongEntries.length > 0
    ? wrongEntries.map(({ subject, name, carrierId: owner }) => ({
        subject,
        was: owner === null || owner === carrierId ? name : '',
      }))
    : undefined;

interface Parts {
  settings: Settings;
  accounts: Accounts;
  drafts: Drafts;
  pinnedTemplates: PinnedTemplates;
  currentRecords: CurrentRecords;
  signPass: (author: Account, visit: PassVisit, draft: Draft) => Promise<string | undefined>;
  onQueued: () => void;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** The inspections submitted on this device, sent or not. */
export function createOutbox(context: Context, parts: Parts) {
  const { settings, accounts, drafts, pinnedTemplates, currentRecords, signPass, onQueued } = parts;
  const { records, files, background } = context;
  const entries = createStoredMap<OutboxEntry>(context, 'outbox');
  /** Inspections that are stored but could not be read. They count as pending. */
  const unreadable = createStore(() => ({ count: 0 }));

  const read = (id: string) => readJson<StoredInspection>(records, inspectionKey(id));

  /** Queues a stored inspection and removes its draft. If the app is killed halfway, `recover` runs it again. */
  async function enqueue(id: string, inspection: StoredInspection | null) {
    const added = inspection && entries.add(id, entryFor(inspection));
    if (drafts.get(id)) await background.attempt(drafts.stored.erase(id));
    drafts.stored.forget(id);
    await added;
  }

  async function build(draft: Draft): Promise<StoredInspection | SubmitBlocker[]> {
    const { template, facts, sheets } = draft;
    const author = accounts.stored.get(draft.authorId);
    if (!template || !facts || !author) throw new Error('The details of the inspection are incomplete');
    const { name, timezone } = drafts.branchOf(draft);
    const intact = await Promise.all(draft.media.map((media) => isIntact(files, media)));
    const media = draft.media.filter((_, index) => intact[index]);
    const now = settings.now();
    const queuedAt = entries.all().reduce((time, earlier) => Math.max(time, earlier.queuedAt + 1), now);
    const evaluatedOn = dayIn(timezone, now);
    // The server's own schema, so that whatever is queued is also accepted.
    const parsed = submissionSchema.parse({
      ...draft,
      ...validSignatures(draft, statementOn(draft, evaluatedOn)),
      answers: draft.answers.filter((answer) => !isRecheckAnswer(answer)),
      corrections: correctionsOf(draft),
      templateId: template.id,
      templateVersion: template.version,
      // If the device's clock was turned back, `now` stays at the last contact. `queuedAt` still gives the right order.
      submittedAt: new Date(queuedAt - now < CLOCK_TOLERANCE_MS ? queuedAt : now).toISOString(),
      wrongDeviceTime: settings.isClockWrong() ? new Date(context.now()).toISOString() : undefined,
      sheetRevisions: sheetRevisionsOf(sheets),
      media: media.map(({ id, kind, original, annotated }) => ({
        id,
        kind,
        sha256: original.sha256,
        annotatedSha256: annotated?.sha256,
      })),
    });
    const answers = [...parsed.answers, ...draft.answers.filter(isRecheckAnswer)];
    const filled: FilledInspection = { ...parsed, answers, facts, evaluatedOn };
    const { submission, evaluation, blockers } = prepareSubmission(filled, template, draft.defects);
    if (blockers.length > 0) return blockers;
    if (strandedDefects({ template, facts, answers: draft.answers, evaluatedOn }).length > 0)
      return [{ reason: 'strandedDefect' }];
    const used = new Set(submission.media.map(({ id }) => id));
    const period = evaluation.result === 'fail' ? undefined : passPeriod(submission, template.validMinutes);
    const visit = passVisitOf(submission, evaluation.result, period);
    return {
      submission: { ...submission, passCode: period && (await signPass(author, visit, draft)) },
      passPeriod: period,
      authorId: author.id,
      kitId: await pinnedTemplates.idOf({ template, sheets }),
      media: media.filter(({ id }) => used.has(id)),
      result: evaluation.result,
      findings: evaluation.findings,
      readings: hasOdometer(template.sections) ? readingsIn(evaluation.checks) : undefined,
      queuedAt,
      recordsAsOf: draft.recordsAsOf,
      heading: {
        orgId: author.organisation.id,
        branchName: name,
        timezone,
        inspectorName: author.user.displayName,
        languages: [author.user.language, author.organisation.defaultLanguage],
      },
    };
  }

  async function commit(id: string, inspection: StoredInspection, { template, sheets }: Draft) {
    try {
      // The author's account is stored first: without it, nobody could send the inspection.
      await accounts.stored.save(inspection.authorId);
      if (template) await pinnedTemplates.save(inspection.kitId, { template, sheets });
      await records.set(inspectionKey(id), JSON.stringify(inspection));
    } catch (cause) {
      if (!(await read(id).catch(() => null))) throw new SaveError('storage', cause);
    }
  }

  async function submit(id: string, asFiled: (draft: Draft) => Draft): Promise<SubmitBlocker[]> {
    let inspection = await read(id);
    if (!inspection) {
      await drafts.stored.catchUp(id);
      await currentRecords.applyStored(id);
      const stored = drafts.get(id);
      if (!stored) throw new Error('There is no such draft');
      const draft = asFiled(stored);
      const built = await build(draft);
      if (Array.isArray(built)) return built;
      await commit(id, built, draft);
      inspection = built;
    }
    await enqueue(id, inspection);
    onQueued();
    return [];
  }

  async function anyReport(id: string): Promise<Report | null> {
    const entry = entries.get(id);
    const inspection = entry && (await read(id));
    return entry && inspection
      ? localReport(inspection, entry, await pinnedTemplates.open(inspection.kitId))
      : null;
  }

  return {
    entries,
    unreadable,
    read,

    /** Locks a draft and queues it, unless there are blockers. Safe to repeat. `asFiled` is for turning a truck away. */
    submit: async (id: string, asFiled = (draft: Draft) => draft) => ({
      blockers: await drafts.stored.exclusively(() => submit(id, asFiled)),
    }),

    /** Makes queue and drafts agree with the stored inspections. */
    async recover(keys: readonly string[]) {
      let count = 0;
      for (const id of idsIn(INSPECTIONS, keys)) {
        if (entries.get(id) && !drafts.get(id)) continue;
        try {
          await drafts.stored.exclusively(async () => enqueue(id, await read(id)));
        } catch (error) {
          background.note(error);
          if (!entries.get(id)) count++;
        }
      }
      unreadable.setState({ count });
    },

    /** Any user's inspection on this device. Check that the reader works in its branch. */
    anyReport,

    /** One of the current user's own inspections, with no network. */
    report: async (id: string) =>
      entries.get(id)?.authorId === accounts.active()?.id ? anyReport(id) : null,
  };
}
