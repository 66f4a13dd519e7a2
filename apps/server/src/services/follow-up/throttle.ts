/**
 * For each key, runs `send` at once, and then at most once in each interval for as long as calls keep coming.
 * The last call is always followed by a run.
 */
export function throttleByKey(intervalMs: number) {
  const resting = new Map<string, { timer: NodeJS.Timeout; waiting?: () => void }>();

  function run(key: string, send: () => void) {
    const rest = resting.get(key);
    if (rest) {
      rest.waiting = send;
      return;
    }
    const timer = setTimeout(() => {
      const waiting = resting.get(key)?.waiting;
      resting.delete(key);
      if (waiting) run(key, waiting);
    }, intervalMs);
    resting.set(key, { timer });
    send();
  }

  return { run, stop: () => resting.forEach(({ timer }) => clearTimeout(timer)) };
}
