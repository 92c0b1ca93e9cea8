import { getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import type { MySqlTable } from "drizzle-orm/mysql-core";
import { format } from "mysql2";
import type { Executor } from "./database.ts";

type RowInserter<Table extends MySqlTable> = (executor: Executor, rows: Table["$inferInsert"][]) => Promise<void>;

/**
 * Creates an equivalent of `insert(table).values(rows)` for hot paths, optionally followed by `suffix`. Drizzle's builder
 * visits every value on each call, and its prepared queries cannot move between transactions. Here the column list is
 * built once, and the rows are one parameter, which mysql2 escapes. `table` may have only literal defaults.
 */
export function createRowInserter<Table extends MySqlTable>(table: Table, suffix?: SQL): RowInserter<Table> {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const columnNames = columns.map(([, column]) => column.name);
  const prefix = sql.raw(format("INSERT INTO ?? (??) VALUES", [getTableName(table), columnNames]));

  function encodeRow(row: Record<string, unknown>): unknown[] {
    return columns.map(([key, column]) => {
      const { [key]: value = column.default ?? null } = row;
      return value === null ? null : column.mapToDriverValue(value);
    });
  }

  return async (executor, rows) => {
    if (rows.length > 0) await executor.execute(sql`${prefix} ${sql.param(rows.map(encodeRow))} ${suffix}`);
  };
}
