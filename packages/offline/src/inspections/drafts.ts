import {
  dayIn,
  isSameVersion,
  LIMITS,
  photoIdsOf,
  snapshotOf,
  type FileReply,
  type TemplateSnapshot,
} from '@loadgate/shared';
import { activeBranchOf, type Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import type { MasterCache } from '../cache/master-data';
import { parseStored } from '../storage/json';
import { SaveError } from '../storage/save-error';
import { createStoredMap } from '../storage/stored-map';
import { writeWholeFile } from '../storage/whole-file';
import type { Context } from '../tasks';
import { withCarriedAnswersFitting } from './carried-answers';
import { holdsCriticalNok } from './critical-nok';
import { EMPTY_FIELDS, type Draft, type DraftFields, type LocalFile, type LocalMedia } from './draft';
import { sheetIdsOf, type PinnedTemplates } from './pinned-templates';
import { rebaseDraft } from './rebase-draft';
import { SIGNERS, withSignaturesTied } from './signatures';
import { inspectionKey, mediaFolder } from './stored-inspection';

export type StoredDraft = Omit<Draft, 'template' | 'sheets'> & { kitId: string | null };
type Changes = Partial<DraftFields> | ((draft: Draft) => Partial<DraftFields>);

export const DRAFTS = 'draft';
const EXTENSIONS: Record<string, string> = {
  'image/png': 'png',
  'image/webp': 'webp',
  'application/json': 'json',
};

function withoutMedia(draft: Draft, mediaId: string): Draft {
  const unless = <T>(value: T) => (value === mediaId ? null : value);
  const without = <T extends { photoIds: string[] }>(evidence: T) => ({
    ...evidence,
    photoIds: evidence.photoIds.filter((id) => id !== mediaId),
  });
  return {
    ...draft,
    media: draft.media.filter(({ id }) => id !== mediaId),
    inspectorSig: unless(draft.inspectorSig),
    driverSig: unless(draft.driverSig),
    answers: draft.answers.map((answer) => {
      if (answer.value !== mediaId && !photoIdsOf(answer).includes(mediaId)) return answer;
      const { beforeRepair } = answer;
      return {
        ...without(answer),
        value: unless(answer.value),
        ...(beforeRepair && { beforeRepair: without(beforeRepair) }),
      };
    }),
  };
}

export type Drafts = ReturnType<typeof createDrafts>;

interface Parts {
  settings: Settings;
  accounts: Accounts;
  pinnedTemplates: PinnedTemplates;
  master: MasterCache;
}

export function createDrafts(context: Context, { settings, accounts, pinnedTemplates, master }: Parts) {
  const { records, files, background } = context;
  /** The pinned template last stored for each draft. It need not be saved again: upkeep never removes one that a stored draft uses. */
  const savedTemplateIds = new Map<string, string>();

  const stored = createStoredMap<Draft>(context, DRAFTS, {
    async encode({ template, sheets, ...draft }) {
      const kitId = template && (await pinnedTemplates.idOf({ template, sheets }));
      const isSaved =
        savedTemplateIds.get(draft.id) === kitId && !stored.store.getState().unsaved.includes(draft.id);
      if (template && kitId && !isSaved) await pinnedTemplates.save(kitId, { template, sheets });
      savedTemplateIds.set(draft.id, kitId ?? '');
      return JSON.stringify({ ...draft, kitId } satisfies StoredDraft);
    },
    async decode(text) {
      const { kitId, ...draft } = parseStored<StoredDraft>(text);
      savedTemplateIds.delete(draft.id);
      const pinned = kitId ? await pinnedTemplates.open(kitId) : { template: null, sheets: [] };
      return { ...EMPTY_FIELDS, ...draft, ...pinned };
    },
    rebase: rebaseDraft,
  });

  const stamp = () => new Date(settings.now()).toISOString();

  /** When master data was last synced. Capped at the last contact, whose time came from the server's clock. */
  function recordsAsOf(): string | undefined {
    const { syncedAt } = master.store.getState();
    if (syncedAt === null) return undefined;
    return new Date(Math.min(syncedAt, settings.get().contact?.serverTime ?? syncedAt)).toISOString();
  }

  // If the author has since left the branch, the draft's own copy is used, so that a manager can still send it.
  const branchOf = ({ authorId, branchId, branch }: Draft) =>
    accounts.stored.get(authorId)?.branches.find(({ id }) => id === branchId) ?? branch;

  /** A draft that was begun before checks had ids takes them from the cache, once that has the same version with them. */
  function withChecks(template: TemplateSnapshot): TemplateSnapshot {
    const cached = template.checkIds ? undefined : master.store.getState().templates.get(template.id);
    return cached?.checkIds && isSameVersion(cached, template) ? snapshotOf(cached) : template;
  }

  function withTemplate(draft: Draft, fields: Partial<DraftFields>): Draft {
    const { template = draft.template } = fields;
    if (!template) return { ...draft, ...fields, sheets: [] };
    if (draft.template && isSameVersion(template, draft.template))
      return { ...draft, ...fields, template: withChecks(draft.template) };
    const { id, version } = template;
    const pinned = {
      template: snapshotOf(template),
      sheets: sheetIdsOf(template).flatMap((sheetId) => master.store.getState().sheets.get(sheetId) ?? []),
    };
    pinnedTemplates.exposeSheets(pinned);
    // A restored server can reuse a version number for other content. Signatures record only the number, so drop them.
    const sameNumber = id === draft.template?.id && version === draft.template.version;
    const unsigned = sameNumber && { inspectorSig: null, driverSig: null };
    return { ...draft, ...fields, ...pinned, ...unsigned };
  }

  /** A new signature is for the draft as it stands, unless `fields` say what was signed. */
  function withFields(draft: Draft, { signedFor: signed, ...fields }: Partial<DraftFields>): Draft {
    const renewed = SIGNERS.filter((signer) => signer in fields && fields[signer] !== draft[signer]);
    if (renewed.length === 0) return withTemplate(draft, fields);
    const signedFor = { ...draft.signedFor };
    for (const signer of renewed) signedFor[signer] = signed?.[signer];
    const today = dayIn(branchOf(draft).timezone, settings.now());
    return withSignaturesTied({ ...withTemplate(draft, fields), signedFor }, today);
  }

  const change = (id: string, next: (draft: Draft) => Draft) =>
    stored.change(id, (draft) => ({ ...next(draft), updatedAt: stamp() }));

  async function saveChange(id: string, next: (draft: Draft) => Draft) {
    await change(id, next);
    await stored.save(id);
    if (!stored.get(id)) throw new SaveError('storage');
  }

  async function keepFile(id: string, content: FileReply): Promise<LocalFile> {
    const size = content.bytes.length;
    if (size === 0) throw new SaveError('emptyFile');
    if (size > LIMITS.fileBytes) throw new SaveError('fileTooLarge');
    const path = `${mediaFolder(id)}/${context.newId()}.${EXTENSIONS[content.mimeType] ?? 'jpg'}`;
    const [sha256] = await Promise.all([context.sha256(content.bytes), writeWholeFile(files, path, content)]);
    return { path, size, sha256 };
  }

  /** A draft left behind by a crash, or by another tab, shares its files with the inspection that it became. */
  const isSubmitted = async (id: string) => (await records.get(inspectionKey(id))) !== null;

  async function removeFiles(id: string, unused: (LocalFile | null | undefined)[]) {
    if (await isSubmitted(id)) return;
    for (const file of unused) if (file) await files.remove(file.path);
  }

  const mediaOf = (id: string, mediaId: string) =>
    stored.get(id)?.media.find((media) => media.id === mediaId);

  function canDiscard(id: string): boolean {
    const draft = stored.get(id);
    return !draft || !holdsCriticalNok(draft, dayIn(branchOf(draft).timezone, settings.now()));
  }

  return {
    stored,
    get: stored.get,
    branchOf,
    /** Writes what a failed save left unwritten, or throws `SaveError`. */
    save: stored.save,

    create(fields: Partial<DraftFields> = {}): Draft {
      const author = accounts.active();
      const branch = author && activeBranchOf(author);
      if (!branch) throw new Error('An inspection needs a signed-in user and a branch');
      const startedAt = stamp();
      const blank = {
        ...EMPTY_FIELDS,
        id: context.newId(),
        authorId: author.id,
        branchId: branch.id,
        branch: { name: branch.name, timezone: branch.timezone },
        startedAt,
        updatedAt: startedAt,
        recordsAsOf: recordsAsOf(),
        sheets: [],
        media: [],
      };
      const draft = withFields(blank, fields);
      void stored.add(draft.id, draft);
      return draft;
    },

    update(id: string, changes: Changes): void {
      void change(id, (draft) =>
        withCarriedAnswersFitting(
          draft,
          withFields(draft, typeof changes === 'function' ? changes(draft) : changes),
        ),
      );
    },

    canDiscard,

    /** Rejects for a draft that holds a critical NOK: that truck is refused or turned away. */
    discard: (id: string) =>
      stored.exclusively(async () => {
        const submitted = await isSubmitted(id);
        await background.attempt(stored.catchUp(id));
        if (!submitted && !canDiscard(id)) throw new Error('A draft with a critical NOK cannot be discarded');
        await stored.erase(id);
        if (!submitted) await background.attempt(files.removeFolder(mediaFolder(id)));
      }),

    /** Resolves with the new id once the file and the draft are both stored. */
    async addMedia(id: string, kind: LocalMedia['kind'], content: FileReply): Promise<string> {
      const added = { id: context.newId(), kind, original: await keepFile(id, content), annotated: null };
      await saveChange(id, (draft) => ({ ...draft, media: [...withoutMedia(draft, added.id).media, added] }));
      return added.id;
    },

    /** Keeps the original, and replaces any earlier drawing. Null removes the drawing. */
    async annotate(id: string, mediaId: string, image: FileReply | null, marks?: FileReply): Promise<void> {
      const drawing = {
        annotated: image && (await keepFile(id, image)),
        marks: marks && (await keepFile(id, marks)),
      };
      const earlier = mediaOf(id, mediaId);
      await saveChange(id, (draft) => ({
        ...draft,
        media: draft.media.map((media) => (media.id === mediaId ? { ...media, ...drawing } : media)),
      }));
      await background.attempt(removeFiles(id, [earlier?.annotated, earlier?.marks]));
    },

    /** Never throws: if the draft cannot be saved, it shows as unsaved and the files stay. */
    removeMedia(id: string, mediaId: string): Promise<void> {
      const media = mediaOf(id, mediaId);
      const saved = saveChange(id, (draft) => withoutMedia(draft, mediaId));
      return background.attempt(
        saved.then(() => removeFiles(id, [media?.original, media?.annotated, media?.marks])),
      );
    },
  };
}
