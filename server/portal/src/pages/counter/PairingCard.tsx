import { Group, QRCode, SegmentedControl, Skeleton, Stack, Text } from "@mantine/core";
import { mdiCheck, mdiClockAlertOutline, mdiQrcode, mdiTimerOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { PAIRING_KINDS, type PairingKind } from "../../../../src/domain/pairing.ts";
import { PAIRING_KIND_LABELS } from "../../../../src/domain/pairingLabels.ts";
import { hasMinimumRole } from "../../../../src/domain/roles.ts";
import { Card } from "../../components/Card.tsx";
import { ErrorAlert } from "../../components/ErrorAlert.tsx";
import { Icon } from "../../components/Icon.tsx";
import { StateMessage } from "../../components/StateMessage.tsx";
import { useSession } from "../../session/useSession.ts";
import classes from "./Counter.module.css";
import type { PairingControl } from "./usePairingCode.ts";

const KIND_OPTIONS = PAIRING_KINDS.map((value) => ({ value, label: PAIRING_KIND_LABELS[value] }));

const KIND_DESCRIPTIONS: Record<PairingKind, string> = {
  customer_device: "Choose “Pair a device” for a code to scan or type on the customer’s phone.",
  store_unit: "Choose “Pair a device” for a code that keeps the store’s own phone paired.",
};

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

function PairingStatus({ pairing }: { pairing: PairingControl }): ReactNode {
  const { kind, code, codeState, remainingSeconds, isIssuing } = pairing;
  if (isIssuing) return <Skeleton h={428} radius="md" />;
  if (!code)
    return <StateMessage icon={mdiQrcode} title="Ready for the next device" description={KIND_DESCRIPTIONS[kind]} />;
  if (codeState === "used") {
    return (
      <StateMessage
        icon={mdiCheck}
        title="Device paired"
        description="Start the evaluation in the app, and follow it in today’s list."
      />
    );
  }
  if (codeState === "expired") {
    return (
      <StateMessage
        icon={mdiClockAlertOutline}
        tone="warning"
        title="The code expired"
        description="Choose “Pair a device” for a new one."
      />
    );
  }
  return (
    <Stack align="center" gap="md">
      <QRCode value={code.url} size={256} className={classes.qrCode} aria-label="Pairing QR code" />
      <Text c="dimmed" size="sm" ta="center" maw={220}>
        Scan with the device’s camera, or type this code in the app.
      </Text>
      <div className={classes.code} role="group" aria-label="Pairing code" translate="no">
        {Array.from(code.code, (character, index) => (
          <span key={index}>{character}</span>
        ))}
      </div>
      <Group gap={6} c="dimmed" fz="xs" role="timer" aria-live="off" className={classes.countdown}>
        <Icon path={mdiTimerOutline} size={16} />
        Works once · expires in {formatCountdown(remainingSeconds)}
      </Group>
    </Stack>
  );
}

export function PairingCard({ pairing }: { pairing: PairingControl }): ReactNode {
  const { user } = useSession();
  return (
    <Card p={{ base: "md", lg: 28 }} className={classes.pairingCard}>
      <Stack>
        {hasMinimumRole(user.role, "manager") && (
          <SegmentedControl
            aria-label="Kind of device"
            fullWidth
            data={KIND_OPTIONS}
            styles={{ label: { paddingInline: 0 } }}
            value={pairing.kind}
            onChange={(kind) => pairing.selectKind(kind)}
          />
        )}
        <ErrorAlert error={pairing.error} />
        <div aria-live="polite">
          <PairingStatus pairing={pairing} />
        </div>
      </Stack>
    </Card>
  );
}
