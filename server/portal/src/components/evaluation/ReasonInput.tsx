import { Textarea, type TextareaProps } from "@mantine/core";
import type { ReactNode } from "react";

export function ReasonInput(props: TextareaProps): ReactNode {
  return (
    <Textarea label="Reason" description="Kept in the record’s history." autosize minRows={2} maxRows={6} {...props} />
  );
}
