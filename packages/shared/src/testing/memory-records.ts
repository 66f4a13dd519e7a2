import { routes } from '../api/routes';
import { plateKey } from '../rules/plates';
import { CheckRegister } from '../rules/templates/assign-checks';
import { withOwnSettingsOnly } from '../rules/templates/editing';
import { checkTemplate } from '../rules/templates/publishing-checks';
import {
  masterRecordsSchema,
  syncEntitySchema,
  type MasterRecords,
  type SyncEntity,
} from '../types/sync.types';
import { type Template, templateSchema } from '../types/template.types';
import { serve } from './memory-route';
import { alreadyHas, apiError, found, requireRevision, sha256Of, worksIn } from './memory-state';
import type { MemoryState, RecordRow, SyncedRecord } from './memory-state';
import { freeKeyFor, labelIn, settledChoices } from '../rules/own-fields/definitions';
import { ownFieldSchema } from '../types/own-field.types';

const EXTENSIONS: Record<string, string> = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };

export function recordHandlers(state: MemoryState) {
  const { records, templateDrafts } = state;

  const live = <Entity extends SyncEntity>(entity: Entity, id: string) =>
    found(state.liveRecords(entity).find((record) => record.id === id));

  function store<Stored extends SyncedRecord>(entity: SyncEntity, record: Stored, removed = false) {
    records.set(record.id, { entity, record, removed, change: ++state.changes });
    return record;
  }

  function save(entity: Exclude<SyncEntity, 'ownFields'>, fields: object) {
    const record = masterRecordsSchema.shape[entity].element.parse(fields);
    if ('carrierId' in record && records.get(record.carrierId)?.removed !== false)
      throw apiError(422, 'unknownReference');
    const others = state.liveRecords('vehicles').filter(({ id }) => id !== record.id);
    if ('plate' in record && others.some(({ plate }) => plateKey(plate) === plateKey(record.plate)))
      throw apiError(409, 'plateExists');
    return store(entity, record);
  }

  function isInUse(id: string) {
    const holders = (['vehicles', 'drivers', 'carriers'] as const).flatMap<SyncedRecord>(state.liveRecords);
    const documents = holders.flatMap((holder) => ('documents' in holder ? holder.documents : []));
    return [...holders, ...documents, ...state.users.values(), ...state.inspections.values()].some((citing) =>
      Object.entries(citing).some(([field, value]) => field.endsWith('Id') && value === id),
    );
  }

  const crud = (entity: Exclude<SyncEntity, 'templates' | 'ownFields'>) => [
    serve(routes[entity].create, ({ body }) => {
      const earlier = state.liveRecords(entity).find(({ id }) => id === body.id);
      if (earlier && (entity === 'sheets' || !alreadyHas(earlier, body)))
        throw apiError(409, 'alreadyExists');
      return earlier ?? save(entity, { ...body, ...state.stamp(body.id) });
    }),
    serve(routes[entity].get, ({ params }) => live(entity, params.id)),
    serve(routes[entity].update, ({ params, body }) => {
      const stored = live(entity, params.id);
      return entity !== 'sheets' && alreadyHas(stored, body)
        ? stored
        : save(entity, state.patched(stored, body));
    }),
    serve(routes[entity].remove, ({ params }) => {
      const record = live(entity, params.id);
      if (isInUse(record.id)) throw apiError(409, 'recordInUse');
      return store(entity, record, true);
    }),
  ];

  function checksOf({ id, sections }: Template) {
    const register = new CheckRegister('en');
    for (const published of state.templateVersions.values())
      register.assign(published.id, published.sections);
    return register.assign(id, sections);
  }
  const newestTemplate = (id: string) => templateDrafts.get(id) ?? live('templates', id);

  function saveDraft(fields: object, version: number) {
    const draft = templateSchema.parse({ ...fields, version, published: false, publishedAt: null });
    templateDrafts.set(draft.id, draft);
    return draft;
  }

  return [
    ...syncEntitySchema.options
      .filter((entity) => entity !== 'templates' && entity !== 'ownFields')
      .flatMap(crud),
    serve(routes.ownFields.list, () => ({ items: state.liveRecords('ownFields'), nextCursor: null })),
    serve(routes.ownFields.create, ({ body }) => {
      const field = {
        ...body,
        label: labelIn(body.label, 'en'),
        choices: settledChoices(body.choices, [], 'en'),
      };
      const key = body.key ?? freeKeyFor(field, state.liveRecords('ownFields'));
      return store('ownFields', ownFieldSchema.parse({ ...field, key, ...state.stamp(body.id) }));
    }),
    serve(routes.templates.create, ({ body }) => saveDraft({ ...body, ...state.stamp(body.id) }, 1)),
    serve(routes.templates.get, ({ params }) => newestTemplate(params.id)),
    serve(routes.templates.update, ({ params, body }) => {
      const newest = newestTemplate(params.id);
      return saveDraft(state.patched(newest, body), newest.version + (newest.published ? 1 : 0));
    }),

    serve(routes.templateLibrary.version, ({ params }) =>
      found(state.templateVersions.get(`${params.id} ${params.version}`)),
    ),
    serve(routes.templateLibrary.checkLinks, ({ params }) => ({
      items: checksOf(newestTemplate(params.id)).links,
    })),
    serve(routes.templates.publish, ({ params, query }) => {
      const newest = newestTemplate(params.id);
      if (newest.published) return newest;
      requireRevision(newest, query.revision);
      if (checkTemplate(newest.sections, state.liveRecords('ownFields')).some(({ blocking }) => blocking))
        throw apiError(422, 'templateInvalid');
      const template = {
        ...newest,
        sections: withOwnSettingsOnly(newest.sections),
        checkIds: checksOf(newest).checkIds,
        published: true,
        publishedAt: state.now().toISOString(),
      };
      templateDrafts.delete(template.id);
      state.templateVersions.set(`${template.id} ${template.version}`, template);
      return store('templates', template);
    }),

    serve(routes.sync.master, ({ caller, query }) => {
      found(state.branches.has(query.branchId) && worksIn(caller, query.branchId));
      const reset = query.since !== undefined && !(Number(query.since) <= state.changes);
      const since = reset ? 0 : Number(query.since ?? 0);
      const due = [...records.values()]
        .filter(({ change }) => change > since)
        .sort((a, b) => a.change - b.change);
      const page = due.slice(0, query.limit ?? state.pageSize);
      const isGone = ({ removed, record }: RecordRow) =>
        removed || ('branchId' in record && record.branchId !== query.branchId);
      const listOf = (entity: SyncEntity) =>
        page.filter((row) => row.entity === entity && !isGone(row)).map(({ record }) => record);
      const lists = Object.fromEntries(syncEntitySchema.options.map((entity) => [entity, listOf(entity)]));
      return {
        ...(lists as MasterRecords),
        removed: page.filter(isGone).map(({ entity, record }) => ({ entity, id: record.id })),
        cursor: String(page.at(-1)?.change ?? since),
        hasMore: page.length < due.length,
        reset,
        serverTime: state.now().toISOString(),
      };
    }),

    serve(routes.library.upload, async ({ files: { file } }) => {
      if (!file) throw apiError(400, 'invalidRequest');
      const bytes = new Uint8Array(await file.arrayBuffer());
      const path = `library/${await sha256Of(bytes)}.${EXTENSIONS[file.type] ?? 'png'}`;
      state.files.set(path, { bytes, mimeType: file.type || 'image/png' });
      return { path };
    }),
  ];
}
