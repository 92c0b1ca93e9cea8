import { useState } from "react";
import type { BatteryStatus } from "../../../shared/device/battery";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useActiveEffect } from "../useActiveEffect";
import type { ReadingsBuffer } from "../useReadingsBuffer";

/** Returns undefined until the first status arrives. An unknown value never replaces an earlier reading. */
export function useBatteryStatus({
  readingsStore,
  reportReadings,
}: ReadingsBuffer<"battery">): BatteryStatus | undefined {
  const { battery } = useDevice();
  const [status, setStatus] = useState<BatteryStatus>();

  useActiveEffect(() =>
    battery.subscribe(({ levelPercent, chargingState }) => {
      setStatus({ levelPercent, chargingState });
      if (levelPercent !== null) {
        reportReadings({ levelPercent });
      }
      if (chargingState !== "unknown" || readingsStore.getState().chargingState === undefined) {
        reportReadings({ chargingState });
      }
      if (chargingState === "charging") {
        reportReadings({ wasChargingObserved: true });
      }
    }),
  );

  return status;
}
