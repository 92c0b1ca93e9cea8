import { boolean, char, mysqlEnum, mysqlTable, primaryKey, text, varchar } from "drizzle-orm/mysql-core";
import { ROLES } from "../../domain/roles.ts";
import { defineIdColumn, defineTimeColumn } from "../columns.ts";
import { organizations, stores } from "./organizations.ts";

/** better-auth's user model, extended from `organizationId` on. Rows are never deleted, so history keeps its names. */
export const users = mysqlTable("users", {
  id: defineIdColumn("id").primaryKey(),
  name: varchar("name", { length: 60 }).notNull(),
  email: varchar("email", { length: 254 }).notNull().unique(),
  emailVerified: boolean("email_verified").notNull().default(false),
  image: text("image"),
  createdAt: defineTimeColumn("created_at").notNull(),
  updatedAt: defineTimeColumn("updated_at").notNull(),
  organizationId: defineIdColumn("organization_id")
    .notNull()
    .references(() => organizations.id),
  role: mysqlEnum("role", ROLES).notNull(),
  deactivatedAt: defineTimeColumn("deactivated_at"),
});

/** The stores of technicians and managers. An owner has every store and no row here. */
export const storeAssignments = mysqlTable(
  "store_assignments",
  {
    userId: defineIdColumn("user_id")
      .notNull()
      .references(() => users.id),
    storeId: defineIdColumn("store_id")
      .notNull()
      .references(() => stores.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.storeId] })],
);

/** A user's pending invitation or password reset. */
export const passwordLinks = mysqlTable("password_links", {
  userId: defineIdColumn("user_id")
    .primaryKey()
    .references(() => users.id),
  tokenHash: char("token_hash", { length: 64 }).notNull().unique(),
  kind: mysqlEnum("kind", ["invitation", "reset"]).notNull(),
  /** Null for a link from the command line. */
  issuedByUserId: defineIdColumn("issued_by_user_id").references(() => users.id),
  expiresAt: defineTimeColumn("expires_at").notNull(),
});
