import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { useTheme, type Tone } from "../theme";

const CHECKLIST_ROW_OFFSETS = [55, 81, 107];

/** Every illustration is a phone with a badge. Badge paths are relative to the badge's center. */
const ILLUSTRATIONS = {
  noEvaluations: { tone: "success", badgePath: "M-9 0H9M0-9V9" },
  noSearchMatch: { tone: "info", badgePath: "M3.5 3.5L9 9M5-2a7 7 0 1 1-14 0a7 7 0 1 1 14 0" },
  error: { tone: "warning", badgePath: "M0-10V2M0 9.5V10" },
  dataRemoved: { tone: "success", badgePath: "M-9 1l6 6L9-6" },
} satisfies Record<string, { tone: Tone; badgePath: string }>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors, sizes, tones } = useTheme();
  const { isShort } = useCompactLayout();
  const { tone, badgePath } = ILLUSTRATIONS[name];
  const size = isShort ? sizes.illustrationCompact : sizes.illustration;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 168 168">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={84} cy={84} r={78} fill={tones[tone].background} />
          <Rect
            x={47}
            y={19}
            width={74}
            height={130}
            rx={14}
            fill={colors.card}
            stroke={colors.primary}
            strokeWidth={3}
          />
          <Path d="M75 29.5h18" stroke={colors.primary} strokeWidth={5} />
          {name === "dataRemoved" ? (
            <Path
              d="M84 58l19 7v15c0 12-8 20-19 25-11-5-19-13-19-25V65z"
              fill={tones.success.background}
              stroke={colors.primary}
              strokeWidth={3}
            />
          ) : (
            CHECKLIST_ROW_OFFSETS.map((offsetY) => (
              <G key={offsetY}>
                <Circle cx={66} cy={offsetY} r={7} stroke={colors.primary} strokeOpacity={0.45} strokeWidth={2.5} />
                <Path d={`M83 ${offsetY}h22`} stroke={colors.divider} strokeWidth={6} />
              </G>
            ))
          )}
          <G transform="translate(125 127)">
            <Circle r={21} fill={colors.accent} />
            <Path d={badgePath} stroke={colors.onHeader} strokeWidth={4} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
