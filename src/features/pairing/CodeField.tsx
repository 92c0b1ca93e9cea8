import { useState, type ComponentRef, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { AppText, FieldLabel, FieldMessage, IDENTIFIER_INPUT_PROPS } from "../../shared/components";
import { applyCodeInput, PAIRING_CODE_LENGTH } from "../../shared/domain/pairing";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { usePairingStyles } from "./pairingStyles";

const CELL_INDEXES = Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => index);
// A larger character would not fit its cell on a narrow screen.
const MAX_FONT_MULTIPLIER = 1.5;

interface CodeFieldProps {
  code: string;
  errorMessage?: string;
  onChangeCode(code: string): void;
  onSubmit(): void;
  ref: Ref<ComponentRef<typeof TextInput>>;
}

/** One text input drawn as a cell for each character, so that pasting and deleting work as in any field. */
export function CodeField({ code, errorMessage, onChangeCode, onSubmit, ref }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = usePairingStyles();
  const { isNarrow } = useCompactLayout();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, PAIRING_CODE_LENGTH - 1) : null;

  return (
    <View style={styles.codeField}>
      <FieldLabel label={t("pairing.code")} />
      <View>
        <View aria-hidden style={[styles.codeCells, isNarrow && styles.narrowCodeCells]}>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.codeCell,
                isNarrow && styles.narrowCodeCell,
                index === activeIndex && styles.activeCodeCell,
                errorMessage !== undefined && styles.invalidCodeCell,
              ]}
            >
              <AppText variant="code" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...IDENTIFIER_INPUT_PROPS}
          ref={ref}
          caretHidden
          aria-label={t("pairing.code")}
          accessibilityHint={errorMessage}
          value={code}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(text) => onChangeCode(applyCodeInput(code, text, errorMessage !== undefined))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          style={styles.codeInput}
        />
      </View>
      {errorMessage !== undefined && <FieldMessage tone="danger" message={errorMessage} />}
    </View>
  );
}
