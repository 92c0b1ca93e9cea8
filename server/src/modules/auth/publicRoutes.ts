import { createRoute, z, type OpenAPIHono } from "@hono/zod-openapi";
import { passwordLinks } from "../../db/schema/staff.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { ROLES } from "../../domain/roles.ts";
import { passwordSetupSchema, signInSchema } from "../../domain/staffSchemas.ts";
import { describeProblems } from "../../http/problem.ts";
import { limitFailedAttempts } from "../../http/rateLimit.ts";
import { createRouter, describeJsonBody, describeJsonResponse } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { findSignIn } from "./access.ts";
import type { Auth } from "./auth.ts";
import { getPasswordLink, redeemPasswordLink } from "./passwordLinks.ts";
import { storeSchema } from "./schemas.ts";

const tokenSchema = z.string().trim();

const linkDetailsSchema = z
  .object({
    kind: z.enum(passwordLinks.kind.enumValues),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    organizationName: z.string(),
  })
  .openapi("PasswordLinkDetails");

const currentUserSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    organizationId: idSchema,
    organizationName: z.string(),
    stores: z.array(storeSchema),
  })
  .openapi("CurrentUser");

// A signed-out request gets 200, because browsers log a 401 as an error on every visit to the sign-in page.
const getCurrentUserRoute = createRoute({
  method: "get",
  path: "/me",
  operationId: "getCurrentUser",
  summary: "Get the signed-in user and the permitted stores",
  tags: ["Portal"],
  responses: {
    200: describeJsonResponse(z.union([currentUserSchema, z.null()]), "The user, or null without a sign-in."),
  },
});

const signInRoute = createRoute({
  method: "post",
  path: "/auth/sign-in",
  operationId: "signIn",
  summary: "Sign in with email and password",
  tags: ["Portal"],
  request: { body: describeJsonBody(signInSchema) },
  responses: {
    204: { description: "The session cookie is set." },
    ...describeProblems("validation_failed", "credentials_invalid", "rate_limited"),
  },
});

const signOutRoute = createRoute({
  method: "post",
  path: "/auth/sign-out",
  operationId: "signOut",
  summary: "End the current sign-in, if any",
  tags: ["Portal"],
  responses: { 204: { description: "The session cookie is cleared." } },
});

const lookUpLinkRoute = createRoute({
  method: "post",
  path: "/password-links/lookup",
  operationId: "lookUpPasswordLink",
  summary: "Describe an invitation or reset link without using it",
  tags: ["Portal"],
  request: { body: describeJsonBody(z.object({ token: tokenSchema })) },
  responses: {
    200: describeJsonResponse(linkDetailsSchema, "The link is valid."),
    ...describeProblems("validation_failed", "link_invalid"),
  },
});

const redeemLinkRoute = createRoute({
  method: "post",
  path: "/password-links/redeem",
  operationId: "redeemPasswordLink",
  summary: "Set a password through an invitation or reset link, and sign in",
  tags: ["Portal"],
  request: { body: describeJsonBody(passwordSetupSchema.extend({ token: tokenSchema })) },
  responses: {
    204: { description: "The session cookie is set." },
    ...describeProblems("validation_failed", "link_invalid"),
  },
});

export function createPublicAuthRouter(dependencies: AppDependencies, auth: Auth): OpenAPIHono {
  const { database, clock } = dependencies;
  const router = createRouter();

  router.openapi(getCurrentUserRoute, async (context) => {
    const signIn = await findSignIn(auth, database, context);
    return context.json(signIn?.actor ?? null, 200);
  });

  router.post(signInRoute.path, limitFailedAttempts(dependencies, "sign-in"));
  router.openapi(signInRoute, async (context) => {
    await auth.signIn(context, context.req.valid("json"));
    return context.body(null, 204);
  });

  router.openapi(signOutRoute, async (context) => {
    await auth.signOut(context);
    return context.body(null, 204);
  });

  router.openapi(lookUpLinkRoute, async (context) => {
    const { kind, user } = await getPasswordLink(database, context.req.valid("json").token, clock.getCurrentTime());
    const { name, email, role, organizationName } = user;
    return context.json({ kind, name, email, role, organizationName }, 200);
  });

  router.openapi(redeemLinkRoute, async (context) => {
    const redemption = context.req.valid("json");
    const email = await runTransaction(database, (transaction) =>
      redeemPasswordLink(transaction, redemption, clock.getCurrentTime()),
    );
    await auth.signIn(context, { email, password: redemption.password });
    return context.body(null, 204);
  });

  return router;
}
