import { foldText } from '@loadgate/shared';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Option } from './Chip';

export interface OptionSource<Value extends string> {
  options?: readonly Option<Value>[];
  /** In place of searching `options`: an index in memory, which gives a few dozen matches at most. They paint with the keystroke. */
  find?: (query: string) => readonly Option<Value>[];
  /** In place of searching `options`: a search that may take time, such as the server's. */
  search?: (query: string) => readonly Option<Value>[] | Promise<readonly Option<Value>[]>;
}

const fold = (text: string) => foldText(text).replace(/[\s.-]/g, '');

// Folding 20,000 labels is slow enough to do once a list, and only when someone types.
const foldedLists = new WeakMap<readonly Option[], string[]>();

function filterOptions<Value extends string>(options: readonly Option<Value>[], query: string) {
  const wanted = fold(query);
  if (!wanted) return options;
  const folded =
    foldedLists.get(options) ?? options.map(({ label, detail = '' }) => `${fold(label)}\n${fold(detail)}`);
  foldedLists.set(options, folded);
  return options.filter((_, index) => folded[index]?.includes(wanted));
}

export function useOptionSearch<Value extends string>(
  { options, find, search }: OptionSource<Value>,
  query: string,
) {
  const [found, setFound] = useState<{ matches?: readonly Option<Value>[]; error?: unknown }>({});
  const ask = useEffectEvent(async (text: string) => search?.(text));
  useEffect(() => {
    let current = true;
    ask(query).then(
      (matches) => current && matches && setFound({ matches }),
      (error: unknown) => current && setFound({ error }),
    );
    return () => {
      current = false;
    };
  }, [query]);
  const searchesItself = !!search;
  const filtered = useMemo(
    () => find?.(query) ?? (searchesItself ? [] : filterOptions(options ?? [], query)),
    [find, searchesItself, options, query],
  );
  return searchesItself ? found : { matches: filtered };
}
