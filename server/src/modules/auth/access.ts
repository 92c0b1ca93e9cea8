import type { OpenAPIHono } from "@hono/zod-openapi";
import type { Context, MiddlewareHandler } from "hono";
import type { Database } from "../../db/database.ts";
import type { Role } from "../../domain/roles.ts";
import { ApiError } from "../../http/errors.ts";
import { describeProblems } from "../../http/problem.ts";
import { assertMinimumRole, findActor, type Actor } from "./actor.ts";
import type { Auth } from "./auth.ts";

export interface PortalEnv {
  Variables: { actor: Actor; authSessionId: string };
}

export type PortalRouter = OpenAPIHono<PortalEnv>;

interface RouteAccess {
  tags: string[];
  description: string;
  security: { portalCookie: string[] }[];
  middleware: MiddlewareHandler<PortalEnv>;
}

/** The error responses that every signed-in route can give. */
export const ACCESS_PROBLEMS = describeProblems("validation_failed", "unauthorized", "forbidden", "not_found");

/** Returns undefined without a valid session cookie, and for a deactivated user. */
export async function findSignIn(
  auth: Auth,
  database: Database,
  context: Context,
): Promise<PortalEnv["Variables"] | undefined> {
  const session = await auth.getSession(context);
  const actor = session && (await findActor(database, session.userId));
  return actor && { actor, authSessionId: session.id };
}

export function requireSignIn(auth: Auth, database: Database): MiddlewareHandler<PortalEnv> {
  return async (context, next) => {
    const signIn = await findSignIn(auth, database, context);
    if (!signIn) throw new ApiError("unauthorized");
    context.set("actor", signIn.actor);
    context.set("authSessionId", signIn.authSessionId);
    await next();
  };
}

/** Returns the `createRoute` properties that enforce and document `minimumRole`. */
export function requireRole(minimumRole: Role): RouteAccess {
  return {
    tags: ["Portal"],
    description: `Minimum role: ${minimumRole}.`,
    security: [{ portalCookie: [] }],
    middleware: async (context, next) => {
      assertMinimumRole(context.var.actor, minimumRole);
      await next();
    },
  };
}
