import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import { joinPhrases } from "../../../../src/domain/labels.ts";
import { describeFailedSteps } from "../../../../src/domain/labelsSteps.ts";
import { formatMoney } from "../../../../src/domain/money.ts";
import { formatDay, formatTime, getStoreDay } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";
import { CaptionedValue } from "../../components/CaptionedValue.tsx";
import type { Column } from "../../components/DataTable.tsx";
import { GradeTile } from "../../components/evaluation/GradeTile.tsx";
import { RecordLink } from "../../components/evaluation/RecordLink.tsx";
import { StatusPill } from "../../components/StatusPill.tsx";
import { SummaryCell } from "../../components/SummaryCell.tsx";
import classes from "./Evaluations.module.css";

type Row = Schemas["EvaluationListItem"];

function renderDevice(row: Row): ReactNode {
  return (
    <SummaryCell
      tile={<GradeTile evaluation={row} size={40} />}
      title={<RecordLink sessionId={row.id}>{row.deviceLabel}</RecordLink>}
      caption={joinPhrases([`No. ${row.recordNumber}`, describeFailedSteps(row.failedStepKeys)])}
    />
  );
}

function renderIdentifiers({ serial, secondarySerial, customerRef }: Row): ReactNode {
  const serials = [serial, secondarySerial].filter(Boolean).join("\n");
  return (
    <CaptionedValue caption={customerRef && `Ref. ${customerRef}`}>
      {serials ? (
        <span className={classes.serials}>{serials}</span>
      ) : (
        <Text span inherit c="dimmed">
          No IMEI or serial
        </Text>
      )}
    </CaptionedValue>
  );
}

function renderOrigin({ reportingTime, technicianName, store }: Row, hasSeveralStores: boolean): ReactNode {
  return (
    <CaptionedValue caption={joinPhrases([technicianName, hasSeveralStores && store.name])}>
      <time dateTime={reportingTime} className={classes.time}>
        <span>{formatDay(getStoreDay(reportingTime, store.timeZone))},</span>{" "}
        <span>{formatTime(reportingTime, store.timeZone)}</span>
      </time>
    </CaptionedValue>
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
    return offerAmount !== null && <CaptionedValue caption="offered">{formatMoney(offerAmount, store)}</CaptionedValue>;
  }
  const isSameDay = purchaseDate === getStoreDay(reportingTime, store.timeZone);
  return (
    <CaptionedValue caption={isSameDay ? "paid" : `paid ${formatDay(purchaseDate)}`}>
      <Text span inherit fw={600}>
        {formatMoney(amountPaid, store)}
      </Text>
    </CaptionedValue>
  );
}

export function buildColumns({ hasSeveralStores }: { hasSeveralStores: boolean }): Column<Row>[] {
  return [
    { header: "Device", renderCell: renderDevice },
    { header: "IMEI or serial", renderCell: renderIdentifiers },
    { header: "Evaluated", renderCell: (row) => renderOrigin(row, hasSeveralStores) },
    { header: "Status", renderCell: renderStatus },
    { header: "Amount", kind: "amount", renderCell: renderAmount },
  ];
}
