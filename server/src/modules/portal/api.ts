import type { AppDependencies } from "../../dependencies.ts";
import { createRouter } from "../../http/router.ts";
import { createAnnotationRouter } from "../annotations/routes.ts";
import { createAuditRouter } from "../audit/routes.ts";
import { requireSignIn, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { createAccountRouter } from "../auth/accountRoutes.ts";
import { createAuth } from "../auth/auth.ts";
import { createPublicAuthRouter } from "../auth/publicRoutes.ts";
import { createCounterRouter } from "../counter/routes.ts";
import { createPairingCodeRouter } from "../devices/pairingCodeRoutes.ts";
import { createDeviceRouter } from "../devices/routes.ts";
import { createEvaluationRouter } from "../evaluations/routes.ts";
import { createExportRouter } from "../exports/routes.ts";
import { createOverviewRouter } from "../overview/routes.ts";
import { createStoreRouter } from "../stores/routes.ts";
import { createStaffRouter } from "../staff/routes.ts";
import { createInstallLinkRouter } from "./installLinkRoutes.ts";
import { refuseCrossOriginWrites, setDefaultCacheControl, setSecurityHeaders } from "./security.ts";

/** Creates the routes under /portal/api. */
export function createPortalApiRouter(dependencies: AppDependencies): PortalRouter {
  const auth = createAuth(dependencies);
  const router = createRouter<PortalEnv>();
  router.openAPIRegistry.registerComponent("securitySchemes", "portalCookie", {
    type: "apiKey",
    in: "cookie",
    name: "__Secure-gradebench.session_token",
    description: "Set by sign-in. The name has no __Secure- prefix when PUBLIC_URL uses http://.",
  });

  router.use(
    setSecurityHeaders,
    setDefaultCacheControl("no-store"),
    refuseCrossOriginWrites(dependencies.config.publicUrl),
  );
  router.route("/", createPublicAuthRouter(dependencies, auth));
  router.route("/", createInstallLinkRouter(dependencies));

  // Every router below requires a sign-in.
  router.use(requireSignIn(auth, dependencies.database));
  router.route("/", createAccountRouter(dependencies));
  router.route("/", createAnnotationRouter(dependencies));
  router.route("/", createAuditRouter(dependencies));
  router.route("/", createCounterRouter(dependencies));
  router.route("/", createDeviceRouter(dependencies));
  router.route("/", createEvaluationRouter(dependencies));
  router.route("/", createExportRouter(dependencies));
  router.route("/", createOverviewRouter(dependencies));
  router.route("/", createPairingCodeRouter(dependencies));
  router.route("/", createStaffRouter(dependencies));
  router.route("/", createStoreRouter(dependencies));

  return router;
}
