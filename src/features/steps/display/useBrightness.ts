import { useState } from "react";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useActiveEffect } from "../useActiveEffect";
import type { ReadingsBuffer } from "../useReadingsBuffer";

interface BrightnessControl {
  /** The brightness when the step became active. Both percentages are undefined until they are known. */
  initialPercent: number | undefined;
  percent: number | undefined;
  hasFailed: boolean;
  changePercent(percent: number): Promise<void>;
}

export function useBrightness({ readingsStore, reportReadings }: ReadingsBuffer<"display">): BrightnessControl {
  const { brightness } = useDevice();
  const [initialPercent, setInitialPercent] = useState<number>();
  const [chosenPercent, setChosenPercent] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  // The chosen brightness also applies to the full-screen colors.
  useActiveEffect(() => {
    brightness.getLevel().then(
      (level) => setInitialPercent(Math.round(level * 100)),
      () => setHasFailed(true),
    );
    return () => {
      setInitialPercent(undefined);
      setChosenPercent(undefined);
      brightness.restoreLevel().catch(() => setHasFailed(true));
    };
  }, "DisplayColors");

  function reportRange(percent: number): void {
    const startPercent = initialPercent ?? percent;
    const { minBrightnessPercent = startPercent, maxBrightnessPercent = startPercent } = readingsStore.getState();
    reportReadings({
      minBrightnessPercent: Math.min(minBrightnessPercent, percent),
      maxBrightnessPercent: Math.max(maxBrightnessPercent, percent),
    });
  }

  async function changePercent(percent: number): Promise<void> {
    setChosenPercent(percent);
    try {
      await brightness.setLevel(percent / 100);
      setHasFailed(false);
      reportRange(percent);
    } catch {
      setHasFailed(true);
    }
  }

  return { initialPercent, percent: chosenPercent ?? initialPercent, hasFailed, changePercent };
}
