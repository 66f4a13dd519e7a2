import { AppState } from 'react-native';
import { onNetworkChange } from '../device/network-state';
import { appPlatform } from '../storage/platform';
import { protectStorage } from '../storage/tabs';
import { installDevice } from './device';

/** Call it once, before the first screen. */
export function startDevice(): void {
  const device = installDevice(appPlatform());

  device.session.store.subscribe((now, before) => {
    if (now.user && !before.user) protectStorage();
  });

  void device.start().then(() => {
    onNetworkChange(() => device.resume());
    AppState.addEventListener('change', (state) => {
      if (state === 'active') device.resume();
    });
  });
}
