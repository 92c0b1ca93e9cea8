import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, FadeInView, GradeBadge, StatusPill } from "../../shared/components";
import { DeviceIdentity } from "../../shared/components/record/DeviceIdentity";
import { ResultCounts } from "../../shared/components/record/ResultCounts";
import { UploadStatusText } from "../../shared/components/record/UploadStatusText";
import type { RecordViewModel } from "../../shared/record/recordViewModel";
import { useTheme } from "../../shared/theme";
import { useSessionDetailStyles } from "./sessionDetailStyles";

const BADGE_INITIAL_SCALE = 1.5;

export function RecordOverviewCard({
  record,
  isAnimated,
}: {
  record: RecordViewModel;
  isAnimated: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useSessionDetailStyles();
  const { durations } = useTheme();
  const { session } = record;
  const badge = <GradeBadge size="large" status={session.status} grade={session.grade} />;
  // The delay lets the screen transition finish first.
  const animatedBadge = (
    <FadeInView delayMs={durations.long} initialScale={BADGE_INITIAL_SCALE}>
      {badge}
    </FadeInView>
  );

  return (
    <Card>
      <DeviceIdentity record={record} leading={isAnimated ? animatedBadge : badge} />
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
