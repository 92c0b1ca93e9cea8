import { notifications } from "@mantine/notifications";
import { mdiCheck, mdiExclamationThick } from "@mdi/js";
import { getErrorMessage } from "../api/errorMessages.ts";
import { Icon } from "./Icon.tsx";

const closeButtonProps = { "aria-label": "Dismiss" };

export function showSuccess(message: string): void {
  notifications.show({ message, role: "status", icon: <Icon path={mdiCheck} size={18} />, closeButtonProps });
}

/** Shows a failed action that has no form or dialog to hold an ErrorAlert. */
export function showError(error: unknown): void {
  notifications.show({
    message: getErrorMessage(error),
    color: "var(--color-danger)",
    icon: <Icon path={mdiExclamationThick} size={18} />,
    autoClose: false,
    closeButtonProps,
  });
}
