import { useState, type ComponentRef, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { createThemedStyles, useTheme } from "../theme";
import { getMaxFontScale } from "../theme/textStyles";
import { AppText } from "./AppText";
import { FieldLabel } from "./FieldLabel";
import { FieldMessage } from "./FieldMessage";
import { Icon, type IconName } from "./Icon";

/** Longer multiline text wraps, so its counter moves below the field and leaves it the width. */
const MAX_INLINE_LENGTHS = { regular: 28, narrow: 12 };

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  error?: string;
  /** Hidden while `error` is set. */
  warning?: string;
  variant?: "body" | "mono" | "figure";
  icon?: IconName;
  /** Shows a character counter. Unlike `maxLength`, it never truncates pasted text. */
  counterLimit?: number;
  prefix?: string;
  suffix?: string;
  /** A control inside the field's right edge, such as an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  value,
  isLabelHidden = false,
  isOptional,
  error,
  warning,
  variant = "body",
  icon,
  counterLimit,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { isNarrow } = useCompactLayout();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || warning;
  // In code points, as the input schemas count.
  const characterCount = [...value].length;
  const isExpanded = inputProps.multiline && characterCount > MAX_INLINE_LENGTHS[isNarrow ? "narrow" : "regular"];
  const counter = counterLimit !== undefined && (
    <AppText
      align="right"
      isTabular
      variant="caption"
      color={characterCount > counterLimit ? "danger" : "textSecondary"}
    >
      {`${characterCount}/${counterLimit}`}
    </AppText>
  );

  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel label={label} isOptional={isOptional} />}
      <View style={[styles.box, isExpanded && styles.expandedBox]}>
        <View style={[styles.outline, isFocused && styles.focused, Boolean(error) && styles.invalid]} />
        {icon && !isExpanded && <Icon name={icon} size={sizes.iconMedium} color="textSecondary" />}
        {prefix ? (
          <AppText variant="title" color="textSecondary">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={message || (isOptional ? t("common.optional") : suffix)}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          {...inputProps}
          value={value}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[variant],
            inputProps.multiline && styles.multiline,
            isExpanded && styles.expandedInput,
          ]}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
        {!isExpanded && counter}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {message ? <FieldMessage tone={error ? "danger" : "warning"} message={message} /> : null}
      {isExpanded && counter}
    </View>
  );
}

const useStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing, textStyles, tones }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  // A separate layer, so that the thicker border of the focused state does not shift the text.
  outline: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.outline,
  },
  focused: { borderWidth: borderWidths.thick, borderColor: colors.primary },
  invalid: { borderWidth: borderWidths.thick, borderColor: tones.danger.foreground },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // iOS misaligns the text of a single-line input that has a `lineHeight`.
  body: { ...textStyles.input, lineHeight: undefined },
  mono: { ...textStyles.mono, lineHeight: undefined },
  figure: { ...textStyles.figure, lineHeight: undefined },
  multiline: { maxHeight: sizes.multilineMaxHeight, lineHeight: textStyles.input.lineHeight },
  // The padding moves to the box, so that scrolled text is clipped inside the border.
  expandedBox: { paddingVertical: spacing.md },
  expandedInput: { minHeight: sizes.icon, paddingVertical: 0 },
  trailing: { marginRight: -spacing.lg },
}));
