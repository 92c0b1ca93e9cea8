import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card } from "../../shared/components";
import { ResultPill } from "../../shared/components/record/ResultPill";
import type { RecordViewModel } from "../../shared/record/recordViewModel";
import { useSessionDetailStyles } from "./sessionDetailStyles";

export function ConditionSummaryCard({ record }: { record: RecordViewModel }): ReactNode {
  const { t } = useTranslation();
  const styles = useSessionDetailStyles();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t("record.conditionTitle")}
      </AppText>
      {record.conditionChecks.map(({ key, result, text }) => (
        <View key={key} accessible role="group" aria-label={text} style={styles.pillRow}>
          <AppText color={result === null ? "textSecondary" : "text"} style={styles.pillRowText}>
            {t(`record.condition.${key}.title`)}
          </AppText>
          <ResultPill
            result={result}
            label={result === null ? t("status.notChecked") : t(`record.condition.${key}.${result}`)}
          />
        </View>
      ))}
    </Card>
  );
}
