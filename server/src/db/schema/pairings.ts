import { char, index, mysqlEnum, mysqlTable, varchar } from "drizzle-orm/mysql-core";
import { PAIRING_KINDS } from "../../domain/pairing.ts";
import { defineIdColumn, defineTimeColumn } from "../columns.ts";
import { stores } from "./organizations.ts";

/** A pairing is active while `endedAt` is null and `expiresAt` is in the future. */
export const pairings = mysqlTable(
  "pairings",
  {
    id: defineIdColumn("id").primaryKey(),
    storeId: defineIdColumn("store_id")
      .notNull()
      .references(() => stores.id),
    deviceId: defineIdColumn("device_id").notNull(),
    kind: mysqlEnum("kind", PAIRING_KINDS).notNull(),
    technicianName: varchar("technician_name", { length: 60 }).notNull(),
    /** Copied from the redeemed code. */
    issuedByUserId: defineIdColumn("issued_by_user_id"),
    pairedAt: defineTimeColumn("paired_at").notNull(),
    /** `pairedAt` of this device's first pairing with this store. */
    firstPairedAt: defineTimeColumn("first_paired_at").notNull(),
    /** Written at most once a minute. */
    lastContactAt: defineTimeColumn("last_contact_at").notNull(),
    expiresAt: defineTimeColumn("expires_at").notNull(),
    endedAt: defineTimeColumn("ended_at"),
    endReason: mysqlEnum("end_reason", ["revoked", "unpaired", "replaced"]),
  },
  (table) => [
    index("pairings_store_device").on(table.storeId, table.deviceId),
    index("pairings_store_paired_at").on(table.storeId, table.pairedAt),
    index("pairings_store_active").on(table.storeId, table.endedAt, table.expiresAt),
  ],
);

export const pairingCodes = mysqlTable(
  "pairing_codes",
  {
    id: defineIdColumn("id").primaryKey(),
    code: char("code", { length: 6 }).notNull().unique(),
    storeId: defineIdColumn("store_id")
      .notNull()
      .references(() => stores.id),
    kind: mysqlEnum("kind", PAIRING_KINDS).notNull(),
    /** Null for a code from the command line. */
    issuedByUserId: defineIdColumn("issued_by_user_id"),
    createdAt: defineTimeColumn("created_at").notNull(),
    expiresAt: defineTimeColumn("expires_at").notNull(),
    /** Null until the code is redeemed. */
    pairingId: defineIdColumn("pairing_id").references(() => pairings.id),
  },
  (table) => [index("pairing_codes_expires_at").on(table.expiresAt)],
);

export const accessTokens = mysqlTable(
  "access_tokens",
  {
    tokenHash: char("token_hash", { length: 64 }).primaryKey(),
    pairingId: defineIdColumn("pairing_id")
      .notNull()
      .references(() => pairings.id),
    expiresAt: defineTimeColumn("expires_at").notNull(),
  },
  (table) => [index("access_tokens_expires_at").on(table.expiresAt)],
);

/** A refresh token is valid as long as its pairing is active. */
export const refreshTokens = mysqlTable("refresh_tokens", {
  tokenHash: char("token_hash", { length: 64 }).primaryKey(),
  pairingId: defineIdColumn("pairing_id")
    .notNull()
    .references(() => pairings.id),
});
