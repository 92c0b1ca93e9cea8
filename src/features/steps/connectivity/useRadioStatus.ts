import { useState } from "react";
import type { RadioStatus, TransportState } from "../../../shared/device/radios";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useActiveEffect } from "../useActiveEffect";
import type { ReadingsBuffer } from "../useReadingsBuffer";

/** Only one transport is active at a time, so the record keeps each transport that was ever seen connected. */
function mergeTransportState(recordedState: TransportState | undefined, liveState: TransportState): TransportState {
  return recordedState === "connected" || liveState === "unknown" ? (recordedState ?? liveState) : liveState;
}

/** Returns undefined until the first status arrives. */
export function useRadioStatus({
  readingsStore,
  reportReadings,
}: ReadingsBuffer<"connectivity">): RadioStatus | undefined {
  const { radios } = useDevice();
  const [status, setStatus] = useState<RadioStatus>();

  useActiveEffect(() =>
    radios.subscribe((liveStatus) => {
      const { wifiState, cellularState } = readingsStore.getState();
      setStatus(liveStatus);
      reportReadings({
        wifiState: mergeTransportState(wifiState, liveStatus.wifi),
        cellularState: mergeTransportState(cellularState, liveStatus.cellular),
      });
    }),
  );

  return status;
}
