import { isDeepStrictEqual } from "node:util";
import { desc, eq } from "drizzle-orm";
import type { Database, Executor } from "../../db/database.ts";
import { outcomes } from "../../db/schema/annotations.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { OutcomeInput } from "../../domain/annotationSchemas.ts";
import { describeOutcome, joinPhrases } from "../../domain/labels.ts";
import { formatDay } from "../../domain/storeTime.ts";
import { ApiError } from "../../http/errors.ts";
import { lockPermittedEvaluation, type EvaluationRequest } from "../evaluations/access.ts";
import { insertSessionAuditEntry } from "./audit.ts";
import { resolvePurchaseDate } from "./purchaseDate.ts";

type Outcome = Pick<typeof outcomes.$inferSelect, "kind" | "amountPaid" | "purchaseDate" | "reason">;

export async function findCurrentOutcome(executor: Executor, sessionId: string): Promise<Outcome | null> {
  const { kind, amountPaid, purchaseDate, reason } = outcomes;
  const [outcome] = await executor
    .select({ kind, amountPaid, purchaseDate, reason })
    .from(outcomes)
    .where(eq(outcomes.sessionId, sessionId))
    .orderBy(desc(outcomes.id))
    .limit(1);
  return outcome ?? null;
}

/**
 * Appends an outcome and makes it the session's current one. An outcome equal to the current one is not appended,
 * and the session's row lock serializes concurrent calls, so a repeated request records once.
 */
export function recordOutcome(database: Database, request: EvaluationRequest, input: OutcomeInput): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { session, store } = await lockPermittedEvaluation(transaction, request);
    if (input.kind !== "voided" && session.status !== "completed") {
      throw new ApiError("outcome_conflict", `status is "${session.status}", expected "completed"`);
    }

    const { kind } = input;
    const amountPaid = kind === "purchased" ? input.amountPaid : null;
    const purchaseDate =
      kind === "purchased"
        ? await resolvePurchaseDate(transaction, request, {
            requestedDate: input.purchaseDate,
            reportingTime: session.reportingTime,
            timeZone: store.timeZone,
          })
        : null;
    const outcome: Outcome = { kind, amountPaid, purchaseDate, reason: kind === "voided" ? input.reason : null };
    if (isDeepStrictEqual(outcome, await findCurrentOutcome(transaction, session.id))) return;

    await transaction
      .insert(outcomes)
      .values({ ...outcome, sessionId: session.id, userId: request.actor.id, createdAt: request.now });
    await transaction
      .update(sessions)
      .set({ outcome: kind, amountPaid, purchaseDate })
      .where(eq(sessions.id, session.id));
    await insertSessionAuditEntry(transaction, request, session, {
      action: "session.outcome_recorded",
      description: joinPhrases([
        describeOutcome(outcome, store),
        purchaseDate && formatDay(purchaseDate),
        outcome.reason,
      ]),
    });
  });
}
