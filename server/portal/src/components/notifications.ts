import { notifications } from "@mantine/notifications";
import { getErrorMessage } from "../api/errorMessages.ts";

const closeButtonProps = { "aria-label": "Dismiss" };

export function showSuccess(message: string): void {
  notifications.show({ message, role: "status", closeButtonProps });
}

/** Shows a failed action that has no form or dialog to hold an ErrorAlert. */
export function showError(error: unknown): void {
  notifications.show({
    message: getErrorMessage(error),
    color: "var(--color-danger)",
    autoClose: false,
    closeButtonProps,
  });
}
