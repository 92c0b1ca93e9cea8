import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { Card, GradeBadge, ListRow, StatusPill } from "../../shared/components";
import { UploadStatusText } from "../../shared/components/record/UploadStatusText";
import { STEP_KEYS } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { getStep } from "../../shared/domain/sessionProgress";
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
        maxTitleLineCount={2}
        details={[t("home.openSession.progress", progressValues), t("home.openSession.next", progressValues)]}
        leading={<GradeBadge status="in_progress" grade={null} isFocusable={false} />}
        status={<StatusPill kind="sync" value={session.syncState} />}
        onPress={() => resumeSession(navigation, session)}
      >
        <View aria-hidden style={styles.stepSegments}>
          {STEP_KEYS.map((stepKey) => (
            <View
              key={stepKey}
              style={[styles.stepSegment, getStep(session, stepKey).result !== null && styles.recordedStepSegment]}
            />
          ))}
        </View>
        {session.syncState === "failed" && <UploadStatusText session={session} />}
      </ListRow>
    </Card>
  );
}
