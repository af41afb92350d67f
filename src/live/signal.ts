export type Unsubscribe = () => void;

export interface Signal<T> {
  subscribe: (listener: (event: T) => void) => Unsubscribe;
}

export interface Emitter<T> extends Signal<T> {
  emit: (event: T) => void;
}

export function createSignal<T = void>(): Emitter<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) {
        // A faulty listener must not stop the recorder, which emits too.
        try {
          listener(event);
        } catch (error) {
          console.error(error);
        }
      }
    },
  };
}
