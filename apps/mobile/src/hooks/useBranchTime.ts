import { useSession } from '../stores';
import { useFormat } from './useFormat';

/** Words an instant by its branch's clock, as reports and date filters do, wherever the reader is. */
export function useBranchTime() {
  const format = useFormat();
  const timezones = useSession((session) => session.timezones);
  return (instant: string | number, branchId: string) => format.dateTime(instant, timezones[branchId]);
}
