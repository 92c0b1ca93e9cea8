import { Alert } from "@mantine/core";
import { mdiAlertCircleOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { getErrorMessage } from "../api/errorMessages.ts";
import { Icon } from "./Icon.tsx";

/** Shows a failed write. Renders nothing while `error` is null. */
export function ErrorAlert({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <Alert color="danger" icon={<Icon path={mdiAlertCircleOutline} />}>
      {getErrorMessage(error)}
    </Alert>
  );
}
