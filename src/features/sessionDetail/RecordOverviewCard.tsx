import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, FadeInView, GradeBadge, StatusPill } from "../../shared/components";
import { DeviceIdentity } from "../../shared/components/record/DeviceIdentity";
import { ResultCounts } from "../../shared/components/record/ResultCounts";
import { UploadStatusText } from "../../shared/components/record/UploadStatusText";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import type { RecordViewModel } from "../../shared/record/recordViewModel";
import { useTheme } from "../../shared/theme";
import { useSessionDetailStyles } from "./sessionDetailStyles";

const BADGE_INITIAL_SCALE = 1.5;

interface RecordOverviewCardProps {
  record: RecordViewModel;
  isAnimated: boolean;
}

export function RecordOverviewCard({ record, isAnimated }: RecordOverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useSessionDetailStyles();
  const { durations } = useTheme();
  const { isNarrow } = useCompactLayout();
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
      <View style={styles.syncStatus}>
        <View style={styles.pillRow}>
          <AppText variant="caption" color="textSecondary" style={styles.pillRowText}>
            {[record.reportingTimeText, session.technicianName].join(isNarrow ? "\n" : " · ")}
          </AppText>
          <StatusPill kind="sync" value={session.syncState} />
        </View>
        {session.syncState !== "synced" && <UploadStatusText session={session} />}
      </View>
      {session.cancelReason !== null && (
        <View accessible style={styles.cancelReason}>
          <AppText variant="caption" color="textSecondary">
            {t("summary.cancel.reason")}
          </AppText>
          <AppText>{session.cancelReason}</AppText>
        </View>
      )}
      {record.steps.some(({ result }) => result !== null) && <ResultCounts record={record} />}
    </Card>
  );
}
