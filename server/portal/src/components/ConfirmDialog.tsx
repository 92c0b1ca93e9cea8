import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import { FormDialog, type FormDialogProps } from "./FormDialog.tsx";

/** Asks before a destructive action. `children` is the text that states its consequence. */
export function ConfirmDialog({ children, ...dialogProps }: FormDialogProps): ReactNode {
  return (
    <FormDialog submitTone="danger" {...dialogProps}>
      <Text c="dimmed">{children}</Text>
    </FormDialog>
  );
}
