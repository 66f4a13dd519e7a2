export const WAITING_LIMITS = { anAddress: 500, inAll: 5000 };

/**
 * For callers who are not signed in and have yet to say what they want. When it is full, the one who has waited
 * longest is sent away, never the newcomer: a whole depot may share its address with one stalled client.
 */
export function createWaitingRoom(longestWaitMs: number) {
  type Dismiss = (why: 'crowded' | 'late') => void;
  // A set keeps the order of arrival.
  const everyone = new Set<Dismiss>();
  const byAddress = new Map<string, Set<Dismiss>>();

  function makeRoom(waiting: Set<Dismiss>, most: number) {
    const [oldest] = waiting;
    if (waiting.size > most) oldest?.('crowded');
  }

  /** Returns how to leave. */
  return function enter(address: string, onDismissed: Dismiss): () => void {
    const neighbours = byAddress.get(address) ?? new Set();
    const deadline = setTimeout(dismiss, longestWaitMs, 'late');
    function leave() {
      if (!everyone.delete(dismiss)) return;
      clearTimeout(deadline);
      neighbours.delete(dismiss);
      if (neighbours.size === 0) byAddress.delete(address);
    }
    function dismiss(why: 'crowded' | 'late') {
      leave();
      onDismissed(why);
    }

    everyone.add(dismiss);
    byAddress.set(address, neighbours.add(dismiss));
    makeRoom(neighbours, WAITING_LIMITS.anAddress);
    makeRoom(everyone, WAITING_LIMITS.inAll);
    return leave;
  };
}
