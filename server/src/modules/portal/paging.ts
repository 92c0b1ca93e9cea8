import { z } from "@hono/zod-openapi";
import { and, eq, lt, or, type Column, type SQL } from "drizzle-orm";

// Keyset paging of lists ordered by a time column and then by id, both descending.

export const PAGE_SIZE = 25;

export interface Cursor {
  time: Date;
  id: string | number;
}

export const cursorSchema = z
  .string()
  .regex(/^\d{1,14}_[\w-]{1,36}$/, "must be the nextCursor of a previous page")
  .transform((cursor): Cursor => ({ time: new Date(parseInt(cursor, 10)), id: cursor.slice(cursor.indexOf("_") + 1) }))
  .optional();

export function buildCursorCondition(
  timeColumn: Column,
  idColumn: Column,
  cursor: Cursor | undefined,
): SQL | undefined {
  return cursor && or(lt(timeColumn, cursor.time), and(eq(timeColumn, cursor.time), lt(idColumn, cursor.id)));
}

/** `rows` comes from queries limited to PAGE_SIZE + 1; a row past PAGE_SIZE shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  getCursor: (row: Row) => Cursor,
): { items: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const cursor = lastRow && getCursor(lastRow);
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: cursor ? `${cursor.time.getTime()}_${cursor.id}` : null };
}
