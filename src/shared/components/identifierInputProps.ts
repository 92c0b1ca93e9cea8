import { Platform, type TextInputProps } from "react-native";

/** For codes and serials: a Latin keyboard without suggestions, whatever language the device's owner types in. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  keyboardType: Platform.OS === "android" ? "visible-password" : "ascii-capable",
} satisfies TextInputProps;
