import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

export { singleTab as openTabs } from '@loadgate/offline';

/**
 * A device never evicts an app's documents, but iOS would copy them to its owner's iCloud, without the records
 * that they belong to. Android's backup is turned off in the build.
 */
export function protectStorage(): void {
  if (Platform.OS !== 'ios') return;
  // Asked again at each launch.
  BlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', '')).catch(() => undefined);
}
