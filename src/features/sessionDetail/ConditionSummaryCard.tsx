import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, getStatusAppearance, Pill } from "../../shared/components";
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
      <View style={styles.pills}>
        {record.conditionChecks.map(({ key, result, text }) => (
          <Pill key={key} {...getStatusAppearance({ kind: "result", value: result ?? "na" }, t)} label={text} />
        ))}
      </View>
    </Card>
  );
}
