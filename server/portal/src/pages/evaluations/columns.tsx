import { Box, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { joinPhrases } from "../../../../src/domain/labels.ts";
import { describeFailedSteps } from "../../../../src/domain/labelsSteps.ts";
import { formatMoney } from "../../../../src/domain/money.ts";
import { formatDay, formatTime, getStoreDay } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";
import type { Column } from "../../components/DataTable.tsx";
import { GradeTile } from "../../components/evaluation/GradeTile.tsx";
import { RecordLink } from "../../components/evaluation/RecordLink.tsx";
import { StatusPill } from "../../components/StatusPill.tsx";
import classes from "./Evaluations.module.css";

type Row = Schemas["EvaluationListItem"];

function renderCaptionedValue(value: ReactNode, caption: ReactNode): ReactNode {
  return (
    <Box miw={0}>
      {value}
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </Box>
  );
}

function renderDevice(row: Row): ReactNode {
  const link = (
    <Text>
      <RecordLink sessionId={row.id}>{row.deviceLabel}</RecordLink>
    </Text>
  );
  return (
    <Group gap="sm" wrap="nowrap" miw="9rem">
      <GradeTile evaluation={row} size={40} />
      {renderCaptionedValue(link, joinPhrases([`No. ${row.recordNumber}`, describeFailedSteps(row.failedStepKeys)]))}
    </Group>
  );
}

function renderIdentifiers({ serial, secondarySerial, customerRef }: Row): ReactNode {
  const serials = [serial, secondarySerial].filter(Boolean).join("\n");
  return renderCaptionedValue(
    serials ? <div className={classes.serials}>{serials}</div> : "Not recorded",
    customerRef && `Ref. ${customerRef}`,
  );
}

function renderOrigin({ reportingTime, technicianName, store }: Row, hasSeveralStores: boolean): ReactNode {
  return renderCaptionedValue(
    <time dateTime={reportingTime} className={classes.time}>
      <span>{formatDay(getStoreDay(reportingTime, store.timeZone))},</span>{" "}
      <span>{formatTime(reportingTime, store.timeZone)}</span>
    </time>,
    joinPhrases([technicianName, hasSeveralStores && store.name]),
  );
}

function renderStatus(row: Row): ReactNode {
  return (
    <div className={classes.pills}>
      <StatusPill status={row.outcome ?? row.status} />
      {row.hasMissingPhotos && <StatusPill status="photos_missing" />}
      {row.hasPreviousEvaluations && <StatusPill status="previously_evaluated" />}
    </div>
  );
}

function renderAmount({ store, offerAmount, amountPaid, purchaseDate, reportingTime }: Row): ReactNode {
  if (amountPaid === null || purchaseDate === null) {
    return offerAmount === null ? null : renderCaptionedValue(formatMoney(offerAmount, store), "offered");
  }
  const isSameDay = purchaseDate === getStoreDay(reportingTime, store.timeZone);
  return renderCaptionedValue(
    <Text span inherit fw={600}>
      {formatMoney(amountPaid, store)}
    </Text>,
    isSameDay ? "paid" : `paid ${formatDay(purchaseDate)}`,
  );
}

export function buildColumns({ hasSeveralStores }: { hasSeveralStores: boolean }): Column<Row>[] {
  return [
    { header: "Device", renderCell: renderDevice },
    { header: "IMEI or serial", renderCell: renderIdentifiers },
    { header: "Evaluated", renderCell: (row) => renderOrigin(row, hasSeveralStores) },
    { header: "Status", renderCell: renderStatus },
    { header: "Amount", kind: "number", renderCell: renderAmount },
  ];
}
