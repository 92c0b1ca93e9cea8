import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Card, Pill } from "../../../shared/components";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useCompactLayout } from "../../../shared/hooks/useCompactLayout";
import { ReadingFigure } from "../ReadingFigure";
import type { StepToolProps } from "../stepToolProps";
import { useBatteryStyles } from "./batteryStyles";
import { ChargeBar } from "./ChargeBar";
import { ChargeGauge } from "./ChargeGauge";
import { useBatteryStatus } from "./useBatteryStatus";

const STATE_ICONS = {
  waiting: "hourglass-empty",
  charging: "bolt",
  not_charging: "power-off",
  unknown: "battery-unknown",
} as const;

export function BatteryTool({ buffer }: StepToolProps<"battery">): ReactNode {
  const { t } = useTranslation();
  const styles = useBatteryStyles();
  const { isShort } = useCompactLayout();
  const status = useBatteryStatus(buffer);
  const state = status?.chargingState ?? "waiting";
  const stateLabel = t(`tools.battery.state.${state}`);
  const levelPercent = status?.levelPercent ?? undefined;
  const isIncomplete = state === "unknown" || status?.levelPercent === null;
  const Gauge = isShort ? ChargeBar : ChargeGauge;
  useAnnouncement(status && stateLabel);

  return (
    <Card style={[styles.card, isShort && styles.compactCard]}>
      <Gauge levelPercent={levelPercent ?? 0}>
        <ReadingFigure variant="display" label={t("tools.battery.level")} value={levelPercent} unit="%" />
      </Gauge>
      <Pill
        size="large"
        tone={state === "charging" ? "info" : "neutral"}
        icon={STATE_ICONS[state]}
        label={stateLabel}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(isIncomplete ? "tools.battery.unavailable" : "tools.battery.disclaimer")}
      </AppText>
    </Card>
  );
}
