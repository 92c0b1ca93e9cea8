import { ThemeIcon } from "@mantine/core";
import type { ReactNode } from "react";
import type { Tone } from "../theme/theme.ts";
import { Icon } from "./Icon.tsx";

export function IconTile({ icon, tone }: { icon: string; tone: Tone }): ReactNode {
  return (
    <ThemeIcon variant="light" color={tone} size={40} radius="sm">
      <Icon path={icon} />
    </ThemeIcon>
  );
}
