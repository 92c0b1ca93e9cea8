import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../../shared/theme";
import { useToolScale } from "../useToolScale";
import { useBatteryStyles } from "./batteryStyles";

/** A ring around `children`. Its color is the same at every level, so that it suggests no result. */
export function ChargeGauge({ levelPercent, children }: { levelPercent: number; children: ReactNode }): ReactNode {
  const styles = useBatteryStyles();
  const { colors, sizes } = useTheme();
  const diameter = sizes.gauge * useToolScale();
  const radius = (diameter - sizes.gaugeStroke) / 2;
  const circumference = 2 * Math.PI * radius;
  const ringProps = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    fill: "none",
    strokeWidth: sizes.gaugeStroke,
  };

  return (
    <View style={[styles.gauge, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle {...ringProps} stroke={colors.inset} />
          {levelPercent > 0 && (
            <Circle
              {...ringProps}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(circumference * levelPercent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
