import { Button, Group, Text } from "@mantine/core";
import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import type { ReactNode } from "react";
import type { CursorPaging } from "../hooks/useCursorPaging.ts";
import { Icon } from "./Icon.tsx";

interface PagerProps {
  paging: CursorPaging;
  nextCursor: string | null;
}

/** Page controls of a list that is sorted newest first. Renders nothing for a single page. */
export function Pager({ paging, nextCursor }: PagerProps): ReactNode {
  const isFirstPage = paging.pageNumber === 1;
  if (isFirstPage && nextCursor === null) return null;
  return (
    <Group component="nav" aria-label="Pages" justify="space-between" gap="xs" mt="md" wrap="nowrap">
      <Button
        variant="default"
        leftSection={<Icon path={mdiChevronLeft} />}
        disabled={isFirstPage}
        onClick={paging.showPreviousPage}
      >
        Newer
      </Button>
      <Text size="sm" c="dimmed" aria-live="polite">
        Page {paging.pageNumber}
      </Text>
      <Button
        variant="default"
        rightSection={<Icon path={mdiChevronRight} />}
        disabled={nextCursor === null}
        onClick={() => {
          if (nextCursor !== null && nextCursor !== paging.cursor) paging.showNextPage(nextCursor);
        }}
      >
        Older
      </Button>
    </Group>
  );
}
