import { createDevice, type Device, type Platform } from '@loadgate/offline';

let current: Device | undefined;

/** Every command of the offline package: session, drafts, queue and caches. */
export function device(): Device {
  if (!current) throw new Error('The device has not been started');
  return current;
}

export function installDevice(platform: Platform): Device {
  current?.stop();
  current = createDevice(platform);
  return current;
}
