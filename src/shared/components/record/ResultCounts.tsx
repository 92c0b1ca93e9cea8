import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, getStatusAppearance } from "..";
import { RESULTS } from "../../domain/enums";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import type { RecordViewModel } from "../../record/recordViewModel";
import { useTheme } from "../../theme";
import { useRecordStyles } from "./recordStyles";

export function ResultCounts({ record }: { record: RecordViewModel }): ReactNode {
  const { t } = useTranslation();
  const styles = useRecordStyles();
  const { tones } = useTheme();
  const { isNarrow } = useCompactLayout();
  return (
    <View style={styles.counts}>
      {RESULTS.map((result) => {
        const { tone } = getStatusAppearance({ kind: "result", value: result }, t);
        return (
          <View
            key={result}
            accessible
            style={[styles.count, !isNarrow && styles.equalWidth, { backgroundColor: tones[tone].background }]}
          >
            <AppText isTabular variant="title" color={tone}>
              {record.resultCounts[result]}
            </AppText>
            <AppText variant="caption" color={tone} align="center">
              {t(`record.resultCount.${result}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
