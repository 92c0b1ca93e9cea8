import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { useHaptics } from "../hooks/useHaptics";
import type { Tone } from "../theme";
import type { IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Option<Value extends string> {
  value: Value;
  label: string;
  /** The color of the selected state. Defaults to `success`. */
  tone?: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export interface RadioGroupProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Also called for the option that is already selected. */
  onChange: (value: Value) => void;
}

interface RadioOptionProps<Value extends string> extends Pick<ViewProps, "style" | "children"> {
  group: RadioGroupProps<Value>;
  option: Option<Value>;
}

/** The role, state and haptic feedback shared by every single-choice control. */
export function RadioOption<Value extends string>({ group, option, ...viewProps }: RadioOptionProps<Value>): ReactNode {
  const haptics = useHaptics();

  function handlePress(): void {
    haptics.playFeedback("selection");
    group.onChange(option.value);
  }

  return (
    <Touchable
      {...viewProps}
      role="radio"
      aria-label={option.accessibilityLabel ?? option.label}
      aria-checked={option.value === group.value}
      // VoiceOver does not read a radio group's label, so each option repeats it as a hint.
      accessibilityHint={group.label}
      onPress={handlePress}
    />
  );
}
