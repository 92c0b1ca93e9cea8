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
        const count = record.resultCounts[result];
        // A count of zero is neutral, so that a record without a failure shows no red.
        const tone = count === 0 ? "neutral" : getStatusAppearance({ kind: "result", value: result }, t).tone;
        const regularWidth = result === "na" ? styles.longLabelCount : styles.shortLabelCount;
        return (
          <View
            key={result}
            accessible
            style={[
              styles.count,
              isNarrow ? styles.wrappingCount : regularWidth,
              { backgroundColor: tones[tone].background },
            ]}
          >
            <AppText isTabular variant="title" color={tone}>
              {count}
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
