import { RequestError } from '../../services/support/request-error';

/**
 * Shares a limited amount, such as memory, between users. One holds no more than remains free, so the first heavy
 * user stops at half, the next at a quarter, and a light user still finds room.
 */
export function createBudget(total: () => number, maxPerHolder = Infinity) {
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
      if (wanted > Math.min(maxPerHolder, total() - used)) throw new RequestError(503, 'overloaded');
      change(holder, amount);
    },
    giveBack: (holder: string, amount: number) => change(holder, -amount),
  };
}
