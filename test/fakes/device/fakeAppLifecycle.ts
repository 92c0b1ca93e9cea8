import { createObservableValue } from "./listeners";

export function createFakeAppLifecycle() {
  const { subscribe, getListenerCount, getValue, setValue } = createObservableValue(true);
  return { subscribe, getListenerCount, isInForeground: getValue, setInForeground: setValue };
}
