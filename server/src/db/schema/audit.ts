import { bigint, index, mysqlTable, text, varchar } from "drizzle-orm/mysql-core";
import type { AuditAction } from "../../domain/auditActions.ts";
import { defineIdColumn, defineTimeColumn } from "../columns.ts";

/** Append-only. Names and labels are copied, so an entry reads the same after a rename. */
export const auditEntries = mysqlTable(
  "audit_entries",
  {
    id: bigint("id", { mode: "number", unsigned: true }).autoincrement().primaryKey(),
    organizationId: defineIdColumn("organization_id").notNull(),
    /** Null when the entry concerns no single store. */
    storeId: defineIdColumn("store_id"),
    /** Null when a device or an operator command acted. */
    actorUserId: defineIdColumn("actor_user_id"),
    actorName: varchar("actor_name", { length: 60 }).notNull(),
    action: varchar("action", { length: 40 }).$type<AuditAction>().notNull(),
    subjectId: defineIdColumn("subject_id"),
    subjectLabel: text("subject_label").notNull(),
    description: text("description"),
    createdAt: defineTimeColumn("created_at").notNull(),
  },
  (table) => [
    index("audit_entries_organization").on(table.organizationId, table.createdAt),
    index("audit_entries_store").on(table.organizationId, table.storeId, table.createdAt),
    index("audit_entries_action").on(table.organizationId, table.action, table.createdAt),
    index("audit_entries_actor").on(table.actorUserId, table.createdAt),
  ],
);
