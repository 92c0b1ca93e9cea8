import { Button, Stack } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { hasErrorCode, type ErrorCode } from "../api/client.ts";
import type { Tone } from "../theme/theme.ts";
import { Dialog, DialogActions } from "./Dialog.tsx";
import { ErrorAlert } from "./ErrorAlert.tsx";
import { WarningAlert } from "./WarningAlert.tsx";

export interface FormDialogProps {
  title: string;
  submitLabel: string;
  submitTone?: Tone;
  mutation: { isPending: boolean; error: Error | null };
  /** An error that the caller shows beside its field instead. */
  fieldErrorCode?: ErrorCode;
  /** While true, Escape and the close button ask before discarding the input. */
  isDirty?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog with fields, the error of a failed save, and Cancel and submit buttons. */
export function FormDialog(props: FormDialogProps): ReactNode {
  const { title, submitLabel, submitTone, mutation, fieldErrorCode, isDirty, onSubmit, onClose, children } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isFieldError = fieldErrorCode !== undefined && hasErrorCode(mutation.error, fieldErrorCode);
  return (
    <Dialog title={title} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          setIsConfirmingDiscard(false);
          onSubmit();
        }}
      >
        <Stack>
          {children}
          {!isFieldError && <ErrorAlert error={mutation.error} />}
          {isConfirmingDiscard && <WarningAlert>Your changes aren’t saved. Discard them?</WarningAlert>}
          <DialogActions>
            {/* The key remounts the button, so that autoFocus scrolls the question into view. */}
            <Button
              key={String(isConfirmingDiscard)}
              autoFocus={isConfirmingDiscard}
              variant="default"
              onClick={onClose}
            >
              {isConfirmingDiscard ? "Discard" : "Cancel"}
            </Button>
            <Button type="submit" color={submitTone} loading={mutation.isPending}>
              {submitLabel}
            </Button>
          </DialogActions>
        </Stack>
      </form>
    </Dialog>
  );
}
