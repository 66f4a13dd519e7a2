import type { FileContent } from '../../../device/file-content';
import { readMedia, type MediaSource } from '../media-source';
import type { Mark } from './marks';

// A file beside the photo, since a draft is written at every tap and a finger's trails are long.

export function marksFile(marks: readonly Mark[]): FileContent {
  return { bytes: new TextEncoder().encode(JSON.stringify(marks)), mimeType: 'application/json' };
}

export async function readMarks(source: MediaSource): Promise<Mark[]> {
  return JSON.parse(new TextDecoder().decode(await readMedia(source))) as Mark[];
}
