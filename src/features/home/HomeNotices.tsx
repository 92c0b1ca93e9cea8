import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../shared/components";
import { RevocationBanner } from "../../shared/components/record/RevocationBanner";
import type { Session } from "../../shared/domain/session";
import { useIsConnected } from "../../shared/hooks/useIsConnected";
import { useManualSync } from "../../shared/hooks/useManualSync";
import { usePairing } from "../../shared/hooks/usePairing";
import { useUnpairing } from "../../shared/hooks/useUnpairing";
import { useHomeStyles } from "./homeStyles";
import { OpenSessionCard } from "./OpenSessionCard";
import type { SessionCountsState } from "./useSessionCounts";

interface HomeNoticesProps {
  counts: SessionCountsState;
  openSession: Session | null;
}

/** Renders the sync notice with the highest priority, if any. */
function SyncBanner({ counts, openSession }: HomeNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { isRevoked, pairingKind } = usePairing();
  const isConnected = useIsConnected();
  const syncNow = useManualSync();
  const unpairDevice = useUnpairing();
  const canUnpair = pairingKind === "customer_device" && counts.isFullySynced && openSession === null;
  const unpairAction = { label: t("sync.removeStoreData"), onPress: unpairDevice };

  if (isRevoked) {
    return <RevocationBanner counts={counts} secondaryAction={canUnpair ? unpairAction : undefined} />;
  }
  if (counts.unsyncedCount > 0) {
    return (
      <Banner
        tone="warning"
        icon={isConnected ? "cloud-upload" : "cloud-off"}
        title={t("home.unsyncedTitle", { count: counts.unsyncedCount })}
        message={t(`home.unsyncedMessage.${pairingKind}`)}
        action={{ label: t("sync.syncNow"), icon: "sync", onPress: syncNow }}
      />
    );
  }
  if (!isConnected) {
    return <Banner tone="neutral" icon="cloud-off" title={t("home.offlineTitle")} message={t("home.offlineMessage")} />;
  }
  if (canUnpair && counts.hasLocalSessions) {
    return (
      <Banner
        tone="success"
        icon="verified-user"
        title={t("home.allSyncedTitle")}
        message={t("sync.removeStoreDataHint")}
        action={unpairAction}
      />
    );
  }
  return null;
}

export function HomeNotices({ counts, openSession }: HomeNoticesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const { isRevoked } = usePairing();
  return (
    <View style={styles.notices}>
      <SyncBanner counts={counts} openSession={openSession} />
      {counts.outOfScopeCount > 0 && (
        <Banner
          tone="warning"
          icon="store"
          title={t("sync.outOfScopeTitle", { count: counts.outOfScopeCount })}
          message={t(isRevoked ? "sync.revoked.outOfScopeMessage" : "sync.outOfScopeMessage")}
        />
      )}
      {openSession !== null && <OpenSessionCard session={openSession} />}
    </View>
  );
}
