import type { Executor } from "../../db/database.ts";
import { listDays } from "../../domain/dayRange.ts";
import type { EvaluationFilter } from "../../domain/evaluationFilter.ts";
import { GRADES, STEP_KEYS } from "../../domain/session.ts";
import { getDayStart } from "../../domain/storeTime.ts";
import { getPermittedStore, type Actor } from "../auth/actor.ts";
import { buildEvaluationQuery, type EvaluationQuery } from "../evaluations/query.ts";
import { countByDay, countMatches, findMedianDurationMs, sumByTechnician } from "./aggregates.ts";
import type { Figure, Overview, OverviewScope } from "./schemas.ts";

interface OverviewRequest {
  executor: Executor;
  actor: Actor;
  scope: OverviewScope;
  now: Date;
}

const COMPLETED: EvaluationFilter = { status: "completed" };
const PURCHASES: EvaluationFilter = { dateBasis: "purchase" };

function buildQuery(
  { executor, actor, scope, now }: OverviewRequest,
  filter: EvaluationFilter = {},
): Promise<EvaluationQuery> {
  return buildEvaluationQuery(executor, actor, { ...scope, ...filter }, now);
}

function buildFigure({ scope }: OverviewRequest, filter: EvaluationFilter, count = 0): Figure {
  return { count, filter: { ...scope, ...filter } };
}

/** Counts each figure with the condition of its own filter, so it cannot differ from the list that it links to. */
async function readCounts(
  request: OverviewRequest,
): Promise<Pick<Overview, "evaluations" | "completed" | "grades" | "failedSteps" | "alerts">> {
  const evaluations = buildFigure(request, {});
  const completed = buildFigure(request, COMPLETED);
  const grades = GRADES.map((grade) => ({ grade, evaluations: buildFigure(request, { grade }) }));
  const steps = STEP_KEYS.map((stepKey) => ({ stepKey, evaluations: buildFigure(request, { failedStep: stepKey }) }));
  const alerts = {
    noOutcome: buildFigure(request, { ...COMPLETED, outcome: "none" }),
    missingPhotos: buildFigure(request, { missingPhotos: "true" }),
    openOverHour: buildFigure(request, { openOverHour: "true" }),
    missingSerial: buildFigure(request, { outcome: "purchased", missingSerial: "true" }),
  };

  const figures = [
    evaluations,
    completed,
    ...[...grades, ...steps].map((entry) => entry.evaluations),
    ...Object.values(alerts),
  ];
  const conditions = await Promise.all(
    figures.map(async ({ filter }) => (await buildQuery(request, filter)).condition),
  );
  const counts = await countMatches(request.executor, await buildQuery(request), conditions);
  for (const [index, figure] of figures.entries()) figure.count = counts[index] ?? 0;

  const failedSteps = steps
    .filter((step) => step.evaluations.count > 0)
    .sort((first, second) => second.evaluations.count - first.evaluations.count);
  return { evaluations, completed, grades, failedSteps, alerts };
}

async function readDays(request: OverviewRequest): Promise<Overview["days"]> {
  const { timeZone } = getPermittedStore(request.actor, request.scope.storeId);
  const days = listDays(request.scope);
  const dayStarts = days.map((day) => getDayStart(day, timeZone));
  const rows = await countByDay(request.executor, await buildQuery(request), dayStarts);
  return days.map((day, index) => {
    const row = rows.find(({ dayIndex }) => dayIndex === index);
    return {
      day,
      evaluations: buildFigure(request, { from: day, to: day }, row?.evaluationCount),
      purchased: buildFigure(request, { from: day, to: day, outcome: "purchased" }, row?.purchasedCount),
    };
  });
}

async function readTechnicians(request: OverviewRequest): Promise<Overview["technicians"]> {
  const rows = await sumByTechnician(request.executor, await buildQuery(request), await buildQuery(request, PURCHASES));
  return rows.map(({ name, evaluationCount, completedCount, purchaseCount, amountPaid }) => ({
    name,
    evaluations: buildFigure(request, { technician: name }, evaluationCount),
    completed: buildFigure(request, { ...COMPLETED, technician: name }, completedCount),
    purchases: buildFigure(request, { ...PURCHASES, technician: name }, purchaseCount),
    amountPaid,
  }));
}

/** Throws not_found unless `scope.storeId` is permitted. */
export async function readOverview(request: OverviewRequest): Promise<Overview> {
  const technicians = await readTechnicians(request);
  const purchaseCount = technicians.reduce((sum, { purchases }) => sum + purchases.count, 0);
  return {
    ...(await readCounts(request)),
    purchases: buildFigure(request, PURCHASES, purchaseCount),
    amountPaid: technicians.reduce((sum, { amountPaid }) => sum + amountPaid, 0),
    medianDurationMs: await findMedianDurationMs(request.executor, await buildQuery(request, COMPLETED)),
    days: await readDays(request),
    technicians,
  };
}
