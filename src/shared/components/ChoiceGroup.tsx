import type { ReactNode } from "react";
import { View } from "react-native";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { createThemedStyles, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { RadioOption, type RadioGroupProps } from "./RadioOption";

/** Outlined radio buttons that fill the row and wrap when their labels do not fit. */
export function ChoiceGroup<Value extends string>(group: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const { sizes, tones } = useTheme();
  const { isNarrow } = useCompactLayout();

  return (
    <View role="radiogroup" aria-label={group.label} style={styles.group}>
      {group.options.map(({ tone = "success", ...option }) => {
        const isSelected = option.value === group.value;
        const color = isSelected ? tone : "text";
        const toneStyle = { borderColor: tones[tone].foreground, backgroundColor: tones[tone].background };
        return (
          <RadioOption
            key={option.value}
            group={group}
            option={option}
            style={[styles.option, isSelected && [styles.selected, toneStyle]]}
          >
            {option.icon && (
              <Icon name={option.icon} size={isNarrow ? sizes.iconSmall : sizes.iconMedium} color={color} />
            )}
            <AppText
              variant={isNarrow ? "controlLabel" : "bodyStrong"}
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm - borderWidths.thin,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Padding plus border is constant, so that a selection does not resize the option.
  selected: { padding: spacing.sm - borderWidths.thick, borderWidth: borderWidths.thick },
  label: { flexShrink: 1, minWidth: sizes.icon },
}));
