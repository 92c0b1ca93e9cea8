export function createListeners<Listener>() {
  const listeners = new Set<{ listener: Listener }>();
  return {
    subscribe(listener: Listener) {
      const entry = { listener };
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
    notifyAll: (notify: (listener: Listener) => void) => [...listeners].forEach(({ listener }) => notify(listener)),
    getListenerCount: () => listeners.size,
  };
}

export function createObservableValue<Value>(initialValue: Value) {
  const { subscribe, notifyAll, getListenerCount } = createListeners<(value: Value) => void>();
  let value = initialValue;
  return {
    subscribe,
    getListenerCount,
    /** Subscribes, and calls `listener` with the current value at once. */
    subscribeWithCurrentValue(listener: (value: Value) => void) {
      listener(value);
      return subscribe(listener);
    },
    getValue: () => value,
    setValue(nextValue: Value) {
      if (JSON.stringify(nextValue) === JSON.stringify(value)) return;
      value = nextValue;
      notifyAll((listener) => listener(nextValue));
    },
  };
}
