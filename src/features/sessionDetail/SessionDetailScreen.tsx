import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import {
  BackHeader,
  Banner,
  Button,
  ButtonRow,
  DoubleTapGuard,
  Footer,
  KeyValueCard,
  Screen,
} from "../../shared/components";
import { RecordMedia } from "../../shared/components/record/RecordMedia";
import { SessionLoader } from "../../shared/components/record/SessionLoader";
import { StepResultList } from "../../shared/components/record/StepResultList";
import type { Session } from "../../shared/domain/session";
import { countAllUnsynced } from "../../shared/domain/sessionProgress";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useManualSync } from "../../shared/hooks/useManualSync";
import { usePairing } from "../../shared/hooks/usePairing";
import { useRecordViewModel } from "../../shared/hooks/useRecordViewModel";
import { useRemoteSessions } from "../../shared/hooks/useRemoteSessions";
import { useScreenWakeLock } from "../../shared/hooks/useScreenWakeLock";
import { useUnpairing } from "../../shared/hooks/useUnpairing";
import { ConditionSummaryCard } from "./ConditionSummaryCard";
import { RecordOverviewCard } from "./RecordOverviewCard";
import { useSessionDetailStyles } from "./sessionDetailStyles";
import { SyncBanner } from "./SyncBanner";
import { useReportSharing } from "./useReportSharing";
import { useUnsyncedCounts } from "./useUnsyncedCounts";

interface SessionDetailProps {
  session: Session;
  /** Only the server has the session. */
  isRemote: boolean;
  isNewlyFinished: boolean;
}

function SessionDetail({ session, isRemote, isNewlyFinished }: SessionDetailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useSessionDetailStyles();
  const { isNarrow } = useCompactLayout();
  const { isRevoked, pairingKind } = usePairing();
  const record = useRecordViewModel(session);
  const counts = useUnsyncedCounts(session);
  const syncNow = useManualSync();
  const unpairDevice = useUnpairing();
  const shareReport = useReportSharing(record);
  const isFullySynced = counts !== undefined && countAllUnsynced(counts) === 0;
  const canSync = !isRemote && !isRevoked && counts !== undefined && counts.unsyncedCount > 0;
  const canRemoveStoreData = !isRemote && isFullySynced && pairingKind === "customer_device";
  const isSharingOnlyAction = isRemote || (counts !== undefined && !canSync && !canRemoveStoreData);
  // "Remove store data" is too long to share a narrow row with the full label.
  const shareLabel = t(isNarrow && canRemoveStoreData ? "sessionDetail.sharePdfShort" : "sessionDetail.sharePdf");
  // Uploads and retry timers stop when the screen locks.
  useScreenWakeLock(canSync);

  const footer = (
    <Footer>
      <DoubleTapGuard isEnabled={isNewlyFinished}>
        <ButtonRow>
          <Button
            grow={1}
            variant={isSharingOnlyAction ? "primary" : "secondary"}
            icon="ios-share"
            label={shareLabel}
            accessibilityLabel={t("sessionDetail.sharePdf")}
            onPress={shareReport}
            style={isNarrow && styles.compactShareButton}
          />
          {canSync && <Button grow={3} icon="sync" label={t("sync.syncNow")} onPress={syncNow} />}
          {canRemoveStoreData && <Button grow={3} label={t("sync.removeStoreData")} onPress={unpairDevice} />}
        </ButtonRow>
      </DoubleTapGuard>
    </Footer>
  );
  return (
    <Screen header={<BackHeader variant="close" title={t(`record.status.${session.status}`)} />} footer={footer}>
      {isRemote ? (
        <Banner
          tone="info"
          icon="cloud"
          title={t("sessionDetail.remote.title")}
          message={t("sessionDetail.remote.message")}
        />
      ) : (
        counts && <SyncBanner session={session} counts={counts} isFullySynced={isFullySynced} />
      )}
      <RecordOverviewCard record={record} isAnimated={isNewlyFinished} />
      <StepResultList record={record} />
      <RecordMedia record={record} />
      <ConditionSummaryCard record={record} />
      <KeyValueCard entries={record.fields} />
    </Screen>
  );
}

export function SessionDetailScreen({ route }: ScreenProps<"SessionDetail">): ReactNode {
  const { t } = useTranslation();
  const { sessionId, isNewlyFinished = false } = route.params;
  const remoteSession = useRemoteSessions().sessions.find(({ id }) => id === sessionId);
  return (
    <SessionLoader sessionId={sessionId} title={t("sessionDetail.title")} remoteSession={remoteSession}>
      {(session) => (
        <SessionDetail session={session} isRemote={session === remoteSession} isNewlyFinished={isNewlyFinished} />
      )}
    </SessionLoader>
  );
}
