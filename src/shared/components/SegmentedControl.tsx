import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "../theme";
import { AppText } from "./AppText";
import { RadioOption, type RadioGroupProps } from "./RadioOption";

/** A compact single-choice control that fits at the end of a `ListRow`. It draws no icons. */
export function SegmentedControl<Value extends string>(group: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View role="radiogroup" aria-label={group.label} style={styles.track}>
      {group.options.map(({ tone = "success", ...option }) => {
        const isSelected = option.value === group.value;
        const { foreground, background } = tones[tone];
        return (
          <RadioOption key={option.value} group={group} option={option} style={styles.segment}>
            {isSelected && (
              <View style={[styles.selection, { borderColor: foreground, backgroundColor: background }]} />
            )}
            <AppText variant="controlLabel" color={isSelected ? tone : "textSecondary"} align="center">
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  track: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
  selection: { position: "absolute", inset: spacing.xxs, borderRadius: radii.tile, borderWidth: borderWidths.thick },
}));
