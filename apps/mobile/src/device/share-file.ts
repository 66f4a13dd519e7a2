import { shareAsync } from 'expo-sharing';

import type { NamedFile } from './file-content';
import { createTemporaryFile } from './temporary-file';

export async function shareFile(file: NamedFile): Promise<void> {
  // The copy is left for the system to clear: on Android the receiving app reads it after the promise resolves.
  const { uri } = createTemporaryFile(file, file.name);
  await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name });
}
