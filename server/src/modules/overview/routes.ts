import { createRoute } from "@hono/zod-openapi";
import { runSnapshotRead } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { createRouter, describeJsonResponse } from "../../http/router.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { readOverview } from "./readOverview.ts";
import { overviewSchema, overviewScopeSchema } from "./schemas.ts";

const getOverviewRoute = createRoute({
  ...requireRole("manager"),
  method: "get",
  path: "/overview",
  operationId: "getOverview",
  summary: "Get a store's figures for a range of days",
  request: { query: overviewScopeSchema },
  responses: { 200: describeJsonResponse(overviewSchema, "The figures."), ...ACCESS_PROBLEMS },
});

export function createOverviewRouter({ database, clock }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  router.openapi(getOverviewRoute, async (context) => {
    const request = { actor: context.var.actor, scope: context.req.valid("query"), now: clock.getCurrentTime() };
    return context.json(await runSnapshotRead(database, (executor) => readOverview({ ...request, executor })), 200);
  });

  return router;
}
