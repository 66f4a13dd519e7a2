import { randomUUID } from 'node:crypto';
import { ApiError, NetworkError } from '@loadgate/shared';
import { useQueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { RecordFormScreen } from '../../screens/manager/RecordFormScreen';
import { ActionScreen } from '../../screens/shared/ActionScreen';
import { press, type } from '../../testing/actions';
import { renderInApp, renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { UserSheet } from '../admin/UserSheet';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('../master-data/form/ScanInput', () => ({}));

/** Stands in for one resource's routes, so that a test can play the colleague and lose a reply. */
async function serve(resource: string, defaults = {}) {
  const site = await startTestDevice({ role: 'admin' });
  const api = site.tablet.device.api()[resource];
  const rows = new Map();
  const server = { ...site, rows, goneDetails: {}, loseNextReply: false, put };
  function put(id, fields) {
    const revision = (rows.get(id)?.revision ?? 0) + 1;
    return rows
      .set(id, { ...defaults, ...rows.get(id), ...fields, id, revision, password: undefined })
      .get(id);
  }
  const fail = (status, code, details = {}) =>
    Promise.reject(new ApiError(status, { code, message: code, details }));
  const get = async ({ params }) => rows.get(params.id) ?? fail(404, 'notFound', server.goneDetails);
  function reply(stored) {
    if (!server.loseNextReply) return stored;
    server.loseNextReply = false;
    throw new NetworkError();
  }
  jest.spyOn(api, 'get').mockImplementation(get);
  jest
    .spyOn(api, 'create')
    .mockImplementation(async ({ body }) =>
      rows.has(body.id) ? fail(409, 'alreadyExists') : reply(put(body.id, body)),
    );
  jest
    .spyOn(api, 'update')
    .mockImplementation(async ({ params, body }) =>
      (await get({ params })).revision === body.revision
        ? reply(put(params.id, body))
        : fail(409, 'staleRevision'),
    );
  return server;
}

let queries;
function open(Form, params) {
  function List({ navigation }) {
    const client = useQueryClient();
    useEffect(() => {
      queries = client;
      navigation.navigate('Form', params);
    }, [client, navigation]);
    return null;
  }
  renderScreens({ List, Form });
}
const id = randomUUID();

describe('an action', () => {
  const ACTION = {
    inspectionId: id,
    status: 'open',
    note: 'Old',
    createdAt: '2027-01-01T08:00:00Z',
    plate: 'A',
  };
  // As the live socket does.
  const alertArrives = () => act(() => queries.invalidateQueries({ queryKey: ['actions'] }));

  test('shows both notes when a colleague changed it too, even if an alert refreshed it meanwhile', async () => {
    const { put, rows } = await serve('actions', ACTION);
    put(id, {});
    open(ActionScreen, { id });
    await screen.findByDisplayValue('Old');
    put(id, { note: 'Newer' });
    await alertArrives();
    await screen.findByDisplayValue('Newer');

    await type('field-note', 'Call the garage');
    put(id, { note: 'Tyres ordered', status: 'inProgress' });
    await alertArrives();
    await screen.findAllByText('In progress');
    await press('save-action');
    expect(await screen.findByTestId('clash')).toHaveTextContent(/Call the garage.*Tyres ordered/);
    expect(rows.get(id).note).toBe('Tyres ordered');

    await press('keep-mine');
    await press('settle-clashes');
    await screen.findByText(/Saved, together/);
    expect(rows.get(id)).toMatchObject({ note: 'Call the garage', status: 'inProgress' });
  });

  test('is created once when the reply is lost, with what was typed since', async () => {
    const server = await serve('actions', ACTION);
    server.loseNextReply = true;
    open(ActionScreen, { inspectionId: id });
    await type('field-note', 'Brief');
    await press('save-action');
    await screen.findByTestId('form-error');
    await type('field-note', 'Brief the drivers');
    await press('save-action');
    await screen.findByText('Saved');
    expect([...server.rows.values()]).toMatchObject([{ note: 'Brief the drivers' }]);
  });
});

describe('a user', () => {
  const USER = { email: 'zoe@test.example', displayName: 'Zoé', role: 'admin', active: true, language: 'en' };

  test('is disabled without undoing the language that they chose meanwhile', async () => {
    const { put, rows } = await serve('users', USER);
    const onClose = jest.fn();
    renderInApp(<UserSheet user={put(id, {})} onClose={onClose} />);
    rows.set(id, { ...rows.get(id), language: 'fr' });
    await press('field-active');
    await press('save-user');
    expect(onClose).toHaveBeenCalled();
    expect(rows.get(id)).toMatchObject({ active: false, language: 'fr' });
  });

  test('gets the new password on the retry of a save that never arrived', async () => {
    const { put, tablet } = await serve('users', USER);
    const { update } = tablet.device.api().users;
    update.mockRejectedValueOnce(new NetworkError());
    renderInApp(<UserSheet user={put(id, {})} onClose={jest.fn()} />);
    await type('field-password', 'a new password');
    await press('save-user');
    put(id, { displayName: 'Zoé B' });
    await press('save-user');
    expect(update).toHaveBeenLastCalledWith({
      params: { id },
      body: { password: 'a new password', revision: 2 },
    });
  });
});

describe('a record that a colleague', () => {
  async function renameThenLose(goneDetails) {
    const server = await serve('products', { unNumber: '', hazardClass: null, archived: false });
    server.put(id, { name: 'Diesel 2' });
    open(RecordFormScreen, { kind: 'products', id });
    await screen.findByDisplayValue('Diesel 2');
    await type('field-name', 'Diesel B7');
    server.rows.delete(id);
    server.goneDetails = goneDetails;
    await press('save-record');
    return server;
  }

  test('deleted can be saved as a new one', async () => {
    const { rows, tablet } = await renameThenLose({ deleted: true });
    expect(await screen.findByTestId('gone-notice')).toHaveTextContent(/was deleted/);
    await press('keep-work');
    await screen.findByText('Saved: Diesel B7');
    expect([...rows.values()]).toMatchObject([{ name: 'Diesel B7' }]);
    expect(rows.has(id)).toBe(false);
    await act(tablet.settle);
  });

  test('merged names the remaining record, and applies the edits to it after asking', async () => {
    const mergedInto = { id: randomUUID(), name: 'Diesel' };
    const { put, rows, tablet } = await renameThenLose({ mergedInto });
    put(mergedInto.id, { name: 'Diesel', unNumber: '1202' });
    expect(await screen.findByTestId('gone-notice')).toHaveTextContent(/merged into .?Diesel/);
    await press('keep-work');
    expect(await screen.findByTestId('clash')).toHaveTextContent(/Diesel B7.*Diesel/);
    await press('keep-mine');
    await press('settle-clashes');
    await screen.findByText(/Saved, together/);
    expect([...rows.values()]).toMatchObject([{ id: mergedInto.id, name: 'Diesel B7', unNumber: '1202' }]);
    await act(tablet.settle);
  });
});
