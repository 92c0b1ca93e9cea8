import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Grade, SessionStatus } from "../domain/enums";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { getStatusAppearance, GRADE_TONES } from "./statusAppearance";
import { Tile, type TileProps } from "./Tile";

interface GradeBadgeProps extends Pick<TileProps, "size"> {
  status: SessionStatus;
  grade: Grade | null;
  /** Set to false inside a pressable row, because TalkBack omits a focusable child from the row's text. */
  isFocusable?: boolean;
}

/** Shows the grade of a completed session, and the status of any other session, whose grade is only a draft. */
export function GradeBadge({ status, grade, size, isFocusable = true }: GradeBadgeProps): ReactNode {
  const { t } = useTranslation();

  if (status !== "completed" || grade === null) {
    const { label, icon, tone } = getStatusAppearance({ kind: "session", value: status }, t);
    return (
      <View accessible={isFocusable} role="img" aria-label={label}>
        <IconTile icon={icon} tone={tone} size={size} />
      </View>
    );
  }

  const tone = GRADE_TONES[grade];
  return (
    <View accessible={isFocusable} role="img" aria-label={t(`status.gradeLabel.${grade}`)}>
      {grade === "parts" ? (
        <IconTile icon="handyman" tone={tone} size={size} />
      ) : (
        <Tile tone={tone} size={size}>
          <AppText variant={size === "large" ? "figure" : "badge"} color={tone} allowFontScaling={false}>
            {grade}
          </AppText>
        </Tile>
      )}
    </View>
  );
}
