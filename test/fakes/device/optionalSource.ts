import { createListeners } from "./listeners";

/** An event source that a device can lack. While unavailable, it calls `onUnavailable` and delivers no event. */
export function createOptionalSource<Observer extends { onUnavailable(): void }>() {
  const observers = createListeners<Observer>();
  let isAvailable = true;
  return {
    subscribe(observer: Observer) {
      if (!isAvailable) observer.onUnavailable();
      return observers.subscribe(observer);
    },
    notifyAll(notify: (observer: Observer) => void) {
      if (isAvailable) observers.notifyAll(notify);
    },
    setAvailable(nextIsAvailable: boolean) {
      if (isAvailable && !nextIsAvailable) observers.notifyAll((observer) => observer.onUnavailable());
      isAvailable = nextIsAvailable;
    },
    getListenerCount: observers.getListenerCount,
  };
}
