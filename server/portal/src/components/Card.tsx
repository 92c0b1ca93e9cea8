import { Group, Paper, Title, type PaperProps } from "@mantine/core";
import type { ReactNode } from "react";

interface CardProps extends PaperProps {
  title?: string;
  /** Shown opposite `title`. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, actions, children, ...paperProps }: CardProps): ReactNode {
  return (
    <Paper radius="lg" shadow="sm" p="lg" {...paperProps}>
      {title && (
        <Group justify="space-between" gap="xs" mb="sm">
          <Title order={2}>{title}</Title>
          {actions}
        </Group>
      )}
      {children}
    </Paper>
  );
}
