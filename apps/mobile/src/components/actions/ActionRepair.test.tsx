import { screen } from '@testing-library/react-native';
import { device } from '../../stores';
import { renderInApp } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { ActionRepair } from './ActionRepair';

afterEach(() => device().stop());

const repaired = (branchId, more) => ({
  status: 'done',
  branchId,
  repair: { at: '2026-03-04T10:00:00.000Z', byName: 'Ines Spector', comment: '', photos: [], ...more },
});
const branchId = () => device().session.store.getState().activeBranch?.id;

test('a manager sees who found the repair, their comment and that its photo has yet to arrive', async () => {
  await startTestDevice({ role: 'manager' });
  const photos = [{ id: 'photo', originalPath: null, annotatedPath: null }];
  renderInApp(
    <ActionRepair action={repaired(branchId(), { inspectionId: 'report', comment: 'New tyre', photos })} />,
  );
  expect(await screen.findByText(/Ines Spector/)).toBeOnTheScreen();
  expect(screen.getByText(/New tyre/)).toBeOnTheScreen();
  expect(screen.getByText(/set the action to Verified/)).toBeOnTheScreen();
  expect(screen.queryByText('No photo of the repair')).toBeNull();
  expect(screen.getByTestId('open-repair-report')).toBeOnTheScreen();
});

test("a repair in another carrier's report leads nowhere", async () => {
  await startTestDevice({ role: 'inspector' });
  renderInApp(<ActionRepair action={repaired(branchId(), { inspectionId: null })} />);
  expect(await screen.findByText(/Ines Spector/)).toBeOnTheScreen();
  expect(screen.queryByTestId('open-repair-report')).toBeNull();
});
