import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme, type Tone } from "../theme";

export interface TileProps {
  tone?: Tone;
  size?: "regular" | "large";
  isRound?: boolean;
}

/** The tinted square behind an icon or a grade letter. */
export function Tile({
  tone = "neutral",
  size = "regular",
  isRound = false,
  children,
}: TileProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, styles[size], isRound && styles.round, { backgroundColor: tones[tone].background }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  tile: { alignItems: "center", justifyContent: "center" },
  regular: { width: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
  large: { width: sizes.tileLarge, height: sizes.tileLarge, borderRadius: radii.card },
  round: { borderRadius: radii.full },
}));
