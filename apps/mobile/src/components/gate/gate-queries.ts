import { oneAtATime } from '@loadgate/offline';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { device, useSession } from '../../stores';

export const GATE_KEY = ['gate'];
export const TABLETS_KEY = ['tablets'];

/** Nothing is announced when a pass runs out, a day ends or a tablet falls silent. */
const ASK_EVERY_MS = 60_000;

/** The active branch's, for all of its depots. */
export function useGateBoard() {
  const branchId = useSession(({ activeBranch }) => activeBranch?.id) ?? '';
  return useQuery({
    subscribed: useIsFocused(),
    enabled: branchId !== '',
    refetchInterval: ASK_EVERY_MS,
    queryKey: [...GATE_KEY, branchId],
    queryFn: ({ signal }) => device().api().gate.board({ query: { branchId }, signal }),
  });
}

/** One fetch at a time, so that on a slow link a stream of changes does not cancel each before it ends. */
export function useRefreshGate() {
  const client = useQueryClient();
  return useMemo(() => oneAtATime(() => client.invalidateQueries({ queryKey: GATE_KEY })), [client]);
}

export function useTablets(others = false) {
  return useQuery({
    subscribed: useIsFocused(),
    refetchInterval: ASK_EVERY_MS,
    queryKey: [...TABLETS_KEY, others],
    queryFn: async ({ signal }) => (await device().api().tablets.list({ query: { others }, signal })).items,
  });
}
