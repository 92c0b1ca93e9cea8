import { useEffect, useState } from "react";
import { useDevice } from "./useDevice";

export function useIsConnected(): boolean {
  const { networkMonitor } = useDevice();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    void networkMonitor.isConnected().then(setIsConnected);
    return networkMonitor.subscribe(setIsConnected);
  }, [networkMonitor]);

  return isConnected;
}
