import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from './emitter';

/** A zustand store that only its controller writes. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Calls `listener` each time the value that `selectValue` returns changes identity. */
export function subscribeToValue<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    const previousValue = selectValue(previousState);
    if (value !== previousValue) listener(value, previousValue);
  });
}

/** Resolves with the first state, the current one included, that satisfies `predicate`. */
export function waitForState<State>(store: ReadonlyStore<State>, predicate: (state: State) => boolean): Promise<State> {
  if (predicate(store.getState())) return Promise.resolve(store.getState());
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    });
  });
}
