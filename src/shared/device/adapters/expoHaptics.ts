import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import type { HapticKind, Haptics } from "../haptics";

const FEEDBACK_FUNCTIONS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createExpoHaptics(): Haptics {
  return {
    playFeedback(kind) {
      FEEDBACK_FUNCTIONS[kind]().catch((error) => console.warn(`Haptic feedback "${kind}" failed`, error));
    },
  };
}
