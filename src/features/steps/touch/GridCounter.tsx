import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../shared/components";
import { countTouchedCells, TOUCH_CELL_COUNT } from "../../../shared/domain/touchGrid";
import { useStepStyles } from "../stepStyles";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { EMPTY_CELL_MAP } from "./cellMap";

interface GridCounterProps extends Pick<ReadingsBuffer<"touch">, "readingsStore"> {
  onClose(): void;
}

/** It is a close button for screen readers only. A touch on it fills the cell underneath. */
export function GridCounter({ readingsStore, onClose }: GridCounterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const touchedCount = useStore(readingsStore, ({ cellMap = EMPTY_CELL_MAP }) => countTouchedCells(cellMap));
  const counts = { touchedCount, cellCount: TOUCH_CELL_COUNT };

  return (
    <View
      accessible
      role="button"
      aria-label={t("tools.touch.closeGrid", counts)}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onClose}
      onAccessibilityTap={onClose}
      onAccessibilityEscape={onClose}
      style={styles.fullScreenHint}
    >
      <AppText isTabular variant="title" color="onHeader" align="center">
        {t("tools.touch.gridProgress", counts)}
      </AppText>
      <AppText variant="caption" color="onHeader" align="center">
        {t("tools.longPressHint")}
      </AppText>
    </View>
  );
}
