import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "..";
import { useAppNavigation } from "../../../navigation/routes";
import type { UnsyncedCounts } from "../../domain/session";
import { countAllUnsynced } from "../../domain/sessionProgress";
import type { ButtonAction } from "../Button";

interface RevocationBannerProps {
  counts: UnsyncedCounts;
  secondaryAction?: ButtonAction;
}

export function RevocationBanner({ counts, secondaryAction }: RevocationBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = countAllUnsynced(counts);
  return (
    <Banner
      tone="danger"
      icon="link-off"
      title={t("errors.code.revoked")}
      message={count > 0 ? t("sync.revoked.unsynced", { count }) : t("sync.revoked.allSynced")}
      action={{ label: t("sync.revoked.pairAgain"), onPress: () => navigation.navigate("PairingRenewal") }}
      secondaryAction={secondaryAction}
    />
  );
}
