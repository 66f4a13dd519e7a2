import type { Device } from '@loadgate/shared';

export interface PushHandlers {
  /** What Android's settings call these notifications. */
  channelName: string;
  /** Gives the server this device's token. Left out while there is no network. */
  register?: (device: Device) => Promise<unknown>;
  onOpenReport: (inspectionId: string) => void;
}
