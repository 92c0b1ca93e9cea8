import { createApp } from "./app.ts";
import { systemClock } from "./clock.ts";
import { loadConfig } from "./config.ts";
import { closeDatabase, connectDatabase } from "./db/database.ts";
import { assertDatabaseMigrated } from "./db/migrate.ts";
import { startHttpServer, waitForShutdownSignal } from "./http/listen.ts";
import { createLogger } from "./logger.ts";
import { startCleanupScheduler } from "./modules/cleanup/scheduler.ts";
import { preparePhotoDirectory } from "./modules/photos/storage.ts";
import { assertPortalBuilt, createPortalPagesRouter } from "./modules/portal/pages.ts";
import { runEntryPoint } from "./runEntryPoint.ts";

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  assertPortalBuilt();
  const database = await connectDatabase(config.databaseUrl);
  await assertDatabaseMigrated(database);
  await preparePhotoDirectory(config.photoDirectory);

  const logger = createLogger();
  const dependencies = { config, database, logger, clock: systemClock };
  const app = createApp(dependencies).route("/", createPortalPagesRouter());
  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app.fetch, config);
  const cleanupScheduler = startCleanupScheduler(dependencies);
  logger.info({ url: server.url }, "listening");

  logger.info({ signal: await shutdownSignal }, "shutting down");
  await Promise.all([server.close(), cleanupScheduler.stop()]);
  await closeDatabase(database);
});
