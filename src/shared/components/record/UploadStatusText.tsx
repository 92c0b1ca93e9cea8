import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "..";
import type { SessionListItem } from "../../domain/session";
import { useUploadStatus } from "../../hooks/useUploadStatus";
import { useRecordStyles } from "./recordStyles";

/** Why an unsynced session is not synced: its upload progress, or its failure and the next attempt. */
export function UploadStatusText({ session }: { session: SessionListItem }): ReactNode {
  const styles = useRecordStyles();
  const status = useUploadStatus(session);
  return (
    <View style={styles.uploadStatus}>
      <AppText variant="caption" color={status.kind === "failed" ? "danger" : "textSecondary"}>
        {status.text}
      </AppText>
      {status.kind === "failed" && status.retryText !== null && (
        <AppText variant="caption" color="textSecondary">
          {status.retryText}
        </AppText>
      )}
      {status.kind === "uploading" && (
        <View
          role="progressbar"
          aria-label={status.text}
          aria-valuenow={Math.round(status.fraction * 100)}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.progressTrack}
        >
          <View style={[styles.progressFill, { width: `${status.fraction * 100}%` }]} />
        </View>
      )}
    </View>
  );
}
