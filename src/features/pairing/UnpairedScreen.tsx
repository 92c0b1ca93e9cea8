import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  Footer,
  LoadingState,
  Screen,
  ScreenHeader,
} from "../../shared/components";
import { useAnnouncement } from "../../shared/hooks/useAnnouncement";
import { usePairingStyles } from "./pairingStyles";
import { useUnpairingResult } from "./useUnpairingResult";

/** Confirms that the store's data is gone. It never calls the device safe to erase: an account lock may still be on. */
export function UnpairedScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = usePairingStyles();
  const { unpairing, retryDeletion, dismissResult } = useUnpairingResult();
  const header = <ScreenHeader title={t("common.appName")} />;
  useAnnouncement(unpairing?.status === "succeeded" ? t("pairing.unpaired.title") : undefined);

  if (unpairing?.status !== "succeeded") {
    return (
      <Screen header={header}>
        {unpairing?.status === "failed" ? (
          <ErrorState
            title={t("pairing.unpaired.failedTitle")}
            message={t("pairing.unpaired.failedMessage")}
            onRetry={retryDeletion}
          />
        ) : (
          <LoadingState label={t("pairing.unpaired.running")} />
        )}
      </Screen>
    );
  }

  const footer = (
    <Footer>
      <Button label={t("common.done")} onPress={dismissResult} />
    </Footer>
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.result}>
        <EmptyState
          illustration="dataRemoved"
          title={t("pairing.unpaired.title")}
          message={t("pairing.unpaired.message")}
        />
        {unpairing.pairingKind === "customer_device" && (
          <Banner
            tone="warning"
            icon="lock-person"
            title={t("pairing.unpaired.reminderTitle")}
            message={t("pairing.unpaired.reminderMessage")}
          />
        )}
      </View>
    </Screen>
  );
}
