import { Button } from "@mantine/core";
import { mdiPlus, mdiStorefrontOutline } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { DataTable, type Column } from "../../components/DataTable.tsx";
import { Icon } from "../../components/Icon.tsx";
import { IconTile } from "../../components/IconTile.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { SummaryCell } from "../../components/SummaryCell.tsx";
import { useDialogState } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import { StoreDialog } from "./StoreDialog.tsx";
import { formatCurrencyName, formatTimeZoneName } from "./storeOptions.ts";

type Store = Schemas["StoreDetails"];

export function SettingsPage(): ReactNode {
  const { user } = useSession();
  const storesQuery = useQuery({ queryKey: ["stores"], queryFn: () => getResponseData(api.GET("/portal/api/stores")) });
  const [dialog, setDialog] = useDialogState<{ store?: Store } | null>("store", null);

  const columns: Column<Store>[] = [
    {
      header: "Store",
      renderCell: ({ name }) => (
        <SummaryCell tile={<IconTile icon={mdiStorefrontOutline} tone="success" />} title={name} />
      ),
    },
    { header: "Currency", renderCell: ({ currency }) => formatCurrencyName(currency) },
    { header: "Time zone", renderCell: ({ timeZone }) => formatTimeZoneName(timeZone) },
    {
      header: "Actions",
      kind: "actions",
      renderCell: (store) => (
        <Button variant="default" fz="sm" aria-label={`Edit ${store.name}`} onClick={() => setDialog({ store })}>
          Edit
        </Button>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Settings"
        description={`${user.role === "owner" ? "The stores of" : "Your stores at"} ${user.organizationName}.`}
        actions={
          user.role === "owner" && (
            <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setDialog({})}>
              Add a store
            </Button>
          )
        }
      />
      <QueryState query={storesQuery}>
        {({ items }) => <DataTable label="Stores" columns={columns} rows={items} />}
      </QueryState>
      {dialog && <StoreDialog store={dialog.store} onClose={() => setDialog(null)} />}
    </>
  );
}
