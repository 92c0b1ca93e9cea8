import { Box, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";

interface SummaryCellProps {
  /** An icon, grade or avatar of 40 by 40 pixels. */
  tile: ReactNode;
  title: ReactNode;
  caption?: ReactNode;
}

/** The first cell of a DataTable row. */
export function SummaryCell({ tile, title, caption }: SummaryCellProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" align="start" miw="9rem">
      {tile}
      <Box miw={0} my="auto" style={{ overflowWrap: "anywhere" }}>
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
