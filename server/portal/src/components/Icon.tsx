import { rem } from "@mantine/core";
import type { ReactNode } from "react";

interface IconProps {
  /** A path exported by `@mdi/js`. */
  path: string;
  size?: number;
}

/** A decorative icon. The adjacent text or the control's `aria-label` carries the meaning. */
export function Icon({ path, size = 20 }: IconProps): ReactNode {
  return (
    <svg viewBox="0 0 24 24" style={{ width: rem(size), height: rem(size), flex: "none" }} aria-hidden>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
