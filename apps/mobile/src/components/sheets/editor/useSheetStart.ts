import type { Sheet } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';
import { device, useUser } from '../../../stores';
import { unsentShelf, type UnsentShelf } from '../../../stores/unsent-edits';
import type { SheetForm } from './sheet-form';

/** What stands for the id of a sheet that was never saved. A user has one such at a time. */
export const NEW_SHEET = 'new';

interface SheetEdits {
  /** A new sheet's too, so that saving again after a lost reply makes no second one. */
  id: string;
  /** The revision that the edits start from. */
  base?: Sheet;
  values?: SheetForm;
}

export interface SheetStart extends SheetEdits {
  shelf: UnsentShelf<SheetEdits>;
}

/** What an editor opens with. Edits left on this device come first, and need no network; else the newest revision. */
export function useSheetStart(id: string | undefined) {
  const user = useUser();
  const visit = useId();
  return useQuery({
    queryKey: ['sheet-editor', id, visit],
    async queryFn(): Promise<SheetStart> {
      const shelf = unsentShelf<SheetEdits>('sheet', user.id, id ?? NEW_SHEET);
      const kept = await shelf.read();
      if (kept) return { ...kept, shelf };
      return id
        ? { id, base: await device().api().sheets.get({ params: { id } }), shelf }
        : { id: randomUUID(), shelf };
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
