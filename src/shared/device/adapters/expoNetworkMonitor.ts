import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../networkMonitor";

/** An undetermined state counts as connected, so that it never blocks an upload. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createExpoNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a third-party host on iOS. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => hasConnection(await NetInfo.fetch()),
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also reports the initial state, and changes of other properties.
      return NetInfo.addEventListener((state) => {
        const isConnected = hasConnection(state);
        const hasChanged = wasConnected !== undefined && wasConnected !== isConnected;
        wasConnected = isConnected;
        if (hasChanged) listener(isConnected);
      });
    },
  };
}
