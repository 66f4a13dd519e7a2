import type { UploadFile } from '@loadgate/shared';

import type { NamedFile } from './file-content';

export function withUploadFile<Reply>(
  { bytes, name, mimeType }: NamedFile,
  send: (part: UploadFile) => Promise<Reply>,
): Promise<Reply> {
  return send(new File([new Uint8Array(bytes)], name, { type: mimeType }));
}
