import { Button, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { mdiLinkVariantOff } from "@mdi/js";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Link, useLocation } from "react-router";
import { ROLE_LABELS } from "../../../../src/domain/roles.ts";
import { passwordSetupSchema } from "../../../../src/domain/staffSchemas.ts";
import { api, getResponseData, hasErrorCode, type Schemas } from "../../api/client.ts";
import { getErrorMessage } from "../../api/errorMessages.ts";
import { Card } from "../../components/Card.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { StateMessage } from "../../components/StateMessage.tsx";
import { PublicLayout } from "../../shell/PublicLayout.tsx";
import { AuthForm } from "./AuthForm.tsx";
import { NewPasswordInput } from "./NewPasswordInput.tsx";

function PasswordLinkForm({ token, link }: { token: string; link: Schemas["PasswordLinkDetails"] }): ReactNode {
  const isInvitation = link.kind === "invitation";
  const form = useForm({
    initialValues: { name: link.name, password: "" },
    validate: schemaResolver(passwordSetupSchema, { sync: true }),
  });
  const redeemLink = useMutation({
    mutationFn: (values: typeof form.values) =>
      getResponseData(api.POST("/portal/api/password-links/redeem", { body: { token, ...values } })),
    // A document load drops the token from the history and the cached responses of any earlier user.
    onSuccess: () => window.location.replace(import.meta.env.BASE_URL),
  });

  return (
    <AuthForm
      title={isInvitation ? `Join ${link.organizationName}` : "Reset your password"}
      description={
        isInvitation
          ? `Your role is ${ROLE_LABELS[link.role]}. Check your name and choose a password.`
          : "Choose a new password. You’ll be signed out everywhere else."
      }
      submitLabel={isInvitation ? "Accept invitation" : "Save password"}
      isSubmitting={redeemLink.isPending || redeemLink.isSuccess}
      error={redeemLink.error}
      onSubmit={form.onSubmit((values) => redeemLink.mutate(values))}
    >
      <TextInput label="Email" autoComplete="username" value={link.email} readOnly />
      {isInvitation && <TextInput label="Your name" autoComplete="name" {...form.getInputProps("name")} />}
      <NewPasswordInput {...form.getInputProps("password")} />
    </AuthForm>
  );
}

/** Accepts an invitation or resets a password. The token is in the URL fragment, which no access log records. */
export function PasswordLinkPage(): ReactNode {
  const token = new URLSearchParams(useLocation().hash.slice(1)).get("token") ?? "";
  const linkQuery = useQuery({
    queryKey: ["passwordLink", token],
    queryFn: () => getResponseData(api.POST("/portal/api/password-links/lookup", { body: { token } })),
    // A refetch after redemption would report the link as used.
    staleTime: "static",
  });

  return (
    <PublicLayout>
      {hasErrorCode(linkQuery.error, "link_invalid") ? (
        <Card>
          <StateMessage
            icon={mdiLinkVariantOff}
            tone="warning"
            title="This link no longer works"
            description={getErrorMessage(linkQuery.error)}
            action={
              <Button component={Link} to="/sign-in" variant="default">
                Go to sign in
              </Button>
            }
          />
        </Card>
      ) : (
        <QueryState query={linkQuery}>
          {(link) => <PasswordLinkForm key={token} token={token} link={link} />}
        </QueryState>
      )}
    </PublicLayout>
  );
}
