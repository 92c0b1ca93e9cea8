import { StatusBar } from "expo-status-bar";
import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "../theme";

/** Each glow is a unit circle, scaled and centered beyond the bottom right corner of the 100 × 100 view box. */
const GLOW_TRANSFORMS = {
  header: "translate(108 122) scale(44 112)",
  screen: "translate(104 102) scale(165 62)",
};

/** Fills its parent with the green gradient and apricot glow, and sets the status bar style that it needs. */
export function BrandGradient({ variant = "header" }: { variant?: keyof typeof GLOW_TRANSFORMS }): ReactNode {
  const { colors } = useTheme();
  const baseId = useId();
  const glowId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={baseId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={colors.gradientStart} />
            <Stop offset={0.85} stopColor={colors.gradientEnd} />
          </LinearGradient>
          <RadialGradient
            id={glowId}
            cx={0}
            cy={0}
            fx={0}
            fy={0}
            r={1}
            gradientUnits="userSpaceOnUse"
            gradientTransform={GLOW_TRANSFORMS[variant]}
          >
            <Stop offset={0} stopColor={colors.glow} />
            <Stop offset={0.35} stopColor={colors.glow} stopOpacity={0.62} />
            <Stop offset={0.7} stopColor={colors.glow} stopOpacity={0.18} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${baseId})`} />
        <Rect width={100} height={100} fill={`url(#${glowId})`} />
      </Svg>
    </View>
  );
}
