import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { useHaptics } from "../hooks/useHaptics";
import type { Tone } from "../theme";
import type { IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface RadioGroupProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; tone?: Tone; icon?: IconName; accessibilityLabel?: string }[];
  value: Value | null | undefined;
  /** Also called for the option that is already selected. */
  onChange: (value: Value) => void;
}

interface RadioOptionProps extends Pick<ViewProps, "style" | "children"> {
  label: string;
  groupLabel: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** The role, state and haptic feedback shared by every single-choice control. */
export function RadioOption({ label, groupLabel, isSelected, onSelect, ...viewProps }: RadioOptionProps): ReactNode {
  const haptics = useHaptics();

  function handlePress(): void {
    haptics.playFeedback("selection");
    onSelect();
  }

  // VoiceOver does not read a radio group's label, so each option repeats it as a hint.
  return (
    <Touchable
      {...viewProps}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={groupLabel}
      onPress={handlePress}
    />
  );
}
