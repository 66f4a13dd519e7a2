import { detailsOf, fillDraft } from '@loadgate/offline/testing';
import { sampleAnswer, samplePoint } from '@loadgate/shared/testing';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { answer, pick, press, type } from '../../testing/actions';
import { Drafts } from '../../components/home/Drafts';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { ReportScreen } from '../shared/ReportScreen';
import { ConclusionScreen } from './ConclusionScreen';
import { ControlPointsScreen } from './ControlPointsScreen';
import { DetailsScreen } from './DetailsScreen';
import { RefusalScreen } from './RefusalScreen';
import { TurnAwayScreen } from './TurnAwayScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({ NotificationFeedbackType: {}, notificationAsync: async () => undefined }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../../components/map/PositionMap', () => ({}));
jest.mock('../../components/media/AnnotatorModal', () => ({ AnnotatorModal: () => null }));
jest.mock('../../components/media/CameraModal', () => ({
  CameraModal: ({ onCapture }) => mockShutter('shutter', onCapture),
}));
jest.mock('../../components/media/SignatureModal', () => ({
  SignatureModal: ({ onSave }) => mockShutter('signature-save', onSave),
}));

function mockShutter(testID, onImage) {
  const { Text } = require('react-native');
  return (
    <Text testID={testID} onPress={() => onImage(require('@loadgate/shared/testing').sampleImage(testID))} />
  );
}

async function open(name, params?) {
  renderScreens({
    Tabs: Drafts,
    InspectionDetails: DetailsScreen,
    ControlPoints: ControlPointsScreen,
    Conclusion: ConclusionScreen,
    TurnAway: TurnAwayScreen,
    Refusal: RefusalScreen,
    Report: ReportScreen,
  });
  await act(async () => navigationRef.navigate(name, params));
}

const untilGone = (testID) => waitFor(() => expect(screen.queryByTestId(testID)).toBeNull());

async function sign(signer) {
  await press(signer);
  await press('signature-save');
  await untilGone('signature-save');
}

async function takePhoto() {
  await press('take-photo');
  await press('shutter');
  await untilGone('shutter');
}

describe('turning a truck away', () => {
  test('on Step 1 it needs only the truck, a reason and a signature, with no network', async () => {
    const { fleet, tablet } = await startTestDevice();
    await tablet.setOnline(false);
    await open('InspectionDetails');
    await pick('vehicle', fleet.vehicle);
    await press('offer-turn-away');
    expect(screen.getByTestId('unchecked')).toHaveTextContent(/2/);
    await press('reason-other');
    await sign('sign-inspector');
    expect(screen.getByTestId('confirm-turn-away')).toBeDisabled();
    await type('turn-away-note', 'Smells of drink');
    await press('confirm-turn-away');

    expect(await screen.findByText('Turned away: Another reason')).toBeOnTheScreen();
    await press('open-report');
    expect(await screen.findAllByText('Not checked')).toHaveLength(2);
    expect(screen.getByText('Not named')).toBeOnTheScreen();
    expect(screen.getByText('Not signed: the truck was turned away')).toBeOnTheScreen();
  });

  test('it is offered in place of discarding a critical NOK, which then needs its evidence', async () => {
    const { fleet, tablet } = await startTestDevice();
    const { drafts } = tablet.device;
    const { id } = drafts.create({ ...detailsOf(fleet), answers: [sampleAnswer('tyres', 'nok')] });
    await open('Tabs');
    await press('discard-draft');
    expect(screen.getByText('This draft holds a critical defect')).toBeOnTheScreen();
    await press('confirm-accept');
    expect(drafts.get(id)).toBeDefined();
    expect(screen.getByTestId('reason-defect')).toBeChecked();
    expect(screen.getByTestId('blocker-photoRequired')).toBeOnTheScreen();
    await press('reason-driverRefused');
    expect(screen.queryByTestId('blockers')).toBeNull();
  });

  test('a critical NOK left in a draft stops another draft from clearing that truck', async () => {
    const { fleet, tablet } = await startTestDevice();
    const { drafts } = tablet.device;
    const left = drafts.create({ ...detailsOf(fleet), answers: [sampleAnswer('tyres', 'nok')] });
    await open('Conclusion', { draftId: await fillDraft(tablet.device, fleet) });
    expect(screen.getByTestId('submit-inspection')).toBeDisabled();
    expect(screen.getByTestId('verdict')).not.toHaveTextContent(/Cleared/);
    await press('open-unfinished');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { draftId: left.id } });
  });

  test("a colleague's draft, which nobody else can finish, names its critical NOK and stops nothing", async () => {
    const { fleet, tablet } = await startTestDevice();
    const { drafts } = tablet.device;
    const left = drafts.create({ ...detailsOf(fleet), answers: [sampleAnswer('tyres', 'nok')] });
    await drafts.stored.change(left.id, (draft) => ({ ...draft, authorId: 'a-colleague' }));
    await open('Conclusion', { draftId: await fillDraft(tablet.device, fleet) });
    expect(screen.getByTestId('unfiled-defect')).toHaveTextContent(/colleague.*tyres/i);
    expect(screen.getByTestId('submit-inspection')).toBeEnabled();
  });

  test('the driver reads what they sign, and may refuse', async () => {
    const { fleet, tablet } = await startTestDevice();
    const draftId = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
    tablet.device.drafts.update(draftId, { driverSig: null });
    await open('Conclusion', { draftId });
    expect(screen.getByTestId('driver-signs')).toHaveTextContent(/must not load/);
    await press('driver-will-not-sign');
    expect(screen.getByTestId('reason-driverRefused')).toBeChecked();
    expect(screen.getByTestId('turn-away-lacks')).toHaveTextContent(/signature is missing/);
  });
});

describe('a repair on the spot', () => {
  async function beginRepair(points, fail) {
    const { fleet, tablet } = await startTestDevice({ points });
    const { id: draftId } = tablet.device.drafts.create(detailsOf(fleet));
    await open('ControlPoints', { draftId });
    await fail();
    await type('nok-comment', 'Worn');
    expect(screen.getByTestId('begin-repair')).toBeDisabled();
    await takePhoto();
    await press('begin-repair');
    return { tablet, draft: () => tablet.device.drafts.get(draftId) };
  }

  test('the truck stays refused until the point passes and has a new photo; Step 3 and the report show both', async () => {
    const points = [samplePoint('tread', { type: 'number', min: 1.6, unit: 'mm', critical: true })];
    const { tablet } = await beginRepair(points, () => type('answer-input', '1.2'));
    expect(screen.getByTestId('answer-input')).toHaveDisplayValue('');
    await takePhoto();
    await type('answer-input', '1');
    expect(screen.getByTestId('running-result')).toHaveTextContent(/Do not load/);
    await type('answer-input', '12');
    await press('to-conclusion');

    const showsBoth = () => {
      expect(screen.getByTestId('finding')).toHaveTextContent(/Before: 1.2 mm · After: 12 mm.*Worn/);
      for (const side of ['before-repair', 'after-repair'])
        expect(within(screen.getByTestId(side)).getAllByTestId('thumbnail')).toHaveLength(1);
    };
    showsBoth();
    expect(screen.getByTestId('driver-signs')).toHaveTextContent(/remarks/);
    await sign('sign-inspector');
    await sign('sign-driver');
    const [{ id }] = tablet.device.drafts.stored.all();
    screen.unmount();
    expect(await tablet.device.outbox.submit(id)).toEqual({ blockers: [] });
    await open('Report', { id });
    await screen.findByTestId('finding');
    showsBoth();
  });

  test('it can be undone, but not while that would hide another NOK', async () => {
    const condition = { match: 'all', rules: [{ kind: 'verdict', pointId: 'hose', verdicts: ['ok'] }] };
    const points = [samplePoint('hose', { critical: true }), samplePoint('seal', { condition })];
    const { draft } = await beginRepair(points, () => answer('hose', 'nok'));
    await takePhoto();
    await answer('hose', 'ok');
    await answer('seal', 'nok');
    await press('undo-repair');
    expect(screen.getByText(/would hide what was found on: seal/)).toBeOnTheScreen();
    await press('confirm-accept');

    await answer('seal', 'ok');
    await press('undo-repair');
    await press('confirm-accept');
    await waitFor(() => expect(draft().media).toHaveLength(1));
    expect(draft().answers[0]).toMatchObject({
      value: 'nok',
      comment: 'Worn',
      photoIds: [draft().media[0].id],
    });
    expect(screen.queryByTestId('repair')).toBeNull();
  });
});
