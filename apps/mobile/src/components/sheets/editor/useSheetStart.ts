import type { SaveState, Sheet, SheetContent } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';
import { device, useUser } from '../../../stores';
import { unsentEditsStore, type UnsentEditsStore } from '../../../stores/unsent-edits';
import type { SheetForm } from './sheet-form';

/** The key under which the device keeps a sheet that was never saved. Each user has at most one. */
export const NEW_SHEET = 'new';

interface SheetEdits extends SaveState<Sheet, SheetContent> {
  /** A new sheet has its id from the start, so that saving again after a lost reply makes no second one. */
  id: string;
  values?: SheetForm;
}

export interface SheetStart extends SheetEdits {
  unsent: UnsentEditsStore<SheetEdits>;
}

/** What an editor opens with. Edits left on this device come first, and need no network; else the newest revision. */
export function useSheetStart(id: string | undefined) {
  const user = useUser();
  const visit = useId();
  return useQuery({
    queryKey: ['sheet-editor', id, visit],
    async queryFn(): Promise<SheetStart> {
      const unsent = unsentEditsStore<SheetEdits>('sheet', user.id, id ?? NEW_SHEET);
      const kept = await unsent.read();
      if (kept) return { ...kept, unsent };
      return id
        ? { id, base: await device().api().sheets.get({ params: { id } }), unsent }
        : { id: randomUUID(), unsent };
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
