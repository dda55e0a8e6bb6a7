/** A value with change listeners, in the shape that `useSyncExternalStore` reads. */
export function createStore<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(nextValue: Value) {
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
