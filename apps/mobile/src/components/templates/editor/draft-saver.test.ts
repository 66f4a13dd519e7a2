import { ApiError, changePoint, findPoint, NetworkError } from '@loadgate/shared';
import { startTestDevice } from '../../../testing/test-device';
import { openEditor } from './open-editor';
import { unsentIds, unsentEditsStore } from '../../../stores/unsent-edits';

async function setUp() {
  const { api, fleet, user, tablet } = await startTestDevice({ role: 'manager' });
  const params = { id: fleet.template.id };
  const line = { state: 'up' as 'up' | 'down' | 'losesReplies' | 'refuses' };
  const over = (call) => async (request) => {
    if (line.state === 'down') throw new NetworkError();
    if (line.state === 'refuses') throw new ApiError(404, { code: 'notFound', message: 'Not found' });
    const reply = await call(request);
    if (line.state === 'losesReplies') throw new NetworkError();
    return reply;
  };
  const templates = { ...api.templates, get: over(api.templates.get), update: over(api.templates.update) };

  async function open() {
    const session = await openEditor(
      { ...api, templates },
      unsentEditsStore('template', user.id, params.id),
      params.id,
      {
        language: 'en',
        defaultLanguage: 'en',
      },
    );
    return {
      ...session,
      change: (id, patch) => session.editor.editSections((sections) => changePoint(sections, id, patch)),
      state: () => session.saver.store.getState(),
    };
  }
  const stored = async (id) => findPoint((await api.templates.get({ params })).sections, id);
  return { api, params, line, open, stored, tablet, user, unsent: () => unsentIds('template', user.id) };
}

test('two managers who change different things both keep their work, and undo cannot take back the other’s', async () => {
  const { open, stored } = await setUp();
  const [first, second] = [await open(), await open()];
  first.change('tyres', { unit: 'mm' });
  second.change('tyres', { legalReference: 'ADR' });
  expect([await first.saver.save(), await second.saver.save()]).toEqual([true, true]);
  second.editor.undo();
  await second.saver.save();
  expect(await stored('tyres')).toMatchObject({ unit: 'mm', legalReference: 'ADR' });
});

test('a clash holds the save until it is settled', async () => {
  const { open, stored, unsent } = await setUp();
  const [first, second] = [await open(), await open()];
  first.change('tyres', { unit: 'mm' });
  await first.saver.save();
  second.change('tyres', { unit: 'in' });
  second.change('lights', { critical: true });
  expect([await second.saver.save(), second.state().status]).toEqual([false, 'clashing']);
  expect([(await stored('tyres')).unit, await unsent()]).toEqual(['mm', [expect.any(String)]]);

  second.saver.follow(() => undefined);
  second.saver.store.subscribe(({ question }) => question?.answer({ 'points|tyres|unit': 'theirs' }));
  expect(await second.saver.save({ askAgain: true })).toBe(true);
  expect([(await stored('tyres')).unit, (await stored('lights')).critical]).toEqual(['mm', true]);
});

test.each(['down', 'refuses'] as const)(
  'edits that the server does not take (%s) are there on the next visit',
  async (state) => {
    const { open, stored, line, unsent } = await setUp();
    const before = await open();
    line.state = state;
    before.change('tyres', { unit: 'mm' });
    expect([await before.saver.save(), before.state().safe]).toEqual([false, true]);

    const after = await open();
    line.state = 'up';
    expect(await after.saver.save()).toBe(true);
    expect([(await stored('tyres')).unit, await unsent()]).toEqual(['mm', []]);
  },
);

test('a save whose reply was lost is not taken for a colleague’s, even if it was undone since', async () => {
  const { open, stored, line } = await setUp();
  const { editor, saver, change, state } = await open();
  line.state = 'losesReplies';
  change('tyres', { unit: 'mm' });
  await saver.save();
  editor.undo();
  line.state = 'up';
  expect([await saver.save(), state().joins, (await stored('tyres')).unit]).toEqual([true, 0, undefined]);
});

test('says so when neither the server nor a full disk has the edits', async () => {
  const { open, line, tablet } = await setUp();
  const { saver, change, state } = await open();
  line.state = 'down';
  tablet.disk.full = true;
  change('tyres', { unit: 'mm' });
  await saver.save();
  expect(state()).toMatchObject({ unkept: true, safe: false });
});

test('opening a published template makes no draft', async () => {
  const { api, params, open } = await setUp();
  await (await open()).saver.refresh();
  expect(await api.templates.get({ params })).toMatchObject({ version: 1, published: true });
});

test('edits of a deleted template stay on the device until the user lets them go', async () => {
  const { open, line, unsent } = await setUp();
  const { saver, change, state } = await open();
  line.state = 'refuses';
  change('tyres', { unit: 'mm' });
  await saver.save();
  expect([state().gone?.reason, await unsent()]).toEqual(['deleted', [expect.any(String)]]);
  await saver.forget();
  expect(await unsent()).toEqual([]);
});

test('edits that release 0.2.0 kept on the device open and are saved', async () => {
  const { api, params, open, stored, tablet, user } = await setUp();
  const base = await api.templates.get({ params });
  const { name, vehicleTypes, branchIds } = base;
  const content = {
    name,
    vehicleTypes,
    branchIds,
    sections: changePoint(base.sections, 'tyres', { unit: 'mm' }),
  };
  await tablet.device.records.set(
    `template-edits/${user.id}/${params.id}`,
    JSON.stringify({ base, content, unanswered: null }),
  );
  expect([await (await open()).saver.save(), (await stored('tyres')).unit]).toEqual([true, 'mm']);
});
