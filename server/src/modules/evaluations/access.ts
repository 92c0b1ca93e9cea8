import { eq } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { sessions, type SessionRow } from "../../db/schema/sessions.ts";
import { hasMinimumRole } from "../../domain/roles.ts";
import { getStoreDay } from "../../domain/storeTime.ts";
import { ApiError } from "../../http/errors.ts";
import { getPermittedStore, type Actor, type PermittedStore } from "../auth/actor.ts";
import { lockSession } from "../sessions/lockSession.ts";

export interface EvaluationRequest {
  actor: Actor;
  sessionId: string;
  now: Date;
}

interface PermittedEvaluation {
  session: SessionRow;
  store: PermittedStore;
}

/** A manager opens every evaluation of a permitted store; a technician, only today's. */
export function canOpenEvaluation(actor: Actor, session: SessionRow, now: Date): boolean {
  const store = actor.stores.find(({ id }) => id === session.storeId);
  if (!store) return false;
  if (hasMinimumRole(actor.role, "manager")) return true;
  return getStoreDay(session.reportingTime, store.timeZone) === getStoreDay(now, store.timeZone);
}

function authorizeEvaluation(session: SessionRow | undefined, { actor, now }: EvaluationRequest): PermittedEvaluation {
  if (!session) throw new ApiError("not_found");
  const store = getPermittedStore(actor, session.storeId);
  if (!canOpenEvaluation(actor, session, now)) {
    throw new ApiError("forbidden", `role "${actor.role}" is limited to today's evaluations`);
  }
  return { session, store };
}

/** Throws not_found outside the actor's stores, and forbidden unless `canOpenEvaluation`. */
export async function getPermittedEvaluation(
  executor: Executor,
  request: EvaluationRequest,
): Promise<PermittedEvaluation> {
  const [session] = await executor.select().from(sessions).where(eq(sessions.id, request.sessionId));
  return authorizeEvaluation(session, request);
}

/** Like `getPermittedEvaluation`, and holds the session's row lock until `transaction` ends. */
export async function lockPermittedEvaluation(
  transaction: Transaction,
  request: EvaluationRequest,
): Promise<PermittedEvaluation> {
  return authorizeEvaluation(await lockSession(transaction, request.sessionId), request);
}
