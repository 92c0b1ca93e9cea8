/**
 * Runs the production app, the portal and the control routes under /test, for integration and end-to-end tests.
 * Prints one JSON line, {url, databaseName, photoDirectory}, when ready, and deletes its data on SIGTERM.
 *
 * PORT                 default 0, which selects a free port
 * CORS_ORIGINS         as in production
 * TEST_DATABASE_NAME   with PHOTO_DIRECTORY, restarts on the data of a killed process
 */
import { hash } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { dropDatabase, prepareDatabase } from "../dev/databaseServer.ts";
import { createOnDemandPagesRouter } from "../dev/portalPages.ts";
import { createApp } from "../src/app.ts";
import { systemClock } from "../src/clock.ts";
import { loadConfig } from "../src/config.ts";
import { closeDatabase, getDatabaseName } from "../src/db/database.ts";
import { startHttpServer, waitForShutdownSignal } from "../src/http/listen.ts";
import { createLogger } from "../src/logger.ts";
import { runEntryPoint } from "../src/runEntryPoint.ts";
import { createControlRouter } from "./support/controlRoutes.ts";
import { createTestDatabaseUrl } from "./support/testDatabase.ts";

await runEntryPoint(async () => {
  const existingDatabaseName = process.env.TEST_DATABASE_NAME || undefined;
  const shutdownSignal = waitForShutdownSignal();
  const databaseUrl = createTestDatabaseUrl(existingDatabaseName);
  const databaseName = getDatabaseName(databaseUrl);
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    // Alone, PHOTO_DIRECTORY may be inherited from the developer's shell and hold real photos.
    PHOTO_DIRECTORY: (existingDatabaseName && process.env.PHOTO_DIRECTORY) || path.join(tmpdir(), databaseName),
    AUTH_SECRET: hash("sha256", databaseName),
    PUBLIC_URL: "http://127.0.0.1",
    PORT: process.env.PORT || "0",
    CORS_ORIGINS: process.env.CORS_ORIGINS,
  });
  const { photoDirectory } = config;
  const database = await prepareDatabase(databaseUrl);

  try {
    await mkdir(photoDirectory, { recursive: true });
    // The app is created after listening, because its public URL includes the selected port.
    const server = await startHttpServer((request, bindings): unknown => app.fetch(request, bindings), config);
    const dependencies = {
      config: { ...config, publicUrl: server.url },
      database,
      logger: createLogger(process.stderr).child({}, { level: "warn" }),
      clock: systemClock,
    };
    const app = createApp(dependencies)
      .route("/test", createControlRouter(dependencies))
      .route("/", createOnDemandPagesRouter({ watchSources: false }));
    console.log(JSON.stringify({ url: server.url, databaseName, photoDirectory }));

    await shutdownSignal;
    await server.close();
  } finally {
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true, force: true });
  }
});
