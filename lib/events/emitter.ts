export type Unsubscribe = () => void;

/** Registers a listener and returns the function that removes it. */
export type AddListener<Event> = (listener: (event: Event) => void) => Unsubscribe;

export type Emitter<Event> = {
  addListener: AddListener<Event>;
  emitEvent: (event: Event) => void;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
