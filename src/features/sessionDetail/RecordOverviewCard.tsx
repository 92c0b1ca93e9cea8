import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, GradeBadge, StatusPill } from "../../shared/components";
import { DeviceIdentity } from "../../shared/components/record/DeviceIdentity";
import { ResultCounts } from "../../shared/components/record/ResultCounts";
import { UploadStatusText } from "../../shared/components/record/UploadStatusText";
import type { RecordViewModel } from "../../shared/record/recordViewModel";
import { useSessionDetailStyles } from "./sessionDetailStyles";

export function RecordOverviewCard({ record }: { record: RecordViewModel }): ReactNode {
  const { t } = useTranslation();
  const styles = useSessionDetailStyles();
  const { session } = record;
  return (
    <Card>
      <DeviceIdentity
        record={record}
        leading={<GradeBadge size="large" status={session.status} grade={session.grade} />}
      />
      {session.cancelReason !== null && (
        <AppText>
          {t("record.labelledValue", { label: t("summary.cancel.reason"), value: session.cancelReason })}
        </AppText>
      )}
      <View style={styles.byline}>
        <AppText variant="caption" color="textSecondary" style={styles.bylineText}>
          {`${record.reportingTimeText} · ${session.technicianName}`}
        </AppText>
        <StatusPill kind="sync" value={session.syncState} />
      </View>
      {session.syncState !== "synced" && <UploadStatusText session={session} />}
      <ResultCounts record={record} />
    </Card>
  );
}
