import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../shared/components";
import { RevocationBanner } from "../../shared/components/record/RevocationBanner";
import type { Session } from "../../shared/domain/session";
import { useIsConnected } from "../../shared/hooks/useIsConnected";
import { useManualSync } from "../../shared/hooks/useManualSync";
import { usePairing } from "../../shared/hooks/usePairing";
import type { SessionCountsState } from "../../shared/hooks/useSessionCounts";
import { useUnpairing } from "../../shared/hooks/useUnpairing";
import { useHomeStyles } from "./homeStyles";
import { OpenSessionCard } from "./OpenSessionCard";

interface HomeNoticesProps {
  counts: SessionCountsState;
  openSession: Session | null;
}

/** The one sync notice that matters most, if any. */
function SyncBanner({ counts, openSession }: HomeNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { isRevoked, pairingKind } = usePairing();
  const isConnected = useIsConnected();
  const syncNow = useManualSync();
  const unpairDevice = useUnpairing();

  if (isRevoked) {
    return <RevocationBanner unsyncedCount={counts.unsyncedCount + counts.outOfScopeCount} />;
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
  if (pairingKind === "customer_device" && counts.isFullySynced && counts.hasLocalSessions && openSession === null) {
    return (
      <Banner
        tone="success"
        icon="verified-user"
        title={t("home.allSyncedTitle")}
        message={t("sync.removeStoreDataHint")}
        action={{ label: t("sync.removeStoreData"), onPress: unpairDevice }}
      />
    );
  }
  return null;
}

export function HomeNotices({ counts, openSession }: HomeNoticesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  return (
    <View style={styles.notices}>
      <SyncBanner counts={counts} openSession={openSession} />
      {counts.outOfScopeCount > 0 && (
        <Banner
          tone="warning"
          icon="store"
          title={t("sync.outOfScopeTitle", { count: counts.outOfScopeCount })}
          message={t("sync.outOfScopeMessage")}
        />
      )}
      {openSession !== null && <OpenSessionCard session={openSession} />}
    </View>
  );
}
