import { Box, Group, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { usePageTitle } from "../hooks/usePageTitle.ts";

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
}

/** The page's only `h1`. Also sets the document title. */
export function PageHeader({ title, description, actions }: PageHeaderProps): ReactNode {
  usePageTitle(title);
  return (
    <Group justify="space-between" gap="sm" mb="md">
      {/* The title takes the free width of a shared line. On a line of their own, the actions fill it. */}
      <Box
        flex={{ base: "999 1 14rem", sm: "999 1 auto", lg: "999 1 16rem" }}
        miw={0}
        style={{ overflowWrap: "anywhere" }}
      >
        <Title lts="-0.02em" textWrap="balance">
          {title}
        </Title>
        {description && (
          <Text c="dimmed" size="sm">
            {description}
          </Text>
        )}
      </Box>
      {actions && (
        <Group gap="sm" flex="1 1 auto" grow preventGrowOverflow={false}>
          {actions}
        </Group>
      )}
    </Group>
  );
}
