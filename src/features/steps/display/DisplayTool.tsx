import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useAppNavigation } from "../../../navigation/routes";
import { Button, Card } from "../../../shared/components";
import { useCompactLayout } from "../../../shared/hooks/useCompactLayout";
import { useTheme } from "../../../shared/theme";
import type { StepToolProps } from "../stepToolProps";
import { useToolScale } from "../useToolScale";
import { BrightnessSlider } from "./BrightnessSlider";
import { COLOR_NAMES, ColorFill, type ColorName } from "./ColorFill";
import { useDisplayStyles } from "./displayStyles";

/** These have no visible edge on the card in one of the themes. */
const OUTLINED_COLOR_NAMES: ColorName[] = ["white", "black", "gradient"];

export function DisplayTool({ session, buffer }: StepToolProps<"display">): ReactNode {
  const { t } = useTranslation();
  const styles = useDisplayStyles();
  const navigation = useAppNavigation();
  const { isShort } = useCompactLayout();
  const { sizes } = useTheme();
  const swatchHeight = useToolScale() * (isShort ? sizes.touchTarget : sizes.swatch);

  function openColors(): void {
    Keyboard.dismiss();
    navigation.navigate("DisplayColors", { sessionId: session.id });
  }

  return (
    <Card>
      <View aria-hidden style={[styles.swatches, { height: swatchHeight }]}>
        {COLOR_NAMES.map((colorName) => (
          <View
            key={colorName}
            style={[styles.swatch, OUTLINED_COLOR_NAMES.includes(colorName) && styles.swatchOutline]}
          >
            <ColorFill colorName={colorName} />
          </View>
        ))}
      </View>
      <Button variant="tonal" icon="fullscreen" label={t("tools.display.showColors")} onPress={openColors} />
      <BrightnessSlider buffer={buffer} />
    </Card>
  );
}
