import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import logoUrl from "../assets/logo.svg";

/** The logo mark and the product name. `size` is the mark's width in pixels. */
export function Logo({ size = 36 }: { size?: number }): ReactNode {
  return (
    <Group gap={size * 0.3} wrap="nowrap">
      <img src={logoUrl} alt="" width={size} height={size} />
      <Text span fz={size * 0.54} fw={600}>
        Gradebench
      </Text>
    </Group>
  );
}
