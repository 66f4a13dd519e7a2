import type { NamedFile } from './file-content';
import { createTemporaryFile } from './temporary-file';

// A browser does not say when it has finished reading a download.
const KEEP_DOWNLOAD_MS = 60_000;

export async function shareFile(file: NamedFile): Promise<void> {
  const { uri, discard } = createTemporaryFile(file);
  const link = document.createElement('a');
  link.href = uri;
  link.download = file.name;
  link.click();
  setTimeout(discard, KEEP_DOWNLOAD_MS);
}
