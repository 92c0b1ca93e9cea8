import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button, ListRow, Pill } from "../../../shared/components";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useStepStyles } from "../stepStyles";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { useBluetoothCheck } from "./useBluetoothCheck";

/** After the first check, the state takes the button's position and the button moves below the row. */
export function BluetoothRow({ buffer }: { buffer: ReadingsBuffer<"connectivity"> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const checkBluetooth = useBluetoothCheck(buffer);
  const state = useStore(buffer.readingsStore, (readings) => readings.bluetoothState);
  const title = t("tools.connectivity.bluetooth");
  const stateLabel = state && t(`tools.connectivity.state.${state}`);
  const tone = state === undefined || state === "on" ? "info" : "neutral";
  const hint = t(`tools.connectivity.bluetoothHint.${state === "off" || state === "unknown" ? state : "default"}`);
  useAnnouncement(stateLabel && t("record.labelledValue", { label: title, value: stateLabel }));

  if (stateLabel === undefined) {
    const checkButton = (
      <Button
        isCompact
        variant="tonal"
        label={t("tools.connectivity.check")}
        accessibilityLabel={t("tools.connectivity.checkBluetooth")}
        onPress={checkBluetooth}
      />
    );
    return <ListRow icon="bluetooth" tone={tone} title={title} details={[hint]} trailing={checkButton} />;
  }
  return (
    <>
      <ListRow
        icon="bluetooth"
        tone={tone}
        title={title}
        details={[hint]}
        status={<Pill tone={tone} label={stateLabel} />}
      />
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t("tools.connectivity.checkBluetooth")}
        onPress={checkBluetooth}
        style={styles.rowButton}
      />
    </>
  );
}
