import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";
import { useAppNavigation } from "../../../navigation/routes";
import { AppText, Button, Card, TouchMap } from "../../../shared/components";
import { countTouchedCells, TOUCH_CELL_COUNT } from "../../../shared/domain/touchGrid";
import { useCompactLayout } from "../../../shared/hooks/useCompactLayout";
import { useDialog } from "../../../shared/hooks/useDialog";
import { useTheme } from "../../../shared/theme";
import type { StepToolProps } from "../stepToolProps";
import { useToolScale } from "../useToolScale";
import { EMPTY_CELL_MAP } from "./cellMap";
import { GestureCard } from "./GestureCard";
import { useTouchStyles } from "./touchStyles";

export function TouchTool({ session, buffer }: StepToolProps<"touch">): ReactNode {
  const { t } = useTranslation();
  const styles = useTouchStyles();
  const navigation = useAppNavigation();
  const { showDialog } = useDialog();
  const { sizes } = useTheme();
  const { isNarrow } = useCompactLayout();
  const mapWidth = sizes.touchMap * useToolScale();
  const cellMap = useStore(buffer.readingsStore, (readings) => readings.cellMap ?? EMPTY_CELL_MAP);
  const touchedCount = countTouchedCells(cellMap);
  const isFull = touchedCount === TOUCH_CELL_COUNT;

  function openGrid(): void {
    Keyboard.dismiss();
    navigation.navigate("TouchGrid", { sessionId: session.id, isRestart: isFull });
  }

  async function confirmRestart(): Promise<void> {
    const choice = await showDialog({
      tone: "warning",
      icon: "grid-off",
      title: t("tools.touch.restartTitle"),
      message: t("tools.touch.restartMessage"),
      actions: [
        { value: "cancel", label: t("common.cancel"), variant: "secondary" },
        { value: "restart", label: t("tools.touch.restartConfirm") },
      ],
    });
    if (choice === "restart") {
      openGrid();
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <TouchMap cellMap={cellMap} label={t("record.touchMap")} width={mapWidth} />
        <View style={styles.coverage}>
          <View accessible>
            <AppText variant="figure">{`${Math.round((touchedCount / TOUCH_CELL_COUNT) * 100)}%`}</AppText>
            <AppText variant={isNarrow ? "caption" : "body"} color="textSecondary">
              {t("record.readings.cellsTouched", { touchedCount, cellCount: TOUCH_CELL_COUNT })}
            </AppText>
          </View>
          {isFull ? (
            <Button
              variant="secondary"
              icon="refresh"
              label={t("tools.touch.restart")}
              onPress={() => void confirmRestart()}
            />
          ) : (
            <Button variant="tonal" icon="grid-on" label={t("tools.touch.openGrid")} onPress={openGrid} />
          )}
        </View>
      </Card>
      <GestureCard buffer={buffer} />
    </>
  );
}
