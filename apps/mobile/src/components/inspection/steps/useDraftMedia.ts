import type { Draft } from '@loadgate/offline';
import { useMemo } from 'react';
import { device } from '../../../stores';
import type { InspectionMedia } from '../inspection-media';

export function useDraftMedia({ id, media }: Draft): InspectionMedia {
  return useMemo(
    () => ({
      files: Object.fromEntries(
        media.map((file) => [
          file.id,
          {
            original: { file: file.original.path },
            annotated: file.annotated ? { file: file.annotated.path } : undefined,
            marks: file.marks && { file: file.marks.path },
          },
        ]),
      ),
      add: (kind, content) => device().drafts.addMedia(id, kind, content),
      annotate: (mediaId, annotated, marks) => device().drafts.annotate(id, mediaId, annotated, marks),
      discard: (mediaId) => void device().drafts.removeMedia(id, mediaId),
    }),
    [id, media],
  );
}
