import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../../shared/theme";

export const COLOR_NAMES = ["red", "green", "blue", "white", "black", "gradient"] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

/** Fills its parent with one of the test colors. */
export function ColorFill({ colorName }: { colorName: ColorName }): ReactNode {
  const { testColors, testGradient } = useTheme().toolColors;
  if (colorName === "gradient") {
    return <LinearGradient colors={testGradient} style={StyleSheet.absoluteFill} />;
  }
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: testColors[colorName] }]} />;
}
