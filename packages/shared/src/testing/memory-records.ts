import { routes } from '../api/routes';
import { plateKey } from '../rules/plates';
import { syncEntitySchema } from '../types/sync.types';
import { found, refusal, sha256Of, worksIn, type MemoryState } from './memory-state';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };

export function recordHandlers(state: MemoryState) {
  const { records, templateDrafts } = state;

  function put(entity: string, record, removed = false) {
    const holdsPlate = (other) =>
      other.entity === 'vehicles' &&
      !other.removed &&
      other.record.id !== record.id &&
      plateKey(other.record.plate) === plateKey(record.plate);
    if (entity === 'vehicles' && !removed && [...records.values()].some(holdsPlate))
      throw refusal(409, 'alreadyExists');
    records.set(record.id, { entity, record, removed, change: ++state.changes });
    return record;
  }

  const live = (id: string) => found(records.get(id)?.removed === false && records.get(id).record);
  const changed = (record, body) => ({ ...record, ...body, ...state.stamp(record.id, record.revision + 1) });

  const crud = (entity) => [
    [routes[entity].create, ({ body }) => put(entity, { ...body, ...state.stamp(body.id) })],
    [routes[entity].update, ({ params, body }) => put(entity, changed(live(params.id), body))],
    [routes[entity].remove, ({ params }) => put(entity, live(params.id), true)],
  ];

  function draftTemplate(template, version: number) {
    templateDrafts.set(template.id, { ...template, version, published: false, publishedAt: null });
    return templateDrafts.get(template.id);
  }

  function publish({ params }) {
    const template = {
      ...found(templateDrafts.get(params.id)),
      published: true,
      publishedAt: state.now().toISOString(),
    };
    templateDrafts.delete(template.id);
    state.templateVersions.set(`${template.id} ${template.version}`, template);
    return put('templates', template);
  }

  function updateTemplate({ params, body }) {
    const draft = templateDrafts.get(params.id);
    const { revision } = draft ?? live(params.id);
    if ((body.revision ?? revision) !== revision) throw refusal(409, 'staleRevision');
    return draftTemplate(
      changed(draft ?? live(params.id), body),
      draft?.version ?? live(params.id).version + 1,
    );
  }

  function master({ caller, query }) {
    found(state.branches.has(query.branchId) && worksIn(caller, query.branchId));
    const reset = query.since !== undefined && !(Number(query.since) <= state.changes);
    const since = reset ? 0 : Number(query.since ?? 0);
    const due = [...records.values()]
      .filter(({ change }) => change > since)
      .sort((a, b) => a.change - b.change);
    const page = due.slice(0, query.limit ?? state.pageSize);
    const isGone = ({ removed, record }) => removed || (record.branchId ?? query.branchId) !== query.branchId;
    const listOf = (name) =>
      page.filter((row) => row.entity === name && !isGone(row)).map(({ record }) => record);
    return {
      ...Object.fromEntries(syncEntitySchema.options.map((name) => [name, listOf(name)])),
      removed: page.filter(isGone).map(({ entity, record }) => ({ entity, id: record.id })),
      cursor: String(page.at(-1)?.change ?? since),
      hasMore: page.length < due.length,
      reset,
      serverTime: state.now().toISOString(),
    };
  }

  async function upload({ files: { file } }) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const path = `library/${await sha256Of(bytes)}.${EXTENSIONS[file.type] ?? 'png'}`;
    state.files.set(path, { bytes, mimeType: file.type || 'image/png' });
    return { path };
  }

  return [
    ...syncEntitySchema.options.filter((entity) => entity !== 'templates').flatMap(crud),
    [routes.templates.create, ({ body }) => draftTemplate({ ...body, ...state.stamp(body.id) }, 1)],
    [routes.templates.get, ({ params }) => templateDrafts.get(params.id) ?? live(params.id)],
    [routes.templates.update, updateTemplate],
    [routes.templates.publish, publish],
    [routes.sync.master, master],
    [routes.library.upload, upload],
  ];
}
