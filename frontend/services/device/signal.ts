import { createEmitter } from '../createEmitter';

/** A boolean state of the phone that can be read and observed. */
export interface Signal {
  getValue(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (value: boolean) => void): () => void;
}

export interface WritableSignal extends Signal {
  setValue(value: boolean): void;
}

export function createSignal(initialValue: boolean): WritableSignal {
  const emitter = createEmitter<boolean>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe: emitter.subscribe,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emitter.emit(value);
    },
  };
}
