import { useRef, useState } from "react";

/** Wraps `onPress` so that presses are ignored while the promise that it returned is pending. */
export function useAsyncPress(onPress: () => unknown): { isPending: boolean; handlePress: () => void } {
  const [isPending, setIsPending] = useState(false);
  // The second press of a double tap can arrive before the state update renders.
  const isPendingRef = useRef(false);

  function updatePendingState(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      updatePendingState(true);
      void result.finally(() => updatePendingState(false));
    }
  }

  return { isPending, handlePress };
}
