import type { FileContent, TemporaryFile } from './file-content';

export function createTemporaryFile({ bytes, mimeType }: FileContent): TemporaryFile {
  const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  return { uri, discard: () => discardUri(uri) };
}

export async function readUri(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function discardUri(uri: string): void {
  URL.revokeObjectURL(uri);
}
