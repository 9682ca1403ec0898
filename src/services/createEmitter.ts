import type { Unsubscribe } from './Unsubscribe';

export interface Emitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
  hasListeners: () => boolean;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    // Iterates over a copy, so that a listener added during `emit` does not receive this event.
    emit: event => [...listeners].forEach(listener => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
}
