import { AppState } from "react-native";
import type { AppLifecycle } from "../appLifecycle";

/** iOS is "inactive" under a permission prompt, which must not cancel the action that raised the prompt. */
function isInForeground(): boolean {
  return AppState.currentState !== "background";
}

export function createExpoAppLifecycle(): AppLifecycle {
  return {
    isInForeground,
    subscribe(listener) {
      let reportedValue = isInForeground();
      const subscription = AppState.addEventListener("change", () => {
        if (isInForeground() === reportedValue) return;
        reportedValue = isInForeground();
        listener(reportedValue);
      });
      return () => subscription.remove();
    },
  };
}
