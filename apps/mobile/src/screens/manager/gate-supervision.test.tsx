import { submitInspection } from '@loadgate/offline/testing';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useRefreshGate } from '../../components/gate/gate-queries';
import { Attention } from '../../components/home/Attention';
import { AlreadyAtGate } from '../../components/inspection/details/AlreadyAtGate';
import { ReportFilterSheet } from '../../components/reports/ReportFilterSheet';
import { ReportSummaryList } from '../../components/reports/ReportSummaryList';
import { press } from '../../testing/actions';
import { renderInApp, renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { GateScreen } from './GateScreen';
import { TabletsScreen } from './TabletsScreen';

const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
const EMPTY = { cleared: [], refused: [], loaded: [], unacknowledged: [] };

/** The in-memory server has none of the gate's routes, so each test gives their replies. */
async function openSite(role) {
  const site = await startTestDevice({ role });
  const { device } = site.tablet;
  const gate = {
    board: jest.fn(async () => EMPTY),
    acknowledgeLoading: jest.fn(async () => ({})),
    openElsewhere: jest.fn(async () => ({ items: [] })),
  };
  const tablets = { list: jest.fn(async () => ({ items: [] })), retire: jest.fn(async () => ({})) };
  const tabletKeys = { end: jest.fn(async () => ({})) };
  const api = { ...device.api(), gate, tablets, tabletKeys };
  jest.spyOn(device, 'api').mockReturnValue(api);
  const { id: depotId, branchId } = site.fleet.depot;
  const truck = (plate, more) => ({
    id: plate,
    inspectionId: plate,
    plate,
    trailerPlate: null,
    depotId,
    branchId,
    ...more,
  });
  const loading = (plate, problem) => truck(plate, { problem, loadedAt: inMinutes(-5), byName: 'Bea' });
  const silent = {
    id: 'tablet-3f9a',
    branchId,
    state: 'silent',
    userName: 'Ian',
    lastContactAt: inMinutes(-1500),
    waiting: 2,
    waitingSince: inMinutes(-1600),
  };
  return { ...site, gate, tablets, tabletKeys, truck, loading, silent };
}

test('the Gate screen shows each group, follows a change, keeps to a depot, and says when it is not live', async () => {
  const { api, fleet, tablet, gate, truck, loading } = await openSite('manager');
  const other = await api.depots.create({ body: { branchId: fleet.depot.branchId, name: 'Other' } });
  await tablet.device.master.refresh();
  let refresh;
  renderScreens({
    Gate: (props) => {
      refresh = useRefreshGate();
      return <GateScreen {...props} />;
    },
  });
  await screen.findByText('No truck is waiting to load.');

  const tyres = {
    kind: 'answer',
    pointId: 'tyres',
    instance: '',
    critical: true,
    label: { en: 'Tyres' },
    comment: 'Bald',
  };
  gate.board.mockResolvedValue({
    ...EMPTY,
    cleared: [
      truck('LATE', { validUntil: inMinutes(-1) }),
      truck('GOOD', { passNumber: '4821-7730', validUntil: inMinutes(94.5) }),
    ],
    refused: [truck('BAD', { refusedAt: inMinutes(-9), carrierName: 'North', findings: [tyres] })],
    loaded: [loading('FINE', null), loading('TWICE', 'loaded'), loading('STALE', 'expired')],
  });
  await act(refresh);
  expect(await screen.findByTestId('gate-cleared-item')).toHaveTextContent(
    /GOOD.*4821-7730.*1 h 35 min left/,
  );
  expect(screen.getByTestId('gate-refused-item')).toHaveTextContent(/BAD.*Tyres.*Bald/);
  expect(screen.getByTestId('gate-loaded')).toHaveTextContent(
    /TWICE.*Loaded twice.*STALE.*without a good pass.*has expired.*FINE/,
  );

  await press(`gate-depot-${other.id}`);
  expect(screen.queryByTestId('gate-cleared-item')).toBeNull();
  await act(() => tablet.setOnline(false));
  expect(screen.getByTestId('gate-stale')).toBeOnTheScreen();
});

test('Home names a silent tablet, and a second loading until it is acknowledged', async () => {
  const { gate, tablets, loading, silent } = await openSite('manager');
  gate.board.mockResolvedValueOnce({ ...EMPTY, unacknowledged: [loading('TWICE', 'loaded')] });
  tablets.list.mockResolvedValue({ items: [silent, { ...silent, id: 'other', state: 'inUse' }] });
  renderInApp(<Attention />);
  expect(await screen.findByTestId('attention-tablet')).toHaveTextContent(/Tablet 3F9A has been silent/);
  await screen.findByTestId('attention-loading');
  await press('acknowledge-loading');
  expect(gate.acknowledgeLoading).toHaveBeenCalledWith({ params: { id: 'TWICE' } });
  await waitFor(() => expect(screen.queryByTestId('attention-loading')).toBeNull());
});

test.each([
  ['manager', false],
  ['admin', true],
])("whether the %s may end a tablet's key, after a question", async (role, mayEnd) => {
  const { tablets, tabletKeys, silent } = await openSite(role);
  tablets.list.mockResolvedValue({ items: [silent] });
  renderScreens({ Tablets: TabletsScreen });
  expect(await screen.findByTestId('tablets-item')).toHaveTextContent(/Tablet 3F9A.*Silent.*2 to send/);
  await press('tablet-menu');
  expect(screen.queryByTestId('tablet-endKey') !== null).toBe(mayEnd);
  await press(mayEnd ? 'tablet-endKey' : 'tablet-retire');
  const command = mayEnd ? tabletKeys.end : tablets.retire;
  const yes = await screen.findByTestId('confirm-accept');
  expect(command).not.toHaveBeenCalled();
  fireEvent.press(yes);
  await screen.findByText(mayEnd ? 'The key of tablet 3F9A is ended' : 'Tablet 3F9A is retired');
  expect(command).toHaveBeenCalledWith({ params: { id: silent.id } });
});

test('Step 1 says that a truck is open elsewhere, and offline that it is already cleared', async () => {
  const { tablet, fleet, gate } = await openSite('inspector');
  gate.openElsewhere.mockResolvedValue({ items: [{ id: 'tablet-3f9a', userName: 'Ian' }] });
  const step = renderInApp(<AlreadyAtGate plate={fleet.vehicle.plate} />);
  expect(await screen.findByTestId('open-elsewhere')).toHaveTextContent(/Ask Ian, on tablet 3F9A/);
  expect(screen.queryByTestId('already-cleared')).toBeNull();
  step.unmount();

  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet);
  renderInApp(<AlreadyAtGate plate={fleet.vehicle.plate} />);
  expect(await screen.findByTestId('already-cleared')).toHaveTextContent(
    /Pass \u2066\d{4}-\d{4}\u2069 is good until/,
  );
  expect(screen.queryByTestId('open-elsewhere')).toBeNull();
});

test('a flag shows in the list of reports, and can be chosen as a filter', async () => {
  const { truck } = await openSite('manager');
  const onApply = jest.fn();
  const report = truck('FAR', { result: 'pass', submittedAt: inMinutes(0), flags: ['far'] });
  renderInApp(
    <>
      <ReportSummaryList reports={[report]} paging={{}} />
      <ReportFilterSheet search={{ filters: {}, names: {} }} onApply={onApply} onClose={() => {}} />
    </>,
  );
  expect(
    within(screen.getByTestId('reports-item', { includeHiddenElements: true })).getByText(
      'Far from its depot',
      { includeHiddenElements: true },
    ),
  ).toBeTruthy();
  await press('filter-flag-fast');
  await press('filters-apply');
  expect(onApply.mock.calls[0][0].filters).toMatchObject({ flag: 'fast' });
});
