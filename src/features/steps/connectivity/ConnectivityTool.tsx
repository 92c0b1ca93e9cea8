import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Divider, ListRow, Pill } from "../../../shared/components";
import type { RadioStatus } from "../../../shared/device/radios";
import type { StepToolProps } from "../stepToolProps";
import { useSystemSettings } from "../useSystemSettings";
import { BluetoothRow } from "./BluetoothRow";
import { useRadioStatus } from "./useRadioStatus";

export function ConnectivityTool({ buffer }: StepToolProps<"connectivity">): ReactNode {
  const { t } = useTranslation();
  const status = useRadioStatus(buffer);
  const openSettings = useSystemSettings(buffer.flushReadings);

  return (
    <>
      <Card variant="rows">
        <TransportRow transport="wifi" status={status} />
        <Divider />
        <TransportRow transport="cellular" status={status} />
        <Divider />
        <BluetoothRow buffer={buffer} />
      </Card>
      <Button variant="surface" icon="settings" label={t("common.openSettings")} onPress={openSettings} />
    </>
  );
}

function TransportRow({ transport, status }: { transport: keyof RadioStatus; status?: RadioStatus }): ReactNode {
  const { t } = useTranslation();
  const state = status?.[transport] ?? "waiting";
  const tone = state === "connected" ? "info" : "neutral";
  const isMaskedByWifi = state === "unknown" && status?.wifi === "connected";
  return (
    <ListRow
      icon={transport === "wifi" ? "wifi" : "signal-cellular-alt"}
      tone={tone}
      title={t(`tools.connectivity.${transport}`)}
      details={
        state === "waiting" ? [] : [t(`tools.connectivity.transportHint.${isMaskedByWifi ? "maskedByWifi" : state}`)]
      }
      status={<Pill tone={tone} label={t(`tools.connectivity.state.${state}`)} />}
    />
  );
}
