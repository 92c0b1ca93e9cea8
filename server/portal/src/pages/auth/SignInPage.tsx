import { PasswordInput, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { Navigate, useLocation, type Location } from "react-router";
import { signInSchema } from "../../../../src/domain/staffSchemas.ts";
import { api, getResponseData } from "../../api/client.ts";
import { currentUserQuery } from "../../session/currentUser.ts";
import type { SignInState } from "../../session/RequireSignIn.tsx";
import { PublicLayout } from "../../shell/PublicLayout.tsx";
import { AuthForm } from "./AuthForm.tsx";

/** Returns to the requested page, unless it is the one on which another user's sign-in ended. */
function SignInRedirect({ userId, state }: { userId: string; state: SignInState | null }): ReactNode {
  const isOtherUser = state?.previousUserId !== undefined && state.previousUserId !== userId;
  if (!state || isOtherUser) return <Navigate to="/" replace />;
  return <Navigate to={state.returnLocation} state={state.returnLocation.state} replace />;
}

export function SignInPage(): ReactNode {
  // React Router does not type the history state; RequireSignIn sets it.
  const { state } = useLocation() as Location<SignInState | null>;
  const queryClient = useQueryClient();
  const { data: user, error: currentUserError } = useQuery(currentUserQuery);
  const form = useForm({
    initialValues: { email: "", password: "" },
    validate: schemaResolver(signInSchema, { sync: true }),
  });
  const signIn = useMutation({
    mutationFn: (body: typeof form.values) => getResponseData(api.POST("/portal/api/auth/sign-in", { body })),
  });

  // The cache may hold responses of the user whose sign-in ended.
  useEffect(() => queryClient.removeQueries({ type: "inactive" }), [queryClient]);

  if (user) return <SignInRedirect userId={user.id} state={state} />;
  return (
    <PublicLayout>
      <AuthForm
        title="Sign in"
        description={
          state?.previousUserId
            ? "You were signed out. Sign in to continue where you left off."
            : "Use the email address you were invited with."
        }
        submitLabel="Sign in"
        footnote="Forgot your password? Ask a manager."
        isSubmitting={signIn.isPending}
        error={signIn.error ?? currentUserError}
        onSubmit={form.onSubmit((values) => signIn.mutate(values))}
      >
        <TextInput label="Email" type="email" autoComplete="username" autoFocus {...form.getInputProps("email")} />
        <PasswordInput label="Password" autoComplete="current-password" {...form.getInputProps("password")} />
      </AuthForm>
    </PublicLayout>
  );
}
