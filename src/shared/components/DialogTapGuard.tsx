import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "./DoubleTapGuard";

/** Covers the screen until just after a dialog closes, so that a double tap on its button reaches nothing beneath. */
export function DialogTapGuard({ isDialogOpen }: { isDialogOpen: boolean }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(false);
  if (isDialogOpen && !isBlocking) {
    setIsBlocking(true);
  }

  useEffect(() => {
    if (isBlocking && !isDialogOpen) {
      const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [isBlocking, isDialogOpen]);

  return isBlocking && <View testID="dialog-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
