import { createEmitter } from '../../src/services/createEmitter';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

interface ObservableValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  /** Reports the current value asynchronously, as native modules do, then each change. */
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const changes = createEmitter<Value>();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue: nextValue => {
      if (nextValue !== value) {
        value = nextValue;
        changes.emit(value);
      }
    },
    subscribe: listener => {
      let isSubscribed = true;
      const unsubscribe = changes.subscribe(listener);
      void Promise.resolve().then(() => {
        if (isSubscribed) {
          listener(value);
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
