import { Button, Stack, Text, Title } from "@mantine/core";
import type { ComponentProps, ReactNode } from "react";
import { Card } from "../../components/Card.tsx";
import { ErrorAlert } from "../../components/ErrorAlert.tsx";
import { usePageTitle } from "../../hooks/usePageTitle.ts";

interface AuthFormProps {
  title: string;
  description: string;
  submitLabel: string;
  footnote?: string;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: ComponentProps<"form">["onSubmit"];
  children: ReactNode;
}

export function AuthForm(props: AuthFormProps): ReactNode {
  const { title, description, submitLabel, footnote, isSubmitting, error, onSubmit, children } = props;
  usePageTitle(title);
  return (
    <Card p="xl">
      <form noValidate onSubmit={onSubmit}>
        <Stack>
          <Stack gap={4} style={{ overflowWrap: "anywhere" }}>
            <Title order={2} fz="xl" fw={700}>
              {title}
            </Title>
            <Text c="dimmed">{description}</Text>
          </Stack>
          {children}
          <ErrorAlert error={error} />
          <Button type="submit" h={48} mt={4} loading={isSubmitting}>
            {submitLabel}
          </Button>
          {footnote && (
            <Text size="xs" c="dimmed" ta="center">
              {footnote}
            </Text>
          )}
        </Stack>
      </form>
    </Card>
  );
}
