import { submitInspection } from '@loadgate/offline/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { device } from '../../../stores';
import { renderInApp } from '../../../testing/render-screen';
import { startTestDevice } from '../../../testing/test-device';
import { Button, PageSheet, Text } from '../../common';
import { LateRefusalWatcher } from './LateRefusalWatcher';
import { LateRemarks } from './LateRemarks';

afterEach(() => device().stop());

const press = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));

async function clearOffline() {
  const site = await startTestDevice();
  await site.tablet.setOnline(false);
  await submitInspection(device(), site.fleet);
  return site;
}

test('a late refusal covers an open sheet, outlasts Back and a stray tap, and leaves the sheet as it was', async () => {
  const { tablet, api, fleet } = await clearOffline();
  await api.vehicles.update({ params: fleet.vehicle, body: { ...fleet.vehicle, blockedReason: 'Recall' } });
  const onClose = jest.fn();
  function Work() {
    const [open, setOpen] = useState(false);
    return (
      <>
        <LateRefusalWatcher />
        <Button label="Open" onPress={() => setOpen(true)} testID="open" />
        <PageSheet visible={open} title="Work" onClose={onClose}>
          <Text>Half done</Text>
        </PageSheet>
      </>
    );
  }
  renderInApp(<Work />);
  await press('open');
  await act(() => tablet.setOnline(true));

  // iOS shows nothing that is not inside the modal on top.
  await screen.findByTestId('notified');
  expect(within(screen.UNSAFE_getAllByType(Modal)[0]).getByText('Recall')).toBeOnTheScreen();
  await act(async () => screen.UNSAFE_getAllByType(Modal)[1]?.props.onRequestClose());
  await press('late-refusal-dismiss');
  await press('late-refusal-understood');
  await press('late-refusal-dismiss');
  expect(screen.queryByTestId('late-refusal')).toBeNull();
  expect(screen.getByText('Half done')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a pass that became remarks is said without interrupting', async () => {
  const { tablet, api, fleet } = await clearOffline();
  await api.drivers.update({ params: fleet.driver, body: { ...fleet.driver, licenceExpiry: '2020-01-01' } });
  renderInApp(
    <>
      <LateRefusalWatcher />
      <LateRemarks />
    </>,
  );
  await act(() => tablet.setOnline(true));
  expect(await screen.findByTestId('late-remarks')).toHaveTextContent(/may still load.*licence/i);
  expect(screen.queryByTestId('late-refusal')).toBeNull();
  await press('late-remarks-dismiss');
  expect(screen.queryByTestId('late-remarks')).toBeNull();
});
