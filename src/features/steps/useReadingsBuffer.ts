import { useCallback, useEffect, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import type { StepKey } from "../../shared/domain/enums";
import type { ReadingsByStep, Session } from "../../shared/domain/session";
import { getStep } from "../../shared/domain/sessionProgress";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useActiveEffect } from "./useActiveEffect";
import { useSaveWithRetry } from "./useSaveWithRetry";

export interface ReadingsBuffer<Key extends StepKey> {
  /** The saved readings, overlaid with the unsaved ones. */
  readingsStore: StoreApi<ReadingsByStep[Key]>;
  /** Merges `readings` into the buffer. It writes nothing, and renders only the subscribers of `readingsStore`. */
  reportReadings(readings: ReadingsByStep[Key]): void;
  flushReadings(): Promise<void>;
}

/** Collects a tool's readings, and saves them when its screen is left or the app goes to the background. */
export function useReadingsBuffer<Key extends StepKey>(session: Session, stepKey: Key): ReadingsBuffer<Key> {
  const { sessionService } = useRuntime();
  const savedReadings = getStep(session, stepKey).readings;
  const unsavedReadings = useRef<ReadingsByStep[Key] | null>(null);
  const [readingsStore] = useState(() => createStore(() => savedReadings));

  // A full-screen tool and a review of the step save readings through their own buffers.
  useEffect(() => {
    readingsStore.setState({ ...savedReadings, ...unsavedReadings.current });
  }, [readingsStore, savedReadings]);

  const reportReadings = useCallback(
    (readings: ReadingsByStep[Key]) => {
      unsavedReadings.current = { ...unsavedReadings.current, ...readings };
      readingsStore.setState(readings);
    },
    [readingsStore],
  );

  async function flushReadings(): Promise<void> {
    const readings = unsavedReadings.current;
    if (readings === null) {
      return;
    }
    await sessionService.saveReadings(session.id, stepKey, readings);
    if (unsavedReadings.current === readings) {
      unsavedReadings.current = null;
    }
  }

  const saveWithRetry = useSaveWithRetry(flushReadings, () => {
    unsavedReadings.current = null;
  });
  useActiveEffect(() => () => void saveWithRetry());

  return { readingsStore, reportReadings, flushReadings };
}
