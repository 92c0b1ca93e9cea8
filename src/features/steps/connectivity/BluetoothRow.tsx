import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button, ListRow, Pill } from "../../../shared/components";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import type { ReadingsBuffer } from "../useReadingsBuffer";
import { useBluetoothCheck } from "./useBluetoothCheck";

export function BluetoothRow({ buffer }: { buffer: ReadingsBuffer<"connectivity"> }): ReactNode {
  const { t } = useTranslation();
  const checkBluetooth = useBluetoothCheck(buffer);
  const state = useStore(buffer.readingsStore, (readings) => readings.bluetoothState);
  const stateLabel = state && t(`tools.connectivity.state.${state}`);
  const tone = state === undefined || state === "on" ? "info" : "neutral";
  const hasHint = state !== "on" && state !== "unsupported";
  useAnnouncement(stateLabel);

  return (
    <ListRow
      icon="bluetooth"
      tone={tone}
      title={t("tools.connectivity.bluetooth")}
      details={hasHint ? [t(`tools.connectivity.bluetoothHint.${state ?? "unchecked"}`)] : []}
      status={stateLabel !== undefined && <Pill tone={tone} label={stateLabel} />}
      trailing={
        <Button
          isCompact
          variant={state === undefined ? "tonal" : "secondary"}
          label={t("tools.connectivity.check")}
          accessibilityLabel={t("tools.connectivity.checkBluetooth")}
          onPress={checkBluetooth}
        />
      }
    />
  );
}
