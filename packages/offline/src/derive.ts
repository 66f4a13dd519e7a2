import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ReadStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A store that follows others, and stays quiet while none of its own fields has changed. */
export function derive<State>(sources: ReadStore<unknown>[], compute: () => State): ReadStore<State> {
  const store = createStore(compute);
  const recompute = () => {
    const next = compute();
    if (!shallow(next, store.getState())) store.setState(next, true);
  };
  for (const source of sources) source.subscribe(recompute);
  return store;
}
