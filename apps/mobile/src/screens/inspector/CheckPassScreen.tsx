import type { PassQuery } from '@loadgate/offline';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { PassAnswer } from '../../components/pass/PassAnswer';
import { PassEntry } from '../../components/pass/PassEntry';

/** Time enough to walk round the truck and read both plates. */
const SHOW_ANSWER_MS = 2 * 60_000;

/** The loading bay's screen. An answer goes with time, or on leaving, so that it is never read as the next truck's. */
export function CheckPassScreen() {
  const [query, setQuery] = useState<PassQuery>();
  const focused = useIsFocused();
  if (query && !focused) setQuery(undefined);

  useEffect(() => {
    if (!query) return;
    const timer = setTimeout(() => setQuery(undefined), SHOW_ANSWER_MS);
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') setQuery(undefined);
    });
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [query]);

  return query ? (
    <PassAnswer query={query} onNext={() => setQuery(undefined)} />
  ) : (
    <PassEntry onAsk={(asked) => setQuery((current) => current ?? asked)} />
  );
}
