import { randomUUID } from 'node:crypto';
import {
  baseAfterDiscard,
  changePoint,
  findPoint,
  NetworkError,
  placePoint,
  saveEdits,
  sheetSaveTarget,
  templateSaveTarget,
  type Clash,
  type SaveState,
  type SaveTarget,
  type Section,
  type Side,
} from '@loadgate/shared';
import { expect, test } from 'vitest';
import { errorOf, sharedTestServer } from '../../testing';
import { colouredImage } from '../../testing/sample-files';

const org = await (await sharedTestServer()).createOrg();
const { api } = org.manager;

/** One person's open editor. */
function editorOf<Stored extends { revision: number }, Content>(
  target: SaveTarget<Stored, Content>,
  base: Stored | undefined,
  first?: Content,
) {
  const state: SaveState<Stored, Content> = { base };
  const asked: Clash[] = [];
  let content = first ?? target.contentOf(base!);

  function save(edit: (now: Content) => Partial<Content> = () => ({}), side?: Side, via = target) {
    content = { ...content, ...edit(content) };
    return saveEdits(via, state, {
      read: () => content,
      write: (joined) => (content = joined),
      ask(clashes) {
        asked.push(...clashes);
        return Promise.resolve(side && Object.fromEntries(clashes.map(({ key }) => [key, side])));
      },
    });
  }
  const send: typeof target.send = (...args) =>
    target.send(...args).then(() => Promise.reject(new NetworkError()));
  const saveLosingReply = (edit?: Parameters<typeof save>[0]) =>
    expect(save(edit, undefined, { ...target, send })).rejects.toThrow(NetworkError);
  return { state, asked, save, saveLosingReply };
}

const options = ['dry', 'wet'].map((id) => ({ id, label: { en: id } }));

async function openTemplate({ published = false } = {}) {
  const points = [...'ABCDEF'].map((id) => ({ id, label: { en: id }, type: 'choice' as const, options }));
  const created = await api.templates.create({
    body: { name: 'Gate', sections: [{ id: 'walk', title: { en: 'Walk' }, points }] },
  });
  const params = { id: created.id };
  const base = published ? await api.templates.publish({ params }) : created;
  const open = () => editorOf(templateSaveTarget(api, params.id), base);
  return {
    params,
    first: open(),
    second: open(),
    sections: async () => (await api.templates.get({ params })).sections,
  };
}

async function openSheet() {
  const base = await api.sheets.create({
    body: { title: { en: 'Tyres' }, refuseWhen: [{ en: 'Cut' }, { en: 'Bald' }] },
  });
  const params = { id: base.id };
  const open = () => editorOf(sheetSaveTarget(api, base.id), base);
  return { params, first: open(), second: open() };
}

const change =
  (id: string, patch: Parameters<typeof changePoint>[2]) =>
  ({ sections }: { sections: Section[] }) => ({ sections: changePoint(sections, id, patch) });

test('one moves two points to the top and another moves one down: both moves are kept', async () => {
  const { first, second, sections } = await openTemplate();
  await first.save((now) => ({
    sections: placePoint(placePoint(now.sections, 'F', 'walk', 0), 'E', 'walk', 0),
  }));
  const outcome = await second.save((now) => ({ sections: placePoint(now.sections, 'B', 'walk', 2) }));
  expect(outcome).toMatchObject({ status: 'saved', joined: true });
  expect((await sections())[0]?.points.map(({ id }) => id).join('')).toBe('EFACBD');
});

test('one marks an option NOK and another translates the options: both are kept', async () => {
  const { first, second, sections } = await openTemplate();
  await first.save(
    change('A', { options: options.map((option) => ({ ...option, nok: option.id === 'wet' })) }),
  );
  await second.save(
    change('A', { options: options.map(({ id, label }) => ({ id, label: { ...label, fr: `${id} fr` } })) }),
  );
  expect(second.asked).toEqual([]);
  expect(findPoint(await sections(), 'A')).toMatchObject({
    options: [{ label: { fr: 'dry fr' } }, { label: { en: 'wet', fr: 'wet fr' }, nok: true }],
  });
});

test('one adds a criterion and a picture and another translates a criterion: both are kept', async () => {
  const { first, second, params } = await openSheet();
  const file = new Blob([await colouredImage('red').png().toBuffer()]);
  const { path } = await api.library.upload({ files: { file } });
  await first.save(({ refuseWhen }) => ({ refuseWhen: [{ en: 'Flat' }, ...refuseWhen], mediaPaths: [path] }));
  const outcome = await second.save(() => ({ refuseWhen: [{ en: 'Cut' }, { en: 'Bald', fr: 'Lisse' }] }));
  expect([outcome, second.asked]).toMatchObject([{ status: 'saved', joined: true }, []]);
  expect(await api.sheets.get({ params })).toMatchObject({
    refuseWhen: [{ en: 'Flat' }, { en: 'Cut' }, { en: 'Bald', fr: 'Lisse' }],
    mediaPaths: [path],
  });
});

test('a clash saves nothing until it is decided, and is not called joined if nothing of theirs is kept', async () => {
  const { first, second, params } = await openSheet();
  await first.save(() => ({ title: { en: 'Wheels' } }));
  expect(await second.save(() => ({ title: { en: 'Tread' } }))).toEqual({ status: 'undecided' });
  expect(second.asked).toMatchObject([{ path: ['title', 'en'], mine: 'Tread', theirs: 'Wheels' }]);
  expect((await api.sheets.get({ params })).title).toEqual({ en: 'Wheels' });
  expect(await second.save(undefined, 'mine')).toMatchObject({
    joined: false,
    stored: { title: { en: 'Tread' } },
  });
});

test('a new sheet that another tab saved under the same id is not overwritten', async () => {
  const target = sheetSaveTarget(api, randomUUID());
  const blank = { body: {}, refuseWhen: [], regulation: '', tags: [], mediaPaths: [], mediaNotes: {} };
  await editorOf(target, undefined, { ...blank, title: { en: 'Horn' } }).save();
  expect(await editorOf(target, undefined, { ...blank, title: { en: 'Seal' } }).save()).toEqual({
    status: 'undecided',
  });
});

test('restoring a revision is refused after a save that the user has not seen, and can be retried', async () => {
  const { first, params } = await openSheet();
  await first.save(() => ({ regulation: 'R54' }));
  const restore = (seenRevision: number) =>
    api.library.restore({ params: { ...params, revision: 1 }, query: { seenRevision } });
  expect((await errorOf(restore(1))).code).toBe('staleRevision');
  expect([await restore(2), await restore(2)]).toMatchObject([
    { revision: 3, regulation: '' },
    { revision: 3 },
  ]);
});

test('a discarded draft is reported even once a new one is begun, and its edits can be joined into that', async () => {
  const { first, params, sections } = await openTemplate({ published: true });
  await first.save(change('A', { critical: true }));
  const published = await api.templateLibrary.discardDraft({ params });
  const discarded = { status: 'gone', gone: { reason: 'discarded' } };
  expect(await first.save(change('B', { critical: true }))).toMatchObject(discarded);
  await editorOf(templateSaveTarget(api, params.id), published).save(change('C', { critical: true }));
  expect(await first.save()).toMatchObject(discarded);

  first.state.base = await baseAfterDiscard(api, first.state.base!);
  expect(await first.save()).toMatchObject({ status: 'saved', joined: true });
  expect((await sections())[0]?.points.filter(({ critical }) => critical)).toHaveLength(3);
});

test('saving a deleted template or sheet says that it was deleted', async () => {
  const [template, sheet] = [await openTemplate(), await openSheet()];
  await api.templates.remove({ params: template.params });
  await api.sheets.remove({ params: sheet.params });
  const deleted = { status: 'gone', gone: { reason: 'deleted' } };
  expect(await template.first.save(() => ({ name: 'Mine' }))).toMatchObject(deleted);
  expect(await sheet.first.save(() => ({ regulation: 'R54' }))).toMatchObject(deleted);
});

test('a save whose reply was lost happens once, and further edits do not clash with it', async () => {
  const { first, second, params } = await openTemplate();
  await first.saveLosingReply(() => ({ name: 'One ' }));
  expect(await first.save()).toMatchObject({ joined: false, stored: { revision: 2 } });

  await first.saveLosingReply(() => ({ name: 'Two' }));
  await second.save(change('A', { critical: true }));
  expect([await first.save(() => ({ name: 'Three' })), first.asked]).toMatchObject([{ joined: true }, []]);
  expect((await api.templates.get({ params })).name).toBe('Three');
});

test('a new sheet whose reply was lost is created once, with the edits made since', async () => {
  const { first } = await openSheet();
  const target = sheetSaveTarget(api, randomUUID());
  const editor = editorOf(target, undefined, target.contentOf(first.state.base!));
  await editor.saveLosingReply();
  expect(await editor.save(() => ({ title: { en: 'Wheels' } }))).toMatchObject({
    joined: false,
    stored: { revision: 2, title: { en: 'Wheels' } },
  });
});

test('installing a starter or duplicating a template again under the same id makes no second one', async () => {
  const { params } = await openTemplate();
  const [starterId, copyId] = [randomUUID(), randomUUID()];
  for (const [id, create] of [
    [
      starterId,
      () => api.templateLibrary.installStarter({ params: { starter: 'site' }, query: { id: starterId } }),
    ],
    [copyId, () => api.templateLibrary.duplicate({ params, body: { id: copyId, name: 'Copy' } })],
  ] as const) {
    expect((await create()).id).toBe(id);
    expect((await errorOf(create())).code).toBe('alreadyExists');
  }
});
