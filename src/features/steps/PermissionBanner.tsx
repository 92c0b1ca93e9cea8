import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../shared/components";
import type { Permission } from "./usePermission";

/** Renders nothing unless the permission is denied or unreadable. */
export function PermissionBanner({ permission }: { permission: Permission }): ReactNode {
  const { t } = useTranslation();
  const { kind, status, openSettings } = permission;
  if (status === "granted" || status === "undetermined") {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={kind === "camera" ? "no-photography" : "mic-off"}
      title={t(`tools.permission.${kind}.${status === "failed" ? "failed" : "denied"}`)}
      message={t("tools.permission.message")}
      action={{ label: t("common.openSettings"), onPress: openSettings }}
    />
  );
}
