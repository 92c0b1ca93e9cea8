import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import type { StepKey } from "../../shared/domain/enums";
import type { ReadingsByStep } from "../../shared/domain/session";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useRuntime } from "../../shared/hooks/useRuntime";

interface ReadingsBuffer {
  /** Merges `readings` into the buffer. It causes no render and no write, so a sensor stream can call it. */
  reportReadings(readings: ReadingsByStep[StepKey]): void;
  flushReadings(): Promise<void>;
}

/** Collects a tool's readings, and saves them when the step is left or the app goes to the background. */
export function useReadingsBuffer(sessionId: string, stepKey: StepKey): ReadingsBuffer {
  const { device, sessionService } = useRuntime();
  const runAction = useActionRunner();
  const unsavedReadings = useRef<ReadingsByStep[StepKey] | null>(null);

  const reportReadings = useCallback((readings: ReadingsByStep[StepKey]) => {
    unsavedReadings.current = { ...unsavedReadings.current, ...readings };
  }, []);

  const flushReadings = useCallback(async () => {
    const readings = unsavedReadings.current;
    if (readings === null) {
      return;
    }
    await sessionService.saveReadings(sessionId, stepKey, readings);
    if (unsavedReadings.current === readings) {
      unsavedReadings.current = null;
    }
  }, [sessionId, sessionService, stepKey]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = device.appLifecycle.subscribe(() => void runAction(flushReadings));
      return () => {
        unsubscribe();
        void runAction(flushReadings);
      };
    }, [device, flushReadings, runAction]),
  );

  return { reportReadings, flushReadings };
}
