import { useState } from "react";
import { useStore } from "zustand";
import type { ReportedButton } from "../../../shared/device/hardwareButtons";
import type { SubResultKey } from "../../../shared/domain/enums";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useActiveEffect } from "../useActiveEffect";
import type { ReadingsBuffer } from "../useReadingsBuffer";

const COUNT_READING_KEYS = {
  volumeUp: "volumeUpPressCount",
  volumeDown: "volumeDownPressCount",
  silentSwitch: "silentSwitchToggleCount",
} as const;

interface ButtonPresses {
  isAvailable: boolean;
  /** Returns 0 for a button that no system reports. */
  getPressCount(button: SubResultKey): number;
}

function isReportedButton(button: SubResultKey): button is ReportedButton {
  return button in COUNT_READING_KEYS;
}

export function useButtonPresses({ readingsStore, reportReadings }: ReadingsBuffer<"buttons">): ButtonPresses {
  const { hardwareButtons } = useDevice();
  const readings = useStore(readingsStore);
  const [isAvailable, setIsAvailable] = useState(true);

  useActiveEffect(() =>
    hardwareButtons.subscribe({
      onUnavailable: () => setIsAvailable(false),
      onPress(button) {
        const readingKey = COUNT_READING_KEYS[button];
        setIsAvailable(true);
        reportReadings({ [readingKey]: (readingsStore.getState()[readingKey] ?? 0) + 1 });
      },
    }),
  );

  return {
    isAvailable,
    getPressCount: (button) => (isReportedButton(button) ? (readings[COUNT_READING_KEYS[button]] ?? 0) : 0),
  };
}
