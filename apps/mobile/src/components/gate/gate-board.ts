import type { GateBoard } from '@loadgate/shared';

export const GATE_GROUPS = ['cleared', 'refused', 'loaded'] as const;
export type GateGroup = (typeof GATE_GROUPS)[number];

export const GROUP_LOOK = {
  cleared: { icon: 'check-circle-outline', tone: 'ok' },
  refused: { icon: 'close-octagon-outline', tone: 'nok' },
  loaded: { icon: 'truck-check-outline', tone: 'primary' },
} as const;

/** The groups of one depot, or of all, without the passes that have run out since the board was fetched. */
export function groupsOf(board: GateBoard, now: number, depotId?: string): Pick<GateBoard, GateGroup> {
  const isHere = (truck: { depotId: string }) => !depotId || truck.depotId === depotId;
  return {
    cleared: board.cleared.filter((truck) => isHere(truck) && Date.parse(truck.validUntil) > now),
    refused: board.refused.filter(isHere),
    loaded: board.loaded.filter(isHere),
  };
}
