import { useEffect, useState } from 'react';
import { device } from '../stores';

const TICK_MS = 15_000;

/** The corrected time, for texts that count minutes. */
export function useNow() {
  const [now, setNow] = useState(() => device().now());
  useEffect(() => {
    const timer = setInterval(() => setNow(device().now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
