import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../shared/components";
import { RevocationBanner } from "../../shared/components/record/RevocationBanner";
import type { Session, SessionCounts } from "../../shared/domain/session";
import { useIsConnected } from "../../shared/hooks/useIsConnected";
import { usePairing } from "../../shared/hooks/usePairing";

const SAVED_MESSAGE_KEYS_BY_PHOTO_COUNT = ["noPhoto", "onePhoto", "bothPhotos"] as const;

interface SyncBannerProps {
  session: Session;
  counts: SessionCounts;
  /** The server has every record on this device, with every photo. */
  isFullySynced: boolean;
}

/** Tells the technician whether a customer's device may leave the counter. */
export function SyncBanner({ session, counts, isFullySynced }: SyncBannerProps): ReactNode {
  const { t } = useTranslation();
  const { isRevoked, pairingKind } = usePairing();
  const isConnected = useIsConnected();

  function getWaitMessage(): string {
    if (session.syncState === "synced") {
      const message = t("sessionDetail.wait.otherRecords");
      // "Sync now" cannot upload the records of an earlier pairing.
      return counts.unsyncedCount === 0 && counts.outOfScopeCount > 0
        ? `${message} ${t("sync.outOfScopeMessage")}`
        : message;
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
    return <RevocationBanner unsyncedCount={counts.unsyncedCount + counts.outOfScopeCount} />;
  }
  if (pairingKind === "store_unit") {
    return null;
  }
  if (!isFullySynced) {
    const icon = isConnected ? "cloud-upload" : "cloud-off";
    return <Banner tone="warning" icon={icon} title={t("sessionDetail.wait.title")} message={getWaitMessage()} />;
  }
  const messageKey = SAVED_MESSAGE_KEYS_BY_PHOTO_COUNT[session.photos.length] ?? "bothPhotos";
  return (
    <Banner
      tone="success"
      icon="verified-user"
      title={t("sessionDetail.saved.title", { recordNumber: session.recordNumber })}
      message={`${t(`sessionDetail.saved.${messageKey}`)} ${t("sync.removeStoreDataHint")}`}
    />
  );
}
