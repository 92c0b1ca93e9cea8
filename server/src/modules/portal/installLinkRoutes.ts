import { createRoute, z, type OpenAPIHono } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import { createRouter, describeJsonResponse } from "../../http/router.ts";

const installLinksSchema = z.object({ iosUrl: z.url().nullable(), androidUrl: z.url().nullable() });

const getInstallLinksRoute = createRoute({
  method: "get",
  path: "/install-links",
  operationId: "getInstallLinks",
  summary: "Get the app's install links for the public pairing page",
  tags: ["Portal"],
  responses: { 200: describeJsonResponse(installLinksSchema, "A link is null when its setting is absent.") },
});

export function createInstallLinkRouter({ config }: AppDependencies): OpenAPIHono {
  const router = createRouter();
  router.openapi(getInstallLinksRoute, (context) =>
    context.json({ iosUrl: config.iosInstallUrl, androidUrl: config.androidInstallUrl }, 200),
  );
  return router;
}
