import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTapGuard } from "../hooks/useTapGuard";

/** Covers the screen until just after a dialog closes, so that a double tap on its button reaches nothing beneath. */
export function DialogTapGuard({ isDialogOpen }: { isDialogOpen: boolean }): ReactNode {
  const isBlocking = useTapGuard({ isActive: isDialogOpen });
  return isBlocking && <View testID="dialog-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
