import { Alert, type AlertProps } from "@mantine/core";
import { mdiAlertOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { Icon } from "./Icon.tsx";

export function WarningAlert({ icon = mdiAlertOutline, ...alertProps }: AlertProps & { icon?: string }): ReactNode {
  return <Alert color="warning" icon={<Icon path={icon} />} {...alertProps} />;
}
