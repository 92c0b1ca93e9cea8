import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { serialCorrections } from "../../db/schema/annotations.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { SerialCorrectionInput } from "../../domain/annotationSchemas.ts";
import { lockPermittedEvaluation, type EvaluationRequest } from "../evaluations/access.ts";
import { getCurrentSerials } from "../evaluations/currentValues.ts";
import { insertSessionAuditEntry } from "./audit.ts";

/** Appends a correction and leaves the recorded serial as it is. Does nothing if `serial` is already the current one. */
export function correctSerial(
  database: Database,
  request: EvaluationRequest,
  input: SerialCorrectionInput,
): Promise<void> {
  const { field, serial, reason } = input;
  return runTransaction(database, async (transaction) => {
    const { session } = await lockPermittedEvaluation(transaction, request);
    const previousSerial = getCurrentSerials(session)[field];
    if (serial === previousSerial) return;

    await transaction
      .insert(serialCorrections)
      .values({ ...input, previousSerial, sessionId: session.id, userId: request.actor.id, createdAt: request.now });
    await transaction
      .update(sessions)
      .set(field === "serial" ? { correctedSerial: serial } : { correctedSecondarySerial: serial })
      .where(eq(sessions.id, session.id));
    await insertSessionAuditEntry(transaction, request, session, {
      action: "session.serial_corrected",
      description: `${previousSerial ?? "None"} → ${serial} · ${reason}`,
    });
  });
}
