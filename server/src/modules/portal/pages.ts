import { existsSync } from "node:fs";
import path from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { every, except } from "hono/combine";
import { compress } from "hono/compress";
import { OperatorError } from "../../operatorError.ts";
import { setDefaultCacheControl, setSecurityHeaders } from "./security.ts";

const DEFAULT_BUILD_DIRECTORY = path.join(import.meta.dirname, "../../../portal/dist");

export function assertPortalBuilt(buildDirectory: string = DEFAULT_BUILD_DIRECTORY): void {
  if (!existsSync(path.join(buildDirectory, "index.html"))) {
    throw new OperatorError("The portal is not built. Run: npm --prefix server run build");
  }
}

/** Serves the built portal at /portal and the pairing page at /pair. */
export function createPortalPagesRouter(buildDirectory: string = DEFAULT_BUILD_DIRECTORY): Hono {
  const router = new Hono();
  const prepareDocument = every(setSecurityHeaders, setDefaultCacheControl("no-cache"));

  router.get("/", (context) => context.redirect("/portal/"));
  router.get("/pair", prepareDocument, serveStatic({ root: buildDirectory, path: "pair.html" }));
  router.get(
    "/portal/assets/*",
    setSecurityHeaders,
    // Vite puts a content hash in each asset's file name.
    setDefaultCacheControl("public, max-age=31536000, immutable"),
    compress(),
    serveStatic({ root: buildDirectory, rewriteRequestPath: (requestPath) => requestPath.slice("/portal".length) }),
  );
  // The browser's router resolves every other path.
  router.get(
    "/portal/*",
    except(
      ["/portal/api/*", "/portal/assets/*"],
      prepareDocument,
      serveStatic({ root: buildDirectory, path: "index.html" }),
    ),
  );

  return router;
}
