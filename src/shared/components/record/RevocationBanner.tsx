import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "..";
import { useAppNavigation } from "../../../navigation/routes";

export function RevocationBanner({ unsyncedCount }: { unsyncedCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="danger"
      icon="link-off"
      title={t("errors.code.revoked")}
      message={unsyncedCount > 0 ? t("sync.revoked.unsynced", { count: unsyncedCount }) : t("sync.revoked.allSynced")}
      action={{ label: t("sync.revoked.pairAgain"), onPress: () => navigation.navigate("PairingRenewal") }}
    />
  );
}
