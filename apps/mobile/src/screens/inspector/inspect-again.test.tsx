import { submitInspection } from '@loadgate/offline/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { answer, press, type } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { ReportScreen } from '../shared/ReportScreen';
import { ControlPointsScreen } from './ControlPointsScreen';
import { DetailsScreen } from './DetailsScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../../components/media/annotation/load-editor', () => ({}));
jest.mock('../../components/map/PositionMap', () => ({}));

async function openRefusal(role: string, online: boolean) {
  const site = await startTestDevice({ role });
  await site.tablet.setOnline(online);
  const id = await submitInspection(site.tablet.device, site.fleet, { nok: 'tyres' });
  await site.tablet.settle();
  renderScreens({
    Tabs: () => <Text>Home</Text>,
    InspectionDetails: DetailsScreen,
    ControlPoints: ControlPointsScreen,
    Report: ReportScreen,
  });
  await act(async () => navigationRef.navigate('Report', { id }));
  await screen.findByTestId('inspect-again');
  return { ...site, id };
}

test('offline, inspecting again asks the fault and shows the rest as carried over, until it is checked again', async () => {
  const { tablet, user } = await openRefusal('inspector', false);
  expect(screen.queryByTestId('void-report')).toBeNull();
  await press('inspect-again');
  await press('to-points');
  const card = (key: string) => within(screen.getByTestId(`point-${key}`));
  expect(card('tyres').getByTestId('answer-ok')).not.toBeChecked();
  expect(card('lights').getByTestId('carried-from')).toHaveTextContent(
    new RegExp(`Carried over.*${user.displayName}`),
  );
  expect(card('lights').queryByTestId('answer-ok')).toBeNull();

  await act(async () => fireEvent.press(card('lights').getByTestId('answer-afresh')));
  expect(card('lights').getByTestId('answer-ok')).not.toBeChecked();
  await answer('lights', 'ok');
  const [draft] = tablet.device.drafts.stored.all();
  expect(draft.answers.find(({ pointId }) => pointId === 'lights')).toEqual({
    pointId: 'lights',
    instance: '',
    value: 'ok',
    comment: '',
    photoIds: [],
  });
});

test('a manager voids a report with a reason, and it then offers no way on', async () => {
  const { api, tablet, id } = await openRefusal('manager', true);
  await press('void-report');
  await press('confirm-void');
  expect((await api.reports.get({ params: { id } })).voided).toBeUndefined();

  await type('field-reason', 'It was the truck behind');
  await press('confirm-void');
  await act(() => tablet.settle());
  expect(await screen.findByTestId('report-void')).toHaveTextContent(/is void.*It was the truck behind/s);
  for (const gone of ['void-report', 'inspect-again', 'confirm-void'])
    expect(screen.queryByTestId(gone)).toBeNull();
  expect(screen.getByTestId('report-answers')).toBeOnTheScreen();
});
