import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { appendSuggestion } from "../domain/suggestions";
import { createThemedStyles } from "../theme";
import { Chip } from "./Chip";

interface SuggestionChipsProps {
  suggestions: string[];
  text: string;
  onChangeText(text: string): void;
}

/** Phrases that one tap adds to a text field, for a device whose keyboard is foreign or hard to use. */
export function SuggestionChips({ suggestions, text, onChangeText }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          onPress={() => onChangeText(appendSuggestion(text, suggestion, t("record.listSeparator")))}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
}));
