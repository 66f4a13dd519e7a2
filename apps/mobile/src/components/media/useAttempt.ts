import { useRef, useState } from 'react';

/** Runs one piece of work at a time, however often its button is tapped, and keeps why it last failed. */
export function useAttempt() {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });

  const run = async (work: () => unknown) => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work();
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error });
    } finally {
      running.current = false;
    }
  };
  return { busy: state.busy, error: state.error, run };
}
