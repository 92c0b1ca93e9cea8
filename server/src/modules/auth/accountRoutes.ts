import { createRoute } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import { passwordChangeSchema } from "../../domain/staffSchemas.ts";
import { describeProblems } from "../../http/problem.ts";
import { limitFailedAttempts } from "../../http/rateLimit.ts";
import { createRouter, describeJsonBody } from "../../http/router.ts";
import { requireRole, type PortalEnv, type PortalRouter } from "./access.ts";
import { changePassword } from "./passwords.ts";

const changePasswordRoute = createRoute({
  ...requireRole("technician"),
  method: "post",
  path: "/auth/change-password",
  operationId: "changePassword",
  summary: "Change the password and end the user's other sign-ins",
  request: { body: describeJsonBody(passwordChangeSchema) },
  responses: {
    204: { description: "The password is changed." },
    ...describeProblems("validation_failed", "credentials_invalid", "unauthorized", "rate_limited"),
  },
});

export function createAccountRouter(dependencies: AppDependencies): PortalRouter {
  const { database, clock } = dependencies;
  const router = createRouter<PortalEnv>();

  router.post(changePasswordRoute.path, limitFailedAttempts(dependencies, "sign-in"));
  router.openapi(changePasswordRoute, async (context) => {
    const change = { ...context.req.valid("json"), keptSessionId: context.var.authSessionId };
    await changePassword(database, context.var.actor, change, clock.getCurrentTime());
    return context.body(null, 204);
  });

  return router;
}
