import type { InspectionResult, ReportSummary } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { device, useLocalInspections, useOnline, useSession, useToday, useUser } from '../../stores';

export interface TodaysInspection {
  id: string;
  branchId: string;
  plate: string;
  carrierName: string;
  result: InspectionResult;
  voided?: ReportSummary['voided'];
  submittedAt: string;
  /** Only for one made on this device. */
  state?: ReturnType<typeof useLocalInspections>[number]['state'];
}

const MOST_COUNTED = 200;
const REFRESH_MS = 60_000;

/** The branch's inspections of the day, from the server and this device, and any older one that has yet to be sent. */
export function useTodaysInspections(inView: boolean) {
  const today = useToday();
  const isCarrier = useUser().role === 'carrier';
  const branchId = useSession((session) => (isCarrier ? undefined : session.activeBranch?.id));
  const online = useOnline();
  const local = useLocalInspections();
  const { data, isPending } = useQuery({
    queryKey: ['reports', 'today', today, branchId],
    queryFn: ({ signal }) =>
      device()
        .api()
        .reports.list({ query: { from: today, to: today, branchId, limit: MOST_COUNTED }, signal }),
    // A truck that passes raises no alert, so nothing announces it.
    refetchInterval: inView && REFRESH_MS,
  });

  return useMemo(() => {
    const byId = new Map<string, TodaysInspection>(data?.items.map((report) => [report.id, report]));
    const madeToday = new Set(byId.keys());
    for (const inspection of local) {
      const isTodays = inspection.day === today && inspection.branchId === branchId;
      if (isTodays) madeToday.add(inspection.id);
      // The server's result wins, where it found a worse one.
      if (isTodays || inspection.state !== 'synced')
        byId.set(inspection.id, { ...inspection, ...byId.get(inspection.id), state: inspection.state });
    }
    const inspections = [...byId.values()].sort(
      (one, other) => Date.parse(other.submittedAt) - Date.parse(one.submittedAt),
    );
    return {
      inspections,
      count: [...madeToday].filter((id) => !byId.get(id)?.voided).length,
      hasMore: !!data?.nextCursor,
      /** Whether the server has answered; until then, only the user's own are known. */
      known: !!data,
      loading: isPending && online,
      filters: { from: today, to: today, ...(branchId && { branchId }) },
    };
  }, [data, local, today, branchId, isPending, online]);
}
