import { useEffect, type ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "../theme";

interface FadeInViewProps extends ViewProps {
  delayMs?: number;
  /** The vertical offset, in points, from which the view slides into position. */
  initialOffsetY?: number;
  initialScale?: number;
}

/** Fades in on mount. Reanimated skips the animation when Reduce Motion is on. */
export function FadeInView({
  delayMs = 0,
  initialOffsetY = 0,
  initialScale = 1,
  style,
  ...viewProps
}: FadeInViewProps): ReactNode {
  const { durations } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durations.medium })));
  }, [delayMs, durations, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [initialOffsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
