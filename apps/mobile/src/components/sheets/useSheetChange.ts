import type { Sheet } from '@loadgate/shared';

import { usePreference } from '../../stores';

/** Whether a sheet has a newer revision than the one that this user last opened. One never opened is not marked. */
export function useSheetChange(sheetId: string, sheet: Sheet | undefined) {
  const [stored, store] = usePreference(`sheet-seen:${sheetId}`);
  const seen = Number(stored ?? 0);
  const unseen = sheet !== undefined && sheet.revision > seen;
  return {
    changed: unseen && seen > 0,
    markSeen: () => {
      if (unseen) store(String(sheet.revision));
    },
  };
}
