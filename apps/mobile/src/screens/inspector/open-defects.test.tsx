import { detailsOf, submitInspection } from '@loadgate/offline/testing';
import { samplePoint } from '@loadgate/shared/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { answer, press } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { ReportScreen } from '../shared/ReportScreen';
import { ConclusionScreen } from './ConclusionScreen';
import { ControlPointsScreen } from './ControlPointsScreen';
import { DetailsScreen } from './DetailsScreen';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  notificationAsync: async () => undefined,
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../../components/media/annotation/load-editor', () => ({}));
jest.mock('../../components/media/MediaImage', () => ({ MediaImage: () => null }));
jest.mock('../../components/map/PositionMap', () => ({ PositionMap: () => null }));

async function open(name, params) {
  renderScreens({
    Tabs: () => null,
    InspectionDetails: DetailsScreen,
    ControlPoints: ControlPointsScreen,
    Conclusion: ConclusionScreen,
    Report: ReportScreen,
  });
  await act(async () => navigationRef.navigate(name, params));
}

/** A truck that was refused for its tyres, and the fleet with a checklist that has no such point. */
async function afterRefusal() {
  const { api, fleet, tablet } = await startTestDevice();
  const points = [samplePoint('horn'), samplePoint('helmet', { about: 'driver' })];
  const { id } = await api.templates.create({
    body: { name: 'Short', sections: [{ id: 'cab', title: { en: 'Cab' }, points }] },
  });
  const short = { ...fleet, template: await api.templates.publish({ params: { id } }) };
  await tablet.setOnline(true);
  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  async function begin(chosen, step = 'ControlPoints') {
    const { id: draftId } = tablet.device.drafts.create(detailsOf(chosen));
    await tablet.settle();
    await open(step, { draftId });
    return draftId;
  }
  return { fleet, short, tablet, begin };
}

const card = (key) => within(screen.getByTestId(`point-${key}`));
const recheckKey = () => screen.getByTestId(/^point-@recheck/).props.testID.slice('point-'.length);

test('Step 1 lists an open defect once, with whom it stays', async () => {
  const { fleet, begin } = await afterRefusal();
  await begin(fleet, 'InspectionDetails');
  expect(screen.getAllByText('Tyres · Cord showing')).toHaveLength(1);
  expect(screen.getByTestId('open-defects')).toHaveTextContent(/Stays with: Vehicle/);
});

test('a card asks about a defect that the checklist lacks, and "Still there" refuses the truck', async () => {
  const { short, begin } = await afterRefusal();
  await begin(short);
  const key = recheckKey();
  expect(card(key).getByTestId('open-defect')).toHaveTextContent(/Open defect since.*Cord showing/);
  expect(card(key).getByTestId('thumbnail')).toBeOnTheScreen();
  expect(screen.getByTestId('progress')).toHaveTextContent('0 of 3');

  await answer(key, 'ok');
  expect(card(key).getByRole('radio', { name: /Repaired/ })).toBeChecked();
  expect(card(key).getByTestId('take-photo')).toBeOnTheScreen();
  expect(screen.getByTestId('progress')).toHaveTextContent('0 of 3');

  await answer(key, 'nok');
  expect(screen.getByTestId('progress')).toHaveTextContent('1 of 3');
  expect(screen.getByTestId('running-result')).toHaveTextContent(/Do not load · Tyres/);
  await press('to-conclusion');
  expect(screen.getByTestId('finding')).toHaveTextContent(/Tyres.*Still there\. First found on/);
});

test('the point with the same check shows the defect, and NA there brings the card', async () => {
  const { fleet, begin } = await afterRefusal();
  await begin(fleet);
  expect(screen.getByTestId('defects-asked-below')).toHaveTextContent(/Tyres.*Cord showing/);
  expect(card('tyres').getByText('Cord showing')).toBeOnTheScreen();
  await answer('tyres', 'ok');
  expect(card('tyres').getByTestId('take-photo')).toBeOnTheScreen();

  await answer('tyres', 'na');
  expect(card('tyres').queryByTestId('open-defect')).toBeNull();
  expect(screen.queryByTestId('defects-asked-below')).toBeNull();
  expect(card(recheckKey()).getByText('Still there')).toBeOnTheScreen();
});

test('one tap says what a NOK is about, only where its point does not', async () => {
  const { short, tablet, begin } = await afterRefusal();
  const id = await begin(short);
  await answer('helmet', 'nok');
  await answer('horn', 'nok');
  expect(card('helmet').queryByTestId('about')).toBeNull();
  expect(card('horn').queryByTestId('about-trailer')).toBeNull();

  fireEvent.press(card('horn').getByTestId('about-load'));
  expect(card('horn').getByTestId('about-load')).toBeChecked();
  expect(tablet.device.drafts.get(id).answers).toMatchObject([{}, { pointId: 'horn', about: 'load' }]);
});

test('an unsent report shows the repair with its photo', async () => {
  const { short, tablet } = await afterRefusal();
  await open('Report', { id: await submitInspection(tablet.device, short) });
  const row = await screen.findByTestId(/^report-answer-@recheck/);
  expect(row).toHaveTextContent(/Tyres.*First found on.*Repaired/);
  expect(within(row).getByTestId('thumbnail')).toBeOnTheScreen();
});
