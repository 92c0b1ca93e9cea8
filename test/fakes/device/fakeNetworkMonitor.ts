import { createObservableValue } from "./listeners";

export function createFakeNetworkMonitor() {
  const { subscribe, getListenerCount, getValue, setValue } = createObservableValue(true);
  return { subscribe, getListenerCount, isConnected: async () => getValue(), setConnected: setValue };
}
