import { createListeners } from "./listeners";

export function createFakeIncomingLinks() {
  const { subscribe, notifyAll, getListenerCount } = createListeners<(url: string) => void>();
  let initialUrl: string | null = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe,
    getListenerCount,
    setInitialUrl(url: string | null) {
      initialUrl = url;
    },
    openUrl: (url: string) => notifyAll((listener) => listener(url)),
  };
}
