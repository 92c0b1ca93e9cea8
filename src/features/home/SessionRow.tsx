import type { TFunction } from "i18next";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { Card, GradeBadge, ListRow, StatusPill } from "../../shared/components";
import { UploadStatusText } from "../../shared/components/record/UploadStatusText";
import type { SessionListItem } from "../../shared/domain/session";
import { getReportingTime } from "../../shared/domain/sessionProgress";
import { countElapsedDays, formatStoreTime } from "../../shared/domain/storeTime";
import { usePairing } from "../../shared/hooks/usePairing";
import { useHomeStyles } from "./homeStyles";

interface SessionRowProps {
  session: SessionListItem;
  currentTimestamp: string;
}

function formatRowTime(
  { session, currentTimestamp }: SessionRowProps,
  timeZone: string,
  t: TFunction,
  language: string,
): string {
  const timestamp = getReportingTime(session);
  const elapsedDayCount = countElapsedDays(timestamp, currentTimestamp, timeZone);
  if (elapsedDayCount === 1) {
    return t("home.yesterday");
  }
  return formatStoreTime(timestamp, elapsedDayCount === 0 ? "time" : "date", timeZone, language);
}

/** Shows no amount, because customers can see Home. */
export const SessionRow = memo(function SessionRow(props: SessionRowProps): ReactNode {
  const { session } = props;
  const { t, i18n } = useTranslation();
  const styles = useHomeStyles();
  const navigation = useAppNavigation();
  const timeText = formatRowTime(props, usePairing().timeZone, t, i18n.language);

  return (
    <Card variant="listItem" style={styles.row}>
      <ListRow
        title={session.deviceLabel}
        maxTitleLineCount={2}
        details={[`${t(`record.status.${session.status}`)} · ${timeText}`]}
        leading={<GradeBadge status={session.status} grade={session.grade} isFocusable={false} />}
        status={<StatusPill kind="sync" value={session.syncState} />}
        onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
      >
        {session.syncState !== "synced" && <UploadStatusText session={session} />}
      </ListRow>
    </Card>
  );
});
