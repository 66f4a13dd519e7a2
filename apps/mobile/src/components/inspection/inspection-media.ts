import type { MediaEntry } from '@loadgate/shared';
import type { FileContent } from '../../device/file-content';
import type { MediaSource } from '../media/media-source';

export interface ShownFile {
  original: MediaSource;
  annotated?: MediaSource;
  /** What `annotated` was drawn from, so that it can be corrected. */
  marks?: MediaSource;
}

/** By media id. */
export type ShownFiles = Readonly<Record<string, ShownFile>>;

/** Where an inspection's photos and signatures are kept: in a draft, or in memory for a preview. */
export interface InspectionMedia {
  files: ShownFiles;
  /** Resolves to the new id once the file is stored. */
  add: (kind: MediaEntry['kind'], content: FileContent) => Promise<string>;
  /** Replaces the drawing. Null removes it. */
  annotate: (id: string, annotated: FileContent | null, marks?: FileContent) => Promise<void>;
  /** For a file that nothing cites any more. */
  discard: (id: string) => void;
}

export const shownSource = ({ annotated, original }: ShownFile) => annotated ?? original;
