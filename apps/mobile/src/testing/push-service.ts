import { Platform } from 'react-native';

let tokensMade = 0;

/** Stands in for APNs or FCM, and for the device's tray. */
export const pushService = {
  allowed: true,
  online: true,
  token: '',
  /** Whether a push sent to `token` would arrive. */
  delivers: false,
  shown: [] as string[],
  reset() {
    Object.assign(this, {
      allowed: true,
      online: true,
      token: `token ${++tokensMade}`,
      delivers: false,
      shown: [],
    });
  },
};

const permission = async () => ({ granted: pushService.allowed });

/** The part of expo-notifications that the app calls. */
export const notifications = {
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(permission),
  getPermissionsAsync: permission,
  async getDevicePushTokenAsync() {
    pushService.delivers = true;
    return { data: pushService.token };
  },
  // iOS keeps its token and stops delivering. Android deletes its token, which takes the network.
  unregisterForNotificationsAsync: jest.fn(async () => {
    if (Platform.OS === 'android') {
      if (!pushService.online) throw new Error('SERVICE_NOT_AVAILABLE');
      pushService.token = `token ${++tokensMade}`;
    }
    pushService.delivers = false;
  }),
  dismissAllNotificationsAsync: async () => void (pushService.shown = []),
  addPushTokenListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
};
