import { useRef } from "react";
import { useActionRunner } from "../../../shared/hooks/useActionRunner";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useActiveEffect } from "../useActiveEffect";
import type { ReadingsBuffer } from "../useReadingsBuffer";

/** Returns the handler of "Check". It saves first, because starting the Bluetooth library can crash an iOS build. */
export function useBluetoothCheck({
  reportReadings,
  flushReadings,
}: ReadingsBuffer<"connectivity">): () => Promise<void> {
  const { radios } = useDevice();
  const runAction = useActionRunner();
  const controller = useRef<AbortController>(null);

  useActiveEffect(() => () => controller.current?.abort());

  return async function checkBluetooth() {
    controller.current = new AbortController();
    const { signal } = controller.current;
    if (!(await runAction(flushReadings))) {
      return;
    }
    const bluetoothState = await radios.checkBluetooth(signal);
    if (!signal.aborted) {
      reportReadings({ bluetoothState });
    }
  };
}
