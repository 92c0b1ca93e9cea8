import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button } from "../../shared/components";
import type { RemoteSessions } from "../../shared/hooks/useRemoteSessions";
import { useHomeStyles } from "./homeStyles";

export function RemoteListFooter({ remote }: { remote: RemoteSessions }): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  return (
    <View style={styles.listFooter}>
      {remote.hasFailed && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t("home.remoteFailed")}
        </AppText>
      )}
      {remote.hasOlderSessions && (
        <Button
          variant="surface"
          icon="cloud-download"
          label={t("home.loadOlder")}
          isLoading={remote.isLoading}
          onPress={remote.loadOlderSessions}
        />
      )}
    </View>
  );
}
