import type { ReactNode } from "react";
import { useTheme } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Tile, type TileProps } from "./Tile";

export function IconTile({ icon, tone = "neutral", size, isRound }: TileProps & { icon: IconName }): ReactNode {
  const { sizes } = useTheme();
  return (
    <Tile tone={tone} size={size} isRound={isRound}>
      <Icon name={icon} color={tone} size={size === "large" ? sizes.iconLarge : sizes.iconMedium} />
    </Tile>
  );
}
