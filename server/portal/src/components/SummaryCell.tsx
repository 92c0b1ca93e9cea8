import { Box, Group, Text, ThemeIcon } from "@mantine/core";
import type { ReactNode } from "react";
import type { Tone } from "../theme/theme.ts";
import { Icon } from "./Icon.tsx";

interface SummaryCellProps {
  icon: string;
  tone?: Tone;
  title: ReactNode;
  caption?: ReactNode;
}

/** An icon tile, a title and a caption: the start of a table or list row. */
export function SummaryCell({ icon, tone = "neutral", title, caption }: SummaryCellProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon variant="light" color={tone} size={40} radius="sm">
        <Icon path={icon} />
      </ThemeIcon>
      <Box miw={0} style={{ overflowWrap: "anywhere" }}>
        <Text fw={600}>{title}</Text>
        {caption && (
          <Text size="xs" c="dimmed">
            {caption}
          </Text>
        )}
      </Box>
    </Group>
  );
}
