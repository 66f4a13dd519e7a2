import type { KeyValueStore, RecordStore } from '@loadgate/offline';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const MANIFEST_NUDGE = 'nudge';
let lastWriteFailed = false;

/**
 * iOS keeps a long value in a file, and lists it in a manifest. If the disk filled between the two, writing the
 * value again would succeed with the manifest still unwritten. Writing a short value always writes the manifest.
 */
async function set(key: string, value: string) {
  try {
    await AsyncStorage.setItem(key, value);
    if (lastWriteFailed) await AsyncStorage.setItem(MANIFEST_NUDGE, '');
    lastWriteFailed = false;
  } catch (error) {
    lastWriteFailed = true;
    throw error;
  }
}

export const records: RecordStore = {
  get: (key) => AsyncStorage.getItem(key),
  set,
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};

// Readable while the screen is locked, so that an upload under way can finish; never copied to another device.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValueStore = {
  get: (key) => SecureStore.getItemAsync(key, keychain),
  set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
  remove: (key) => SecureStore.deleteItemAsync(key, keychain),
};
