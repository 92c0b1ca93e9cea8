import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { isConnectionError } from "../domain/appError";
import type { SessionListItem } from "../domain/session";
import { formatStoreTime } from "../domain/storeTime";
import { useIsConnected } from "./useIsConnected";
import { usePairing } from "./usePairing";
import { useRuntime } from "./useRuntime";

type UploadStatus =
  | { kind: "uploading"; text: string; fraction: number }
  | { kind: "failed"; text: string; retryText: string | null }
  | { kind: "waiting"; text: string };

/** Explains the sync state of an unsynced session. */
export function useUploadStatus(session: SessionListItem): UploadStatus {
  const { t, i18n } = useTranslation();
  const { isRevoked, timeZone } = usePairing();
  const isConnected = useIsConnected();
  const progress = useStore(useRuntime().uploadProgressStore, (state) =>
    state.progress?.sessionId === session.id ? state.progress : null,
  );

  function describeNextAttempt(): string {
    if (isRevoked) {
      return t("sync.waitingForPairing");
    }
    if (!isConnected) {
      return t("sync.waitingForConnection");
    }
    return session.nextRetryAt === null
      ? t("sync.queued")
      : t("sync.nextRetry", { time: formatStoreTime(session.nextRetryAt, "preciseTime", timeZone, i18n.language) });
  }

  if (progress !== null) {
    const { photoNumber, photoCount, fraction } = progress;
    const text = photoNumber === 0 ? t("sync.uploadingRecord") : t("sync.uploadingPhoto", { photoNumber, photoCount });
    return { kind: "uploading", text, fraction };
  }
  // After a revocation, a better connection would not resume the upload.
  if (session.syncErrorCode !== null && !(isRevoked && isConnectionError(session.syncErrorCode))) {
    const retryText = session.nextRetryAt === null ? null : describeNextAttempt();
    return { kind: "failed", text: t(`errors.code.${session.syncErrorCode}`), retryText };
  }
  return { kind: "waiting", text: describeNextAttempt() };
}
