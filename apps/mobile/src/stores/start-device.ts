import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { appPlatform } from '../storage/platform';
import { askToKeepStorage } from '../storage/tabs';
import { installDevice } from './device';

/** Call it once, before the first screen. */
export function startDevice(): void {
  const device = installDevice(appPlatform());

  // NetInfo's own check would call a third party, and is fooled by portals. The device asks our API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  device.session.store.subscribe((now, before) => {
    if (now.user && !before.user) askToKeepStorage();
  });

  void device.start().then(() => {
    let lastNetwork: string | undefined;
    NetInfo.addEventListener(({ type, isConnected }) => {
      const network = isConnected ? type : 'none';
      if (lastNetwork !== undefined && network !== lastNetwork) device.resume();
      lastNetwork = network;
    });
    AppState.addEventListener('change', (state) => {
      if (state === 'active') device.resume();
    });
  });
}
