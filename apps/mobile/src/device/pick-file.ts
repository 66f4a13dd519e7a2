import { LIMITS } from '@loadgate/shared';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { NamedFile } from './file-content';
import { discardUri, readUri } from './temporary-file';

/** Thrown before the file is read, so that a huge one never reaches memory. */
export class FileTooLargeError extends Error {}

/** Resolves to null when the user cancels. */
export async function pickDocument(mimeTypes: readonly string[]): Promise<NamedFile | null> {
  const picked = await getDocumentAsync({ type: [...mimeTypes], base64: false }).catch((error: unknown) => {
    // A second tap. The picker that the first one opened gives the answer.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKING_IN_PROGRESS') return null;
    throw error;
  });
  const asset = picked?.assets?.[0];
  return asset ? readPicked(asset.uri, asset.name, asset.mimeType, asset.size) : null;
}

/** Resolves to null when the user cancels. */
export async function pickImage(): Promise<NamedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // iPhones keep photos as HEIC; this asks for a JPEG copy.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  return asset ? readPicked(asset.uri, asset.fileName ?? 'photo.jpg', asset.mimeType, asset.fileSize) : null;
}

async function readPicked(uri: string, name: string, mimeType?: string, size = 0): Promise<NamedFile> {
  try {
    if (size > LIMITS.fileBytes) throw new FileTooLargeError(name);
    return { name, mimeType: mimeType || 'application/octet-stream', bytes: await readUri(uri) };
  } finally {
    discardUri(uri);
  }
}
