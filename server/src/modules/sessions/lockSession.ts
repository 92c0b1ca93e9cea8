import { eq } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { sessions, type SessionRow } from "../../db/schema/sessions.ts";

/** Serializes the changes to a session, its photos and its annotations. The lock is held until `transaction` ends. */
export async function lockSession(transaction: Transaction, sessionId: string): Promise<SessionRow | undefined> {
  const [session] = await transaction.select().from(sessions).where(eq(sessions.id, sessionId)).for("update");
  return session;
}
