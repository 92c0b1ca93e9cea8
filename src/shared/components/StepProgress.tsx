import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme";
import { FadeInView } from "./FadeInView";

interface StepProgressProps {
  /** Starts at 1. */
  currentStep: number;
  stepCount: number;
  label: string;
}

/** The segmented progress bar of a `ScreenHeader`. */
export function StepProgress({ currentStep, stepCount, label }: StepProgressProps): ReactNode {
  const styles = useStyles();
  const stepNumbers = Array.from({ length: stepCount }, (_, index) => index + 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      style={styles.bar}
    >
      {stepNumbers.map((stepNumber) => (
        <View key={stepNumber} style={[styles.segment, stepNumber < currentStep && styles.fill]}>
          {stepNumber === currentStep && <FadeInView style={styles.fill} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    height: sizes.progressBar,
    flexDirection: "row",
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    marginTop: spacing.xxs,
  },
  segment: { flex: 1, overflow: "hidden", borderRadius: radii.full, backgroundColor: colors.headerTrack },
  fill: { flex: 1, backgroundColor: colors.onHeader },
}));
