import { mkdtempSync, rmSync, watch } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Hono } from "hono";
import { createPortalPagesRouter } from "../src/modules/portal/pages.ts";

const PORTAL_DIRECTORY = path.join(import.meta.dirname, "../portal");
const SOURCE_DIRECTORIES = [path.join(PORTAL_DIRECTORY, "src"), path.join(import.meta.dirname, "../src/domain")];

async function buildPortal(outputDirectory: string): Promise<void> {
  const { build } = await import("vite");
  // Earlier assets stay, because an open tab still imports them.
  await build({ root: PORTAL_DIRECTORY, logLevel: "error", build: { outDir: outputDirectory, emptyOutDir: false } });
}

/**
 * Serves the portal as production does, from a temporary build that the first page request starts.
 * With `watchSources`, the first page load after a source change builds again.
 */
export function createOnDemandPagesRouter({ watchSources }: { watchSources: boolean }): Hono {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), "gradebench-portal-"));
  process.on("exit", () => rmSync(buildDirectory, { recursive: true, force: true }));

  let currentBuild: Promise<void> | undefined;
  for (const directory of watchSources ? SOURCE_DIRECTORIES : []) {
    watch(directory, { recursive: true, persistent: false }, () => (currentBuild = undefined));
  }

  return new Hono()
    .on("GET", ["/pair", "/portal/*"], async (_context, next) => {
      await (currentBuild ??= buildPortal(buildDirectory));
      await next();
    })
    .route("/", createPortalPagesRouter(buildDirectory));
}
