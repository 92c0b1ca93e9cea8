import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SuggestionChips, TextField } from "../../shared/components";
import type { StepKey } from "../../shared/domain/enums";
import { MAX_LENGTHS } from "../../shared/domain/inputSchemas";
import { useStepStyles } from "./stepStyles";

interface NoteFieldProps extends Pick<ComponentProps<typeof TextField>, "ref"> {
  stepKey: StepKey;
  note: string;
  errorMessage: string | undefined;
  onChangeNote(note: string): void;
}

export function NoteField({ stepKey, note, errorMessage, onChangeNote, ref }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const suggestions: string[] = Object.values(t(`steps.suggestions.${stepKey}`, { returnObjects: true }));

  return (
    <View style={styles.note}>
      <TextField
        ref={ref}
        multiline
        isLabelHidden
        icon="edit"
        label={t("steps.note")}
        placeholder={t("steps.notePlaceholder")}
        counterLimit={MAX_LENGTHS.note}
        value={note}
        error={errorMessage}
        onChangeText={onChangeNote}
      />
      <SuggestionChips suggestions={suggestions} text={note} onChangeText={onChangeNote} />
    </View>
  );
}
