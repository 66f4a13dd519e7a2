/** Well inside the request timeout, which also runs while sent bytes wait in the system's buffers. */
const WORK_IN_FLIGHT_MS = 3000;

export interface Transfer {
  /** In any unit, the same throughout a queue. */
  size: number;
  /** Never sent alongside another. */
  alone: boolean;
  /** Resolves with whether it got through, and never rejects. */
  send(): Promise<boolean>;
}

export interface TransferQueue {
  mostAtOnce: number;
  now: () => number;
  /** The first in line that is not under way. */
  next: () => Promise<Transfer | undefined> | Transfer | undefined;
}

/**
 * Starts transfers in order until none is left. It begins with one at a time, and overlaps only as much as the link
 * has just shown that it carries in a few seconds: on a slow link, files that shared it would all time out.
 */
export async function runTransfers({ mostAtOnce, now, next }: TransferQueue): Promise<void> {
  const underWay = new Map<Transfer, Promise<void>>();
  /** The total size that may be under way at once. */
  let capacity = 0;

  function fits(transfer: Transfer): boolean {
    const all = [transfer, ...underWay.keys()];
    return (
      all.length <= mostAtOnce &&
      !all.some(({ alone }) => alone) &&
      all.reduce((sum, { size }) => sum + size, 0) <= capacity
    );
  }

  async function sendAndMeasure(transfer: Transfer) {
    const start = now();
    const arrived = await transfer.send();
    const took = Math.max(1, now() - start);
    const carried = (transfer.size * WORK_IN_FLIGHT_MS) / took;
    // A small file that went quickly says little of how much more the link could take.
    capacity = arrived && took < WORK_IN_FLIGHT_MS ? Math.max(capacity, carried) : 0;
    underWay.delete(transfer);
  }

  for (;;) {
    const transfer = await next();
    if (transfer && (underWay.size === 0 || fits(transfer))) underWay.set(transfer, sendAndMeasure(transfer));
    else if (underWay.size > 0) await Promise.race(underWay.values());
    else return;
  }
}
