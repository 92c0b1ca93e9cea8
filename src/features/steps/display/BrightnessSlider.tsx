import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, FieldMessage, Icon } from "../../../shared/components";
import { MIN_BRIGHTNESS_LEVEL } from "../../../shared/device/brightness";
import { useTheme } from "../../../shared/theme";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { useDisplayStyles } from "./displayStyles";
import { useBrightness } from "./useBrightness";

const MIN_PERCENT = MIN_BRIGHTNESS_LEVEL * 100;
const MAX_PERCENT = 100;

export function BrightnessSlider({ buffer }: { buffer: ReadingsBuffer<"display"> }): ReactNode {
  const { t } = useTranslation();
  const styles = useDisplayStyles();
  const { colors, sizes } = useTheme();
  const { initialPercent, percent, hasFailed, changePercent } = useBrightness(buffer);
  const percentText = percent === undefined ? "" : `${percent}%`;

  return (
    <>
      <View>
        <View style={styles.brightnessHeading}>
          <AppText variant="bodyStrong">{t("tools.display.brightness")}</AppText>
          <AppText isTabular color="textSecondary">
            {hasFailed ? t("tools.unknown") : percentText}
          </AppText>
        </View>
        <View style={styles.sliderRow}>
          <Icon name="brightness-low" size={sizes.iconMedium} color="textSecondary" />
          {/* `value` only positions the thumb. Passing the dragged value back would make the thumb jitter. */}
          <Slider
            aria-label={t("tools.display.brightness")}
            aria-valuemin={MIN_PERCENT}
            aria-valuemax={MAX_PERCENT}
            aria-valuenow={percent ?? MIN_PERCENT}
            value={initialPercent ?? MIN_PERCENT}
            minimumValue={MIN_PERCENT}
            maximumValue={MAX_PERCENT}
            step={1}
            tapToSeek
            thumbSize={sizes.icon}
            thumbTintColor={colors.primary}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            onValueChange={(value) => void changePercent(Math.round(value))}
            style={styles.slider}
          />
          <Icon name="brightness-high" size={sizes.iconMedium} color="textSecondary" />
        </View>
      </View>
      {hasFailed && <FieldMessage tone="warning" message={t("tools.display.brightnessFailed")} />}
    </>
  );
}
