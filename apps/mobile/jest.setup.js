jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Nothing has a size under jest, and FlashList draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(400, 900),
    measureFirstChildLayout: sized(400, 900),
    measureItemLayout: sized(100, 100),
  };
});
// On iOS a modal that replaces another waits for it to leave. Only ModalLayer's own test waits with it.
jest.mock('./src/device/modal-turns', () => ({
  noteModalClosed() {},
  whenModalMayOpen: (open) => (open(), () => {}),
}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn(async () => {}) } }));
// The Android date picker asks for its native modules as it loads.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  require('react-native').NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}
// Hermes lacks these, so code that calls them must fail here too, a library's included.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['getCanonicalLocales', 'Collator', 'DateTimeFormat', 'NumberFormat'].includes(name))
    Reflect.deleteProperty(Intl, name);
}
require('./src/config/runtime');
// The default of one second is too short on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
