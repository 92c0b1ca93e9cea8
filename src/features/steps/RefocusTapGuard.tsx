import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTapGuard } from "../../shared/hooks/useTapGuard";

const GUARD_DURATION_MS = 600;

/**
 * Covers `children` until just after their screen regains focus. A full-screen tool closes by itself during a series of
 * taps, and one more tap would otherwise choose a result or add a suggestion to the note.
 */
export function RefocusTapGuard({ children }: { children: ReactNode }): ReactNode {
  const isBlocking = useTapGuard({ isActive: !useIsFocused(), durationMs: GUARD_DURATION_MS });

  // A collapsed view would neither receive touches nor contain the z-indexes of its children.
  return (
    <>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}
