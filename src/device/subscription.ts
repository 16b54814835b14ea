export type Unsubscribe = () => void;

export type Subscribe<Value> = (
  listener: (value: Value) => void,
) => Unsubscribe;

interface Channel<Value> {
  subscribe: Subscribe<Value>;
  emit(value: Value): void;
}

/** Passes values to its listeners, and runs `source` only while it has any. */
export function createChannel<Value>(
  source?: Subscribe<Value>,
): Channel<Value> {
  const listeners = new Set<(value: Value) => void>();
  const emit = (value: Value): void =>
    listeners.forEach(listener => listener(value));
  let stopSource: Unsubscribe | undefined;

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      stopSource ??= source?.(emit);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopSource?.();
          stopSource = undefined;
        }
      };
    },
  };
}
