import { ActionIcon, Group, Text } from "@mantine/core";
import { mdiPencilOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { SERIAL_FIELDS, type SerialField } from "../../../../src/domain/annotationSchemas.ts";
import { formatDuration, getSerialLabel } from "../../../../src/domain/labels.ts";
import { hasMinimumRole } from "../../../../src/domain/roles.ts";
import { formatDay } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { Icon } from "../../components/Icon.tsx";
import { useDialogState } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import { Field } from "./Field.tsx";
import printClasses from "./print.module.css";
import classes from "./Record.module.css";
import { SerialCorrectionDialog } from "./SerialCorrectionDialog.tsx";

function SerialRow({ evaluation, field }: { evaluation: Schemas["Evaluation"]; field: SerialField }): ReactNode {
  const canCorrect = hasMinimumRole(useSession().user.role, "manager");
  const [isCorrecting, setIsCorrecting] = useDialogState(`${field}-${evaluation.id}`, false);
  const serial = evaluation[field];
  const recordedSerial = evaluation.recordedSerials[field];
  const label = getSerialLabel(field, serial);
  return (
    <Field label={label}>
      <Group gap={0} wrap="nowrap" justify="end">
        <span className={serial ? classes.serial : classes.absentValue}>{serial ?? "Not recorded"}</span>
        {canCorrect && (
          <ActionIcon
            aria-label={`Correct ${label}`}
            my={-12}
            me={-12}
            className={printClasses.screenOnly}
            onClick={() => setIsCorrecting(true)}
          >
            <Icon path={mdiPencilOutline} size={18} />
          </ActionIcon>
        )}
      </Group>
      {serial !== recordedSerial && (
        <Text size="xs" c="dimmed">
          {recordedSerial ? `Corrected from ${recordedSerial}` : "Added later"}
        </Text>
      )}
      {isCorrecting && (
        <SerialCorrectionDialog evaluation={evaluation} field={field} onClose={() => setIsCorrecting(false)} />
      )}
    </Field>
  );
}

export function DetailsCard({ evaluation }: { evaluation: Schemas["Evaluation"] }): ReactNode {
  const { customerRef, technicianName, store, durationMs, purchaseDate, otherEvaluations } = evaluation;
  const hasSerial = SERIAL_FIELDS.some((field) => evaluation[field] !== null);
  return (
    <Card py="xs">
      <dl className={classes.details}>
        {SERIAL_FIELDS.map((field) => (
          <SerialRow key={field} evaluation={evaluation} field={field} />
        ))}
        {customerRef && <Field label="Reference">{customerRef}</Field>}
        <Field label="Technician">{technicianName}</Field>
        <Field label="Store" className={printClasses.screenOnly}>
          {store.name}
        </Field>
        {durationMs !== null && <Field label="Duration">{formatDuration(durationMs)}</Field>}
        {purchaseDate && <Field label="Purchase date">{formatDay(purchaseDate)}</Field>}
        {hasSerial && otherEvaluations.length === 0 && (
          <Field label="Other evaluations" className={printClasses.screenOnly}>
            None
          </Field>
        )}
      </dl>
    </Card>
  );
}
