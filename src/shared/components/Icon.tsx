import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { useTheme, type ForegroundColor } from "../theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Hidden from screen readers: the enclosing control or adjacent text carries the label. */
export function Icon({ name, size, color = "text" }: IconProps): ReactNode {
  const { foregrounds, sizes } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size ?? sizes.icon} color={foregrounds[color]} />;
}
