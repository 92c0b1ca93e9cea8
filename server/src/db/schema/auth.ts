import { mysqlTable, text, varchar } from "drizzle-orm/mysql-core";
import { defineIdColumn, defineTimeColumn } from "../columns.ts";
import { users } from "./staff.ts";

// better-auth's core schema. It requires every column, including those of sign-in methods that are not enabled.

const recordColumns = {
  id: defineIdColumn("id").primaryKey(),
  createdAt: defineTimeColumn("created_at").notNull(),
  updatedAt: defineTimeColumn("updated_at").notNull(),
};

const userRecordColumns = {
  ...recordColumns,
  userId: defineIdColumn("user_id")
    .notNull()
    .references(() => users.id),
};

export const authSessions = mysqlTable("auth_sessions", {
  ...userRecordColumns,
  token: varchar("token", { length: 255 }).notNull().unique(),
  expiresAt: defineTimeColumn("expires_at").notNull(),
  ipAddress: text("ip_address"),
  userAgent: text("user_agent"),
});

/** A user has one row, holding the password hash, from accepting the invitation until deactivation. */
export const authAccounts = mysqlTable("auth_accounts", {
  ...userRecordColumns,
  accountId: text("account_id").notNull(),
  providerId: text("provider_id").notNull(),
  password: text("password"),
  accessToken: text("access_token"),
  refreshToken: text("refresh_token"),
  idToken: text("id_token"),
  accessTokenExpiresAt: defineTimeColumn("access_token_expires_at"),
  refreshTokenExpiresAt: defineTimeColumn("refresh_token_expires_at"),
  scope: text("scope"),
});

export const authVerifications = mysqlTable("auth_verifications", {
  ...recordColumns,
  identifier: varchar("identifier", { length: 255 }).notNull(),
  value: text("value").notNull(),
  expiresAt: defineTimeColumn("expires_at").notNull(),
});
