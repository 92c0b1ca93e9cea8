import { runSnapshotRead } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { findCurrentOutcome } from "../annotations/outcomes.ts";
import { findDefaultPurchaseDate } from "../annotations/purchaseDate.ts";
import { getPhotoState, listPhotos } from "../photos/declarations.ts";
import { buildStepResult, listSteps } from "../sessions/readSessions.ts";
import { getPermittedEvaluation, type EvaluationRequest } from "./access.ts";
import { listHistoryEvents } from "./history.ts";
import { listOtherEvaluations } from "./otherEvaluations.ts";
import type { Evaluation } from "./schemas.ts";
import { buildStaffSummary } from "./summaries.ts";

export function readEvaluation({ config, database }: AppDependencies, request: EvaluationRequest): Promise<Evaluation> {
  return runSnapshotRead(database, async (transaction) => {
    const { session, store } = await getPermittedEvaluation(transaction, request);
    const { id, serial, secondarySerial, startedAt, completedAt } = session;
    const photoRows = await listPhotos(transaction, [id]);
    return {
      ...buildStaffSummary(session, store),
      url: `${config.publicUrl}/portal/evaluations/${id}`,
      evaluationTarget: session.evaluationTarget,
      recordedSerials: { serial, secondarySerial },
      cancelReason: session.cancelReason,
      voidReason: (await findCurrentOutcome(transaction, id))?.reason ?? null,
      defaultPurchaseDate: await findDefaultPurchaseDate(transaction, request, store.timeZone),
      conditionChecks: session.conditionChecks,
      // A device clock that was set back during the evaluation gives no duration.
      durationMs: completedAt && completedAt >= startedAt ? completedAt.getTime() - startedAt.getTime() : null,
      hasClockSkew: session.hasClockSkew,
      steps: (await listSteps(transaction, [id])).map(buildStepResult),
      photos: photoRows.map((photo) => ({ id: photo.id, lens: photo.lens, state: getPhotoState(photo) })),
      otherEvaluations: await listOtherEvaluations(transaction, request.actor, session, request.now),
      history: await listHistoryEvents(transaction, session, store, photoRows),
    };
  });
}
