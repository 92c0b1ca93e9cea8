import { Button, PasswordInput, Stack } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { passwordChangeSchema } from "../../../../src/domain/staffSchemas.ts";
import { api, getResponseData, hasErrorCode } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { ErrorAlert } from "../../components/ErrorAlert.tsx";
import { showSuccess } from "../../components/notifications.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { useSession } from "../../session/useSession.ts";
import { NewPasswordInput } from "./NewPasswordInput.tsx";

export function ChangePasswordPage(): ReactNode {
  const { user } = useSession();
  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    validate: schemaResolver(passwordChangeSchema, { sync: true }),
  });
  const changePassword = useMutation({
    mutationFn: (body: typeof form.values) => getResponseData(api.POST("/portal/api/auth/change-password", { body })),
    onSuccess: () => {
      form.reset();
      showSuccess("Your password was changed.");
    },
    onError: (error) => {
      if (hasErrorCode(error, "credentials_invalid"))
        form.setFieldError("currentPassword", "That isn’t your current password.");
    },
  });

  return (
    <>
      <PageHeader title="Change password" description="You stay signed in here and are signed out everywhere else." />
      <Card maw={480}>
        <form noValidate onSubmit={form.onSubmit((values) => changePassword.mutate(values))}>
          <Stack>
            {/* Password managers use this field to select the entry to update. */}
            <input hidden readOnly autoComplete="username" value={user.email} />
            <PasswordInput
              label="Current password"
              autoComplete="current-password"
              {...form.getInputProps("currentPassword")}
            />
            <NewPasswordInput {...form.getInputProps("newPassword")} />
            {!hasErrorCode(changePassword.error, "credentials_invalid") && <ErrorAlert error={changePassword.error} />}
            <Button type="submit" mr="auto" loading={changePassword.isPending}>
              Change password
            </Button>
          </Stack>
        </form>
      </Card>
    </>
  );
}
