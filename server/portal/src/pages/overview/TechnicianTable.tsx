import { Avatar, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { formatMoney, type CurrencyFormat } from "../../../../src/domain/money.ts";
import type { Schemas } from "../../api/client.ts";
import { DataTable, type Column } from "../../components/DataTable.tsx";
import { FigureLink } from "./FigureLink.tsx";

type Technician = Schemas["Overview"]["technicians"][number];

export function TechnicianTable({
  technicians,
  store,
}: {
  technicians: Technician[];
  store: CurrencyFormat;
}): ReactNode {
  const columns: Column<Technician>[] = [
    {
      header: "Technician",
      renderCell: ({ name }) => (
        <Group gap="sm" wrap="nowrap">
          <Avatar name={name} color="success" size={32} aria-hidden />
          <Text size="sm" fw={600}>
            {name}
          </Text>
        </Group>
      ),
    },
    { header: "Evaluations", kind: "number", renderCell: ({ evaluations }) => <FigureLink figure={evaluations} /> },
    { header: "Completed", kind: "number", renderCell: ({ completed }) => <FigureLink figure={completed} /> },
    { header: "Purchased", kind: "number", renderCell: ({ purchases }) => <FigureLink figure={purchases} /> },
    {
      header: "Paid out",
      kind: "number",
      renderCell: ({ purchases, amountPaid }) => (
        <FigureLink figure={purchases}>{formatMoney(amountPaid, store)}</FigureLink>
      ),
    },
  ];
  const rows = technicians.map((technician) => ({ ...technician, id: technician.name }));
  return <DataTable label="By technician" columns={columns} rows={rows} />;
}
