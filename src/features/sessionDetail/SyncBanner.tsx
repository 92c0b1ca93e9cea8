import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, FadeInView } from "../../shared/components";
import { RevocationBanner } from "../../shared/components/record/RevocationBanner";
import type { Session, UnsyncedCounts } from "../../shared/domain/session";
import { useIsConnected } from "../../shared/hooks/useIsConnected";
import { usePairing } from "../../shared/hooks/usePairing";

const BANNER_INITIAL_SCALE = 0.94;

interface SyncBannerProps {
  session: Session;
  counts: UnsyncedCounts;
  /** The server has every record on this device, with every photo. */
  isFullySynced: boolean;
}

/** Shows a revocation and, on a customer's device, whether every record is synced. */
export function SyncBanner({ session, counts, isFullySynced }: SyncBannerProps): ReactNode {
  const { t } = useTranslation();
  const { isRevoked, pairingKind } = usePairing();
  const isConnected = useIsConnected();

  function getWaitMessage(): string {
    if (session.syncState === "synced") {
      // "Sync now" cannot upload the records of an earlier pairing.
      return t(counts.unsyncedCount === 0 ? "sessionDetail.wait.outOfScopeRecords" : "sessionDetail.wait.otherRecords");
    }
    if (session.syncErrorCode === "photo_missing") {
      return t("sessionDetail.wait.photoMissing");
    }
    if (!isConnected) {
      return t("sessionDetail.wait.offline");
    }
    return t(session.syncState === "failed" ? "sessionDetail.wait.failed" : "sessionDetail.wait.uploading");
  }

  if (isRevoked && !isFullySynced) {
    return <RevocationBanner counts={counts} />;
  }
  if (pairingKind === "store_unit") {
    return null;
  }
  if (!isFullySynced) {
    const icon = isConnected ? "cloud-upload" : "cloud-off";
    return <Banner tone="warning" icon={icon} title={t("sessionDetail.wait.title")} message={getWaitMessage()} />;
  }
  // The message names no photo, because a receipt does not distinguish a stored photo from one that a manager removed.
  return (
    <FadeInView initialScale={BANNER_INITIAL_SCALE}>
      <Banner
        tone="success"
        icon="verified-user"
        title={t("sessionDetail.saved.title", { recordNumber: session.recordNumber })}
        message={t("sessionDetail.saved.message")}
      />
    </FadeInView>
  );
}
