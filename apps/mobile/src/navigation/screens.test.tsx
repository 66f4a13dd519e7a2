import { fillDraft, submitInspection } from '@loadgate/offline/testing';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { queryClient } from '../config/query-client';
import { device } from '../stores';
import { startTestDevice } from '../testing/test-device';
import { navigationRef } from './navigation-ref';
import { stackScreensFor } from './screens';
import { tabsFor } from './tabs';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('../components/alerts/AlertListener', () => ({ AlertListener: () => null }));
jest.mock('../components/sync/ChangeListener', () => ({ ChangeListener: () => null }));
jest.mock('../components/media/annotation/load-editor', () => ({}));
jest.mock('../device/push', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@gorhom/bottom-sheet', () => ({ ...require('@gorhom/bottom-sheet/mock'), __esModule: true }));

queryClient.setDefaultOptions({
  queries: { retry: false, gcTime: Infinity },
  mutations: { gcTime: Infinity },
});
afterEach(() => device().stop());

/** A browser shows text anywhere; a device shows it only inside Text. */
function bareTexts(node, parent) {
  if (typeof node === 'string') return /Text/.test(parent.type) ? [] : [node];
  return (node.children ?? []).flatMap((child) => bareTexts(child, node));
}

test('every screen opens on a device, with no fault and no text outside Text', async () => {
  const { fleet } = await startTestDevice({ role: 'admin' });
  const cleared = await submitInspection(device(), fleet);
  const refused = await submitInspection(device(), fleet, { nok: 'tyres' });
  const draftId = await fillDraft(device(), fleet, { nok: 'lights' });
  await device().settled();
  const vehicle = { kind: 'vehicles', id: fleet.vehicle.id };
  const params = {
    Pass: { id: cleared },
    Refusal: { id: refused },
    Report: { id: refused },
    Action: { inspectionId: refused },
    TemplateEditor: { id: fleet.template.id },
    Record: vehicle,
    RecordForm: vehicle,
    RecordMerge: vehicle,
  };
  const routes = [
    ...tabsFor('admin').map(({ name }) => ({ name: 'Tabs', params: { screen: name } })),
    ...stackScreensFor('admin').map(({ name }) => ({
      name,
      params: params[name] ?? { draftId, kind: 'vehicles' },
    })),
  ];

  render(<App />);
  await screen.findByTestId('new-inspection');
  for (const route of routes) {
    await act(async () => navigationRef.reset({ routes: [route] }));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    expect({
      shown: navigationRef.getCurrentRoute().name,
      crashed: !!screen.queryByTestId('crash-screen'),
      bare: [screen.toJSON()].flat().flatMap(bareTexts),
    }).toEqual({ shown: route.params.screen ?? route.name, crashed: false, bare: [] });
  }
});
