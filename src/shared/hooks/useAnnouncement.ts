import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Sends `text` to the screen reader on mount and on each change, unless its screen is covered. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  // Undefined outside the navigator.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (text && (navigation?.isFocused() ?? true)) {
      // Without `queue`, iOS speaks only the last of the texts that appear together, such as a step's title and a banner.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [navigation, text]);
}
