import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores taps just after mounting, so that the second tap of a double tap on the previous screen does not reach the
 * control that replaced its target. `isEnabled` is read on mount only.
 */
export function DoubleTapGuard({
  isEnabled = true,
  children,
}: {
  isEnabled?: boolean;
  children: ReactNode;
}): ReactNode {
  const [isBlocking, setIsBlocking] = useState(isEnabled);

  useEffect(() => {
    if (isBlocking) {
      const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [isBlocking]);

  return <View style={{ pointerEvents: isBlocking ? "none" : "auto" }}>{children}</View>;
}
