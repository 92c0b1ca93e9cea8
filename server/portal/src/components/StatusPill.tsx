import { Badge } from "@mantine/core";
import type { ReactNode } from "react";
import { Icon } from "./Icon.tsx";
import { STATUSES, type Status } from "./statuses.ts";

interface StatusPillProps {
  status: Status;
  /** Replaces the status's word, as in "1 of 2 photos received". */
  label?: string;
}

export function StatusPill({ status, label = STATUSES[status].label }: StatusPillProps): ReactNode {
  const { tone, icon } = STATUSES[status];
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      leftSection={<Icon path={icon} size={14} />}
      h={24}
      miw="max-content"
      px={9}
      fz={12}
      fw={600}
      lts={0}
      tt="none"
    >
      {label}
    </Badge>
  );
}
