import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "../theme";
import { LOGO_GEOMETRY } from "../theme/logoGeometry";

const { viewBoxSize, tileRadius, phonePath, phoneStrokeWidth, tickPath, tickStrokeWidth } = LOGO_GEOMETRY;

export function Logo({ size }: { size?: number }): ReactNode {
  const { colors, sizes } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size ?? sizes.logo} height={size ?? sizes.logo} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Rect width={viewBoxSize} height={viewBoxSize} rx={tileRadius} fill={colors.logoTile} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={phonePath} stroke={colors.logoOutline} strokeWidth={phoneStrokeWidth} />
          <Path d={tickPath} stroke={colors.accent} strokeWidth={tickStrokeWidth} />
        </G>
      </Svg>
    </View>
  );
}
