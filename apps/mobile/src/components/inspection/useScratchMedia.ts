import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import type { FileContent } from '../../device/file-content';
import type { InspectionMedia, ShownFiles } from './inspection-media';

const inMemory = (content: FileContent) => ({ key: randomUUID(), load: async () => content });

/** Photos and signatures that last as long as the component, for a template's preview. */
export function useScratchMedia(): InspectionMedia {
  const [files, setFiles] = useState<ShownFiles>({});
  return useMemo(
    () => ({
      files,
      add: async (_kind, content) => {
        const original = inMemory(content);
        setFiles((held) => ({ ...held, [original.key]: { original } }));
        return original.key;
      },
      annotate: async (id, annotated, marks) => {
        const drawing = {
          annotated: annotated ? inMemory(annotated) : undefined,
          marks: marks && inMemory(marks),
        };
        setFiles((held) => (held[id] ? { ...held, [id]: { ...held[id], ...drawing } } : held));
      },
      discard: (id) =>
        setFiles((held) => Object.fromEntries(Object.entries(held).filter(([key]) => key !== id))),
    }),
    [files],
  );
}
