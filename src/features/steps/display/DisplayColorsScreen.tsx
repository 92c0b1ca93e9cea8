import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { ScreenProps } from "../../../navigation/routes";
import { AppText } from "../../../shared/components";
import { SessionLoader } from "../../../shared/components/record/SessionLoader";
import type { Session } from "../../../shared/domain/session";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useGoBack } from "../../../shared/hooks/useGoBack";
import { useStepStyles } from "../stepStyles";
import { useReadingsBuffer } from "../useReadingsBuffer";
import { COLOR_NAMES, ColorFill, type ColorName } from "./ColorFill";

const HINT_DURATION_MS = 2_000;

export function DisplayColorsScreen({ route }: ScreenProps<"DisplayColors">): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t("status.step.display")}>
      {(session) => <ColorSequence session={session} />}
    </SessionLoader>
  );
}

function ColorSequence({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const closeTool = useGoBack();
  const { readingsStore, reportReadings } = useReadingsBuffer(session, "display");
  const [colorName, setColorName] = useState<ColorName>(COLOR_NAMES[0]);
  const [hasHintExpired, setHasHintExpired] = useState(false);
  const colorNumber = COLOR_NAMES.indexOf(colorName) + 1;
  const nextColorName = COLOR_NAMES[colorNumber];
  const label = t("tools.display.colorProgress", {
    color: t(`tools.display.color.${colorName}`),
    colorNumber,
    colorCount: COLOR_NAMES.length,
  });
  useAnnouncement(label);

  useEffect(() => {
    const timer = setTimeout(() => setHasHintExpired(true), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    reportReadings({ viewedColorCount: Math.max(colorNumber, readingsStore.getState().viewedColorCount ?? 0) });
  }, [colorNumber, readingsStore, reportReadings]);

  // Not a Touchable, whose pressed feedback would alter the color under inspection.
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t("tools.display.tapHint")}
      onAccessibilityEscape={closeTool}
      onPress={nextColorName === undefined ? closeTool : () => setColorName(nextColorName)}
      onLongPress={closeTool}
      style={styles.fullScreenTool}
    >
      <ColorFill colorName={colorName} />
      {colorNumber === 1 && !hasHintExpired && (
        <View style={styles.fullScreenHint}>
          <AppText variant="heading" color="onHeader" align="center">
            {t("tools.display.tapHint")}
          </AppText>
          <AppText variant="caption" color="onHeader" align="center">
            {t("tools.longPressHint")}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
