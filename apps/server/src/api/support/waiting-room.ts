export const WAITING_LIMITS = { perAddress: 500, total: 5000 };

/**
 * Limits the connections that are not signed in and have not yet sent their whole request. Past a limit the oldest
 * is closed, never the newest: a whole depot may share its address with one stalled client.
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

  /** Returns the function that stops counting this connection. */
  return function enter(address: string, onDismissed: Dismiss): () => void {
    const sameAddress = byAddress.get(address) ?? new Set();
    const deadline = setTimeout(dismiss, longestWaitMs, 'late');
    function leave() {
      if (!everyone.delete(dismiss)) return;
      clearTimeout(deadline);
      sameAddress.delete(dismiss);
      if (sameAddress.size === 0) byAddress.delete(address);
    }
    function dismiss(why: 'crowded' | 'late') {
      leave();
      onDismissed(why);
    }

    everyone.add(dismiss);
    byAddress.set(address, sameAddress.add(dismiss));
    makeRoom(sameAddress, WAITING_LIMITS.perAddress);
    makeRoom(everyone, WAITING_LIMITS.total);
    return leave;
  };
}
