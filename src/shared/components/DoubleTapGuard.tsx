import type { ReactNode } from "react";
import { View } from "react-native";
import { useTapGuard } from "../hooks/useTapGuard";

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
  const isBlocking = useTapGuard({ isInitiallyBlocking: isEnabled });
  return <View style={{ pointerEvents: isBlocking ? "none" : "auto" }}>{children}</View>;
}
