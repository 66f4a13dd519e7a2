import type { Draft } from '@loadgate/offline';
import { positionOf, type Position } from '@loadgate/shared';
import { useEffect, useState } from 'react';
import { findPosition } from '../../../device/location';
import { device } from '../../../stores';

/**
 * Gives the draft its position whenever a fix comes. Undefined while searching, null where there is none.
 * Only Step 1 asks for permission; the others look again if the app was closed before the fix.
 */
export function usePosition(draft: Draft | undefined, { ask }: { ask: boolean }) {
  const [found, setFound] = useState<Position | null>();
  const stored = draft && positionOf(draft);
  const wanted = !stored;
  const draftId = draft?.id;

  useEffect(() => {
    if (wanted) void findPosition({ ask }).then(setFound);
  }, [wanted, ask]);
  useEffect(() => {
    if (wanted && found && draftId) device().drafts.update(draftId, found);
  }, [wanted, found, draftId]);

  return stored ?? found;
}
