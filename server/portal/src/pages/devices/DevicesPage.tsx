import { Button, SegmentedControl } from "@mantine/core";
import { mdiCellphone, mdiCellphoneCog, mdiDevices } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { z } from "zod";
import { joinPhrases } from "../../../../src/domain/labels.ts";
import { formatDeviceName, PAIRING_KIND_LABELS } from "../../../../src/domain/pairingLabels.ts";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { CaptionedValue } from "../../components/CaptionedValue.tsx";
import { DataTable, type Column } from "../../components/DataTable.tsx";
import { DateTimeCell } from "../../components/DateTimeCell.tsx";
import { IconTile } from "../../components/IconTile.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { Pager } from "../../components/Pager.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { StateMessage } from "../../components/StateMessage.tsx";
import { CounterButton } from "../../components/states.tsx";
import { StatusPill } from "../../components/StatusPill.tsx";
import { SummaryCell } from "../../components/SummaryCell.tsx";
import { useCursorPaging } from "../../hooks/useCursorPaging.ts";
import { useUrlFilters } from "../../hooks/useUrlFilters.ts";
import { useSession } from "../../session/useSession.ts";
import { RevokeDialog } from "./RevokeDialog.tsx";

type Pairing = Schemas["StorePairing"];

const REFETCH_INTERVAL_MS = 15_000;
const filterSchema = z.object({ scope: z.enum(["active", "all"]).catch("active") });

function getDeviceName({ deviceLabel, deviceId }: Pairing): string {
  return deviceLabel ?? formatDeviceName(deviceId);
}

function buildColumns(timeZone: string, onRevoke: (pairing: Pairing) => void): Column<Pairing>[] {
  return [
    {
      header: "Device",
      renderCell: (pairing) => (
        <SummaryCell
          tile={
            <IconTile
              icon={pairing.kind === "store_unit" ? mdiCellphoneCog : mdiCellphone}
              tone={pairing.state === "paired" ? "success" : "neutral"}
            />
          }
          title={getDeviceName(pairing)}
          caption={joinPhrases([
            PAIRING_KIND_LABELS[pairing.kind],
            pairing.recordNumber !== null && `No.\u00a0${pairing.recordNumber}`,
          ])}
        />
      ),
    },
    {
      header: "Technician",
      renderCell: ({ technicianName, issuerName }) => (
        <CaptionedValue caption={`Code from ${issuerName ?? "the server operator"}`}>{technicianName}</CaptionedValue>
      ),
    },
    {
      header: "Last contact",
      isLabelled: true,
      renderCell: ({ lastContactAt }) => <DateTimeCell instant={lastContactAt} timeZone={timeZone} />,
    },
    { header: "Status", renderCell: ({ state }) => <StatusPill status={state} /> },
    {
      header: "Actions",
      kind: "actions",
      renderCell: (pairing) =>
        pairing.state === "paired" && (
          <Button
            variant="default"
            px="sm"
            fz="sm"
            aria-label={`Revoke ${getDeviceName(pairing)}`}
            onClick={() => onRevoke(pairing)}
          >
            Revoke
          </Button>
        ),
    },
  ];
}

export function DevicesPage(): ReactNode {
  const { store } = useSession();
  const { filters, updateFilters } = useUrlFilters(filterSchema);
  const paging = useCursorPaging(store.id);
  const [pairingToRevoke, setPairingToRevoke] = useState<Pairing | null>(null);
  const query = { ...filters, storeId: store.id, cursor: paging.cursor };
  const pairingsQuery = useQuery({
    queryKey: ["pairings", query],
    queryFn: () => getResponseData(api.GET("/portal/api/pairings", { params: { query } })),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return (
    <>
      <PageHeader
        title="Devices"
        description="Phones that can send records to this store."
        actions={
          <SegmentedControl
            aria-label="Devices to show"
            value={filters.scope}
            onChange={(scope) => updateFilters({ scope })}
            data={[
              { value: "active", label: "Paired now" },
              { value: "all", label: "All pairings" },
            ]}
          />
        }
      />
      <QueryState query={pairingsQuery}>
        {({ items, nextCursor }) => (
          <>
            <DataTable
              label="Devices"
              columns={buildColumns(store.timeZone, setPairingToRevoke)}
              rows={items}
              emptyState={
                <StateMessage
                  icon={mdiDevices}
                  title={filters.scope === "active" ? "No device is paired now" : "No device has paired yet"}
                  description="Pair a customer’s phone or a store test unit with a code from the Counter."
                  action={<CounterButton />}
                />
              }
            />
            <Pager paging={paging} nextCursor={nextCursor} />
          </>
        )}
      </QueryState>
      {pairingToRevoke && (
        <RevokeDialog
          pairingId={pairingToRevoke.id}
          deviceName={getDeviceName(pairingToRevoke)}
          onClose={() => setPairingToRevoke(null)}
        />
      )}
    </>
  );
}
