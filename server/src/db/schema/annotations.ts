import { sql } from "drizzle-orm";
import { bigint, date, index, int, mysqlEnum, mysqlTable, varchar } from "drizzle-orm/mysql-core";
import { MAX_COMMENT_LENGTH, MAX_REASON_LENGTH, OUTCOME_KINDS, SERIAL_FIELDS } from "../../domain/annotationSchemas.ts";
import { LENSES } from "../../domain/session.ts";
import { defineIdColumn, defineTimeColumn } from "../columns.ts";
import { sessions } from "./sessions.ts";
import { users } from "./staff.ts";

// These tables are append-only. Rows are inserted under the session's row lock, so `id` orders them.

function defineAnnotationColumns() {
  return {
    id: bigint("id", { mode: "number", unsigned: true }).autoincrement().primaryKey(),
    sessionId: defineIdColumn("session_id")
      .notNull()
      .references(() => sessions.id),
    userId: defineIdColumn("user_id")
      .notNull()
      .references(() => users.id),
    createdAt: defineTimeColumn("created_at").notNull(),
  };
}

export const outcomes = mysqlTable("outcomes", {
  ...defineAnnotationColumns(),
  kind: mysqlEnum("kind", OUTCOME_KINDS).notNull(),
  /** Null unless `kind` is purchased, as is `purchaseDate`. */
  amountPaid: int("amount_paid"),
  /** A calendar day in the store's time zone. */
  purchaseDate: date("purchase_date", { mode: "string" }),
  /** Null unless `kind` is voided. */
  reason: varchar("reason", { length: MAX_REASON_LENGTH }),
});

export const comments = mysqlTable("comments", {
  ...defineAnnotationColumns(),
  text: varchar("text", { length: MAX_COMMENT_LENGTH }).notNull(),
});

export const serialCorrections = mysqlTable(
  "serial_corrections",
  {
    ...defineAnnotationColumns(),
    field: mysqlEnum("field", SERIAL_FIELDS).notNull(),
    previousSerial: varchar("previous_serial", { length: 20 }),
    serial: varchar("serial", { length: 20 }).notNull(),
    reversedSerial: varchar("reversed_serial", { length: 20 }).generatedAlwaysAs(sql`reverse(\`serial\`)`),
    reason: varchar("reason", { length: MAX_REASON_LENGTH }).notNull(),
  },
  (table) => [index("serial_corrections_reversed_serial").on(table.reversedSerial)],
);

/** Holds the lens instead of a reference to photos, whose row a later revision may delete. */
export const photoRemovals = mysqlTable("photo_removals", {
  ...defineAnnotationColumns(),
  lens: mysqlEnum("lens", LENSES).notNull(),
  reason: varchar("reason", { length: MAX_REASON_LENGTH }).notNull(),
});
