import { AccessibilityInfo } from "react-native";

/** Returns the texts sent to the screen reader, oldest first. */
export function getAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
}

export function clearAnnouncements(): void {
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
}
