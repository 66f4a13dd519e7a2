import { z } from 'zod';
import { idSchema } from '../types/common.types';

const MOST_FILES = 8;
/** No more than one large photo, so that a weak link loses no more to a broken request than it would otherwise. */
const MOST_BYTES = 2 * 1024 * 1024;

/** A photo or signature of an inspection. */
export interface PhotoUpload<File> {
  id: string;
  original: File;
  annotated?: File;
}

type PartName = `${'original' | 'annotated'}${number}`;
const partsOf = (index: number): [PartName, PartName] => [`original${index}`, `annotated${index}`];

const ids = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(idSchema).max(MOST_FILES));

/** The files of the first of `ids` are `original0` and `annotated0`, and so on. */
export const photoBatchForm = {
  fields: z.object({ inspectionId: idSchema, ids }),
  files: [
    'original0',
    ...Array.from({ length: MOST_FILES }, (_, index) => partsOf(index))
      .flat()
      .slice(1),
  ],
} as const;

export function packPhotos<File>(inspectionId: string, uploads: PhotoUpload<File>[]) {
  const files: Partial<Record<PartName, File>> = {};
  uploads.forEach((upload, index) => {
    const [original, annotated] = partsOf(index);
    files[original] = upload.original;
    files[annotated] = upload.annotated;
  });
  return { fields: { inspectionId, ids: uploads.map(({ id }) => id).join() }, files };
}

export const unpackPhotos = <File>(ids: string[], files: Partial<Record<PartName, File>>) =>
  ids.map((id, index): PhotoUpload<File | undefined> => {
    const [original, annotated] = partsOf(index);
    return { id, original: files[original], annotated: files[annotated] };
  });

/** As many files from the start as belong in one request, and at least one. */
export function firstPhotoBatch<Sized extends { size: number }>(waiting: Sized[]): Sized[] {
  let bytes = 0;
  return waiting
    .slice(0, MOST_FILES)
    .filter(({ size }, index) => (bytes += size) <= MOST_BYTES || index === 0);
}
