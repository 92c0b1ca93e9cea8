import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useCompactLayout } from "../../../shared/hooks/useCompactLayout";
import { useTheme } from "../../../shared/theme";
import { useToolScale } from "../useToolScale";
import { useMotionStyles } from "./motionStyles";
import type { MotionSensor } from "./useMotionSensor";

const COMPACT_SCALE = 0.6;

interface TiltDialProps extends Pick<MotionSensor, "gravity"> {
  isIndicatorVisible: boolean;
}

/** The indicator moves towards the lowered edge. Screen readers get the figures instead. */
export function TiltDial({ gravity, isIndicatorVisible }: TiltDialProps): ReactNode {
  const styles = useMotionStyles();
  const { borderWidths, colors, opacities, sizes } = useTheme();
  const { isShort } = useCompactLayout();
  const scale = useToolScale() * (isShort ? COMPACT_SCALE : 1);
  const diameter = sizes.tiltDial * scale;
  const radius = diameter / 2;
  const indicatorSize = sizes.tiltBubble * scale;
  const maxOffset = radius - indicatorSize / 2;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: gravity.get().x * maxOffset }, { translateY: -gravity.get().y * maxOffset }],
  }));

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={diameter} height={diameter} viewBox={`${-radius} ${-radius} ${diameter} ${diameter}`}>
        <Circle r={radius} fill={colors.inset} />
        <G fill="none" stroke={colors.outline} strokeWidth={borderWidths.thin} opacity={opacities.disabled}>
          <Circle r={radius / 3} />
          <Circle r={(radius * 2) / 3} />
          <Path d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} />
        </G>
      </Svg>
      {/* Mounted before the first sample, because a view that mounts later starts from the initial position. */}
      <Animated.View
        testID="tilt-indicator"
        style={[
          styles.indicator,
          { width: indicatorSize, height: indicatorSize },
          !isIndicatorVisible && styles.hidden,
          positionStyle,
        ]}
      >
        <View style={[styles.indicator, styles.indicatorOutline]} />
      </Animated.View>
    </View>
  );
}
