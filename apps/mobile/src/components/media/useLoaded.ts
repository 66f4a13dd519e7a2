import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Loads something again whenever `key` changes, and hands it to `release` when it is no longer shown.
 * Files are not kept in the query cache: a report's photos would stay in memory long after it was closed.
 */
export function useLoaded<Value>(key: string, load: () => Promise<Value>, release?: (value: Value) => void) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ request: string; value?: Value; error?: unknown }>();
  const request = `${attempt}:${key}`;
  const start = useEffectEvent(() => ({ loading: load(), finish: release }));

  useEffect(() => {
    let wanted = true;
    const { loading, finish } = start();
    loading.then(
      (value) => wanted && setOutcome({ request, value }),
      (error: unknown) => wanted && setOutcome({ request, error }),
    );
    return () => {
      wanted = false;
      loading.then(finish, () => undefined);
    };
  }, [request]);

  const current = outcome?.request === request ? outcome : undefined;
  return { value: current?.value, error: current?.error, retry: () => setAttempt((count) => count + 1) };
}
