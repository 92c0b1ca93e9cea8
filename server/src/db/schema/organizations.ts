import { char, mysqlTable, varchar } from "drizzle-orm/mysql-core";
import { defineIdColumn, defineTimeColumn } from "../columns.ts";

export const organizations = mysqlTable("organizations", {
  id: defineIdColumn("id").primaryKey(),
  name: varchar("name", { length: 100 }).notNull(),
  createdAt: defineTimeColumn("created_at").notNull(),
});

export const stores = mysqlTable("stores", {
  id: defineIdColumn("id").primaryKey(),
  organizationId: defineIdColumn("organization_id")
    .notNull()
    .references(() => organizations.id),
  name: varchar("name", { length: 100 }).notNull(),
  /** ISO 4217 code. */
  currency: char("currency", { length: 3 }).notNull(),
  /** IANA name. */
  timeZone: varchar("time_zone", { length: 64 }).notNull(),
  createdAt: defineTimeColumn("created_at").notNull(),
});
