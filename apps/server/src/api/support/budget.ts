import { RequestError } from '../../services/support/request-error';

/**
 * Shares out something scarce, such as memory. A holder gets no more than it leaves free, so the first to be
 * greedy stops at half, the next at a quarter, and a modest one still finds room.
 */
export function createBudget(total: () => number, mostEach = Infinity) {
  const heldBy = new Map<string, number>();
  let used = 0;

  function change(holder: string, amount: number) {
    used += amount;
    const held = (heldBy.get(holder) ?? 0) + amount;
    if (held === 0) heldBy.delete(holder);
    else heldBy.set(holder, held);
  }

  return {
    /** Refuses with 503 when the holder has had its share. */
    take(holder: string, amount: number) {
      const wanted = (heldBy.get(holder) ?? 0) + amount;
      if (wanted > Math.min(mostEach, total() - used)) throw new RequestError(503, 'overloaded');
      change(holder, amount);
    },
    giveBack: (holder: string, amount: number) => change(holder, -amount),
  };
}
