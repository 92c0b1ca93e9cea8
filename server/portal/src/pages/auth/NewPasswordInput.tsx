import { PasswordInput, type PasswordInputProps } from "@mantine/core";
import type { ReactNode } from "react";
import { MIN_PASSWORD_LENGTH } from "../../../../src/domain/staffSchemas.ts";

export function NewPasswordInput(props: PasswordInputProps): ReactNode {
  return (
    <PasswordInput
      label="New password"
      description={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
      autoComplete="new-password"
      {...props}
    />
  );
}
