import { VisuallyHidden } from "@mantine/core";
import type { ReactNode } from "react";
import textClasses from "../theme/text.module.css";
import { Card } from "./Card.tsx";
import classes from "./DataTable.module.css";

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /**
   * Each kind aligns the column to the end, and `actions` hides its header. In the narrow layout, `amount` and
   * `actions` are beside the first cell, and the `figure` cells share a line.
   */
  kind?: "figure" | "amount" | "actions";
  /** Repeats `header` in the narrow layout, for a value that is unclear without it. */
  isLabelled?: boolean;
}

interface DataTableProps<Row> {
  /** The table's accessible name. */
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Omit only for a list that cannot be empty. */
  emptyState?: ReactNode;
}

/** A table in a card. In a narrow container each row becomes a list item, with the values under its first cell. */
export function DataTable<Row extends { id: string | number }>(props: DataTableProps<Row>): ReactNode {
  const { label, columns, rows, emptyState } = props;
  if (rows.length === 0) return <Card>{emptyState}</Card>;
  return (
    <Card py={4} className={classes.container}>
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" className={textClasses.overline} data-kind={kind}>
                {kind === "actions" ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              {columns.map(({ header, kind, isLabelled, renderCell }) => (
                <td key={header} data-label={isLabelled || kind === "figure" ? header : undefined} data-kind={kind}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
