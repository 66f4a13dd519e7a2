import type { GateBoard } from '@loadgate/shared';

export const GATE_LANES = ['cleared', 'refused', 'loaded'] as const;
export type GateLane = (typeof GATE_LANES)[number];

export const LANE_LOOK = {
  cleared: { icon: 'check-circle-outline', tone: 'ok' },
  refused: { icon: 'close-octagon-outline', tone: 'nok' },
  loaded: { icon: 'truck-check-outline', tone: 'primary' },
} as const;

/** The lanes of one depot, or of all, without the passes that have run out since the board was fetched. */
export function lanesOf(board: GateBoard, now: number, depotId?: string): Pick<GateBoard, GateLane> {
  const isHere = (truck: { depotId: string }) => !depotId || truck.depotId === depotId;
  return {
    cleared: board.cleared.filter((truck) => isHere(truck) && Date.parse(truck.validUntil) > now),
    refused: board.refused.filter(isHere),
    loaded: board.loaded.filter(isHere),
  };
}
