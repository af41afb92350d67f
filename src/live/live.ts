import { createSignal, type Signal } from './signal';

/** A value that changes over time. Screens read one with `useLive`. */
export interface Live<T> extends Signal<T> {
  get: () => T;
}

export interface WritableLive<T> extends Live<T> {
  set: (value: T) => void;
}

export function createLive<T>(initial: T): WritableLive<T> {
  const changed = createSignal<T>();
  let value = initial;
  return {
    get: () => value,
    subscribe: changed.subscribe,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      changed.emit(next);
    },
  };
}
