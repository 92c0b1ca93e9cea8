import type { Database } from "../../db/database.ts";
import { comments } from "../../db/schema/annotations.ts";
import { runTransaction } from "../../db/transaction.ts";
import { lockPermittedEvaluation, type EvaluationRequest } from "../evaluations/access.ts";
import { insertSessionAuditEntry } from "./audit.ts";

export function addComment(database: Database, request: EvaluationRequest, text: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { session } = await lockPermittedEvaluation(transaction, request);
    await transaction
      .insert(comments)
      .values({ text, sessionId: session.id, userId: request.actor.id, createdAt: request.now });
    await insertSessionAuditEntry(transaction, request, session, {
      action: "session.comment_added",
      description: text,
    });
  });
}
