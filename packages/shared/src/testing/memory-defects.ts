import { openDefectsAfter } from '../rules/defects/follow-defects';
import { observe } from '../rules/defects/observe';
import type { OpenDefect } from '../types/sighting.types';
import type { MemoryInspection, MemoryState } from './memory-state';

/** What these inspections leave open. */
export function memoryDefects({ files }: MemoryState, inspections: MemoryInspection[]): OpenDefect[] {
  const observed = inspections
    .filter(({ voided }) => !voided)
    .map((inspection) =>
      observe({
        ...inspection,
        at: inspection.effectiveAt.toISOString(),
      }),
    );
  const pathOf = (photoId: string) => [...files.keys()].find((path) => path.includes(photoId)) ?? [];
  return openDefectsAfter([], observed).map((defect) => ({
    ...defect,
    photoPaths: defect.photoIds.flatMap(pathOf),
  }));
}
