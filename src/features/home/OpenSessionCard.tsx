import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { Card, GradeBadge, ListRow, StatusPill } from "../../shared/components";
import { UploadStatusText } from "../../shared/components/record/UploadStatusText";
import type { Session } from "../../shared/domain/session";
import { useHomeStyles } from "./homeStyles";
import { getProgressValues } from "./progressValues";
import { resumeSession } from "./resumeSession";

export function OpenSessionCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const navigation = useAppNavigation();
  const progressValues = getProgressValues(session, t);
  return (
    <Card variant="listItem" style={styles.openSessionCard}>
      <ListRow
        title={session.deviceLabel}
        details={[t("home.openSession.progress", progressValues), t("home.openSession.next", progressValues)]}
        leading={<GradeBadge status="in_progress" grade={null} isFocusable={false} />}
        status={<StatusPill kind="sync" value={session.syncState} />}
        onPress={() => resumeSession(navigation, session)}
      >
        {session.syncState === "failed" && <UploadStatusText session={session} />}
      </ListRow>
    </Card>
  );
}
