import { createRoute, z, type OpenAPIHono } from "@hono/zod-openapi";
import { pingDatabase } from "../../db/database.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import { describeProblems } from "../../http/problem.ts";
import { createRouter, describeJsonResponse } from "../../http/router.ts";

const getHealthRoute = createRoute({
  method: "get",
  path: "/health",
  operationId: "getHealth",
  summary: "Check that the server reaches MySQL",
  tags: ["Device"],
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal("ok") }), "MySQL answers."),
    ...describeProblems("database_unavailable"),
  },
});

export function createHealthRouter({ database, logger }: AppDependencies): OpenAPIHono {
  const router = createRouter();

  router.openapi(getHealthRoute, async (context) => {
    try {
      await pingDatabase(database);
    } catch (error) {
      logger.error({ err: error }, "health check failed");
      throw new ApiError("database_unavailable");
    }
    return context.json({ status: "ok" as const }, 200);
  });

  return router;
}
