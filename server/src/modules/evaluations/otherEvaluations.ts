import { desc, eq, inArray } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { stores } from "../../db/schema/organizations.ts";
import { sessions, type SessionRow } from "../../db/schema/sessions.ts";
import { getStoreDay } from "../../domain/storeTime.ts";
import type { Actor } from "../auth/actor.ts";
import { canOpenEvaluation } from "./access.ts";
import { getCurrentSerials, getFinalAssessment } from "./currentValues.ts";
import { buildSerialConditions, getEquivalentSerials } from "./identifierConditions.ts";
import { findSessionIds } from "./indexedCondition.ts";
import type { OtherEvaluation } from "./schemas.ts";

/** Bounds the work for a dummy serial that staff enter for many devices. */
const MAX_MATCH_COUNT = 1000;

function listCurrentSerials(session: SessionRow): string[] {
  return Object.values(getCurrentSerials(session)).filter((serial) => serial !== null);
}

/** Compares current serials only: a mistyped serial stops linking two records once it is corrected. */
function isOtherEvaluation(candidate: SessionRow, session: SessionRow): boolean {
  const serials = listCurrentSerials(session).flatMap(getEquivalentSerials);
  return candidate.id !== session.id && listCurrentSerials(candidate).some((serial) => serials.includes(serial));
}

function isPreviousEvaluation(candidate: SessionRow, session: SessionRow): boolean {
  return candidate.reportingTime <= session.reportingTime && isOtherEvaluation(candidate, session);
}

/** Returns the organization's sessions that have, or once had, a serial of `rows`, newest first. */
async function findCandidates(executor: Executor, organizationId: string, rows: SessionRow[]) {
  const serials = rows.flatMap(listCurrentSerials).flatMap(getEquivalentSerials);
  if (serials.length === 0) return [];
  const sessionIds = await findSessionIds(
    executor,
    organizationId,
    buildSerialConditions(executor, serials),
    MAX_MATCH_COUNT,
  );
  return executor
    .select({ candidate: sessions, storeName: stores.name, timeZone: stores.timeZone })
    .from(sessions, { forceIndex: "PRIMARY" })
    .innerJoin(stores, eq(stores.id, sessions.storeId))
    .where(inArray(sessions.id, sessionIds))
    .orderBy(desc(sessions.reportingTime));
}

/** Returns the ids of those `rows` whose device the organization had evaluated earlier. */
export async function findPreviouslyEvaluatedIds(
  executor: Executor,
  organizationId: string,
  rows: SessionRow[],
): Promise<Set<string>> {
  const candidates = await findCandidates(executor, organizationId, rows);
  const matchingRows = rows.filter((row) => candidates.some(({ candidate }) => isPreviousEvaluation(candidate, row)));
  return new Set(matchingRows.map(({ id }) => id));
}

/** Lists the organization's other evaluations of the device in `session`, also those outside the actor's stores. */
export async function listOtherEvaluations(
  executor: Executor,
  actor: Actor,
  session: SessionRow,
  now: Date,
): Promise<OtherEvaluation[]> {
  return (await findCandidates(executor, actor.organizationId, [session]))
    .filter(({ candidate }) => isOtherEvaluation(candidate, session))
    .map(({ candidate, storeName, timeZone }) => ({
      id: canOpenEvaluation(actor, candidate, now) ? candidate.id : null,
      storeName,
      day: getStoreDay(candidate.reportingTime, timeZone),
      status: candidate.status,
      grade: getFinalAssessment(candidate).grade,
      outcome: candidate.outcome,
      isPrevious: isPreviousEvaluation(candidate, session),
    }));
}
