import { generateRandomString } from "better-auth/crypto";
import { and, eq, gt } from "drizzle-orm";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { authAccounts } from "../../db/schema/auth.ts";
import { passwordLinks, users } from "../../db/schema/staff.ts";
import { ApiError } from "../../http/errors.ts";
import { insertAuditEntry } from "../audit/auditLog.ts";
import { hashToken } from "../pairing/tokens.ts";
import { findActor, type Actor } from "./actor.ts";
import { setPassword } from "./passwords.ts";

const TOKEN_LENGTH = 43;
const LINK_KINDS = {
  invitation: { path: "/portal/accept-invitation", lifetimeMs: 7 * DAY_MS, auditAction: "staff.invitation_accepted" },
  reset: { path: "/portal/reset-password", lifetimeMs: DAY_MS, auditAction: "staff.password_reset" },
} as const;

type LinkKind = keyof typeof LINK_KINDS;

export interface PasswordLink {
  userId: string;
  kind: LinkKind;
  token: string;
  expiresAt: Date;
}

/** The token is in the fragment, which browsers send to no server or proxy. */
export function buildPasswordLinkUrl(publicUrl: string, { kind, token }: PasswordLink): string {
  return `${publicUrl}${LINK_KINDS[kind].path}#token=${token}`;
}

/** Replaces the user's pending link. A user without a password gets an invitation, any other a reset link. */
export async function replacePasswordLink(
  transaction: Transaction,
  { userId, issuedByUserId }: { userId: string; issuedByUserId: string | null },
  now: Date,
): Promise<PasswordLink> {
  const hasPassword = (await transaction.$count(authAccounts, eq(authAccounts.userId, userId))) > 0;
  const kind = hasPassword ? "reset" : "invitation";
  // Alphanumeric, because messaging apps drop trailing punctuation from a link.
  const token = generateRandomString(TOKEN_LENGTH, "a-z", "A-Z", "0-9");
  const expiresAt = addMilliseconds(now, LINK_KINDS[kind].lifetimeMs);
  const values = { tokenHash: hashToken(token), kind, issuedByUserId, expiresAt } as const;
  await transaction
    .insert(passwordLinks)
    .values({ userId, ...values })
    .onDuplicateKeyUpdate({ set: values });
  return { userId, kind, token, expiresAt };
}

/** Throws link_invalid for an unknown, used or expired token. The row lock makes concurrent redemptions wait. */
export async function getPasswordLink(
  executor: Executor,
  token: string,
  now: Date,
): Promise<{ kind: LinkKind; user: Actor }> {
  const [link] = await executor
    .select()
    .from(passwordLinks)
    .where(and(eq(passwordLinks.tokenHash, hashToken(token)), gt(passwordLinks.expiresAt, now)))
    .for("update");
  const user = link && (await findActor(executor, link.userId));
  if (!user) throw new ApiError("link_invalid");
  return { kind: link.kind, user };
}

/** Sets the password, which also deletes the link, and returns the user's email address. */
export async function redeemPasswordLink(
  transaction: Transaction,
  redemption: { token: string; password: string; name?: string },
  now: Date,
): Promise<string> {
  const { kind, user } = await getPasswordLink(transaction, redemption.token, now);
  const name = (kind === "invitation" && redemption.name) || user.name;
  await transaction.update(users).set({ name, updatedAt: now }).where(eq(users.id, user.id));
  await setPassword(transaction, { userId: user.id, password: redemption.password }, now);
  const event = { action: LINK_KINDS[kind].auditAction, subjectId: user.id, subjectLabel: name };
  await insertAuditEntry(transaction, { ...user, name }, event, now);
  return user.email;
}
