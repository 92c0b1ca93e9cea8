import { Avatar } from "@mantine/core";
import type { ReactNode } from "react";
import { formatMoney, type CurrencyFormat } from "../../../../src/domain/money.ts";
import type { Schemas } from "../../api/client.ts";
import { DataTable, type Column } from "../../components/DataTable.tsx";
import { SummaryCell } from "../../components/SummaryCell.tsx";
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
      renderCell: ({ name }) => <SummaryCell tile={<Avatar name={name} color="success" />} title={name} />,
    },
    { header: "Evaluations", kind: "figure", renderCell: ({ evaluations }) => <FigureLink figure={evaluations} /> },
    { header: "Completed", kind: "figure", renderCell: ({ completed }) => <FigureLink figure={completed} /> },
    { header: "Purchased", kind: "figure", renderCell: ({ purchases }) => <FigureLink figure={purchases} /> },
    {
      header: "Paid out",
      kind: "figure",
      renderCell: ({ purchases, amountPaid }) => (
        <FigureLink figure={purchases}>{formatMoney(amountPaid, store)}</FigureLink>
      ),
    },
  ];
  const rows = technicians.map((technician) => ({ ...technician, id: technician.name }));
  return <DataTable label="By technician" columns={columns} rows={rows} />;
}
