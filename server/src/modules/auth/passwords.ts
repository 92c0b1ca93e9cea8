import { hashPassword, verifyPassword } from "better-auth/crypto";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Database, Executor, Transaction } from "../../db/database.ts";
import { authAccounts, authSessions } from "../../db/schema/auth.ts";
import { passwordLinks, users } from "../../db/schema/staff.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/errors.ts";
import { insertAuditEntry } from "../audit/auditLog.ts";
import type { Actor } from "./actor.ts";

/** The shared lock waits for a concurrent change of the password to commit. */
export async function findPasswordHash(executor: Executor, email: string): Promise<string | null> {
  const [account] = await executor
    .select({ passwordHash: authAccounts.password })
    .from(users)
    .innerJoin(authAccounts, eq(authAccounts.userId, users.id))
    // MariaDB rejects the FOR SHARE that Drizzle's for("share") generates.
    .where(sql`${eq(users.email, email)} LOCK IN SHARE MODE`);
  return account?.passwordHash ?? null;
}

/** Deletes the user's password, pending link and every sign-in except `keptSessionId`. */
export async function deleteCredentials(transaction: Transaction, userId: string, keptSessionId = ""): Promise<void> {
  await transaction.delete(passwordLinks).where(eq(passwordLinks.userId, userId));
  await transaction.delete(authAccounts).where(eq(authAccounts.userId, userId));
  await transaction
    .delete(authSessions)
    .where(and(eq(authSessions.userId, userId), ne(authSessions.id, keptSessionId)));
}

/**
 * Replaces the user's credentials. It writes better-auth's credential account itself, because better-auth's
 * password endpoints cannot share a transaction with the audit entry.
 */
export async function setPassword(
  transaction: Transaction,
  { userId, password, keptSessionId }: { userId: string; password: string; keptSessionId?: string },
  now: Date,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await deleteCredentials(transaction, userId, keptSessionId);
  await transaction.insert(authAccounts).values({
    id: userId,
    userId,
    accountId: userId,
    providerId: "credential",
    password: passwordHash,
    createdAt: now,
    updatedAt: now,
  });
}

export async function changePassword(
  database: Database,
  actor: Actor,
  change: { currentPassword: string; newPassword: string; keptSessionId: string },
  now: Date,
): Promise<void> {
  const { currentPassword, newPassword, keptSessionId } = change;
  await runTransaction(database, async (transaction) => {
    // A reset and a deactivation lock the same row, so this change cannot overwrite either.
    await transaction.select().from(users).where(eq(users.id, actor.id)).for("update");
    const hash = await findPasswordHash(transaction, actor.email);
    if (!hash || !(await verifyPassword({ hash, password: currentPassword }))) {
      throw new ApiError("credentials_invalid", "currentPassword does not match");
    }
    await setPassword(transaction, { userId: actor.id, password: newPassword, keptSessionId }, now);
    await insertAuditEntry(
      transaction,
      actor,
      { action: "staff.password_changed", subjectId: actor.id, subjectLabel: actor.name },
      now,
    );
  });
}
