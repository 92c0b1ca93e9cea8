import path from "node:path";
import { createApp } from "../src/app.ts";
import { systemClock } from "../src/clock.ts";
import { loadConfig } from "../src/config.ts";
import { closeDatabase } from "../src/db/database.ts";
import { startHttpServer, waitForShutdownSignal } from "../src/http/listen.ts";
import { createLogger } from "../src/logger.ts";
import { runEntryPoint } from "../src/runEntryPoint.ts";
import { getDevelopmentDatabaseUrl, prepareDatabase } from "./databaseServer.ts";
import { createOnDemandPagesRouter } from "./portalPages.ts";
import { createDevRouter } from "./routes.ts";
import { seedSampleData } from "./sampleData/seed.ts";
import { seedSampleStore } from "./sampleStore.ts";
import { seedTestLogins } from "./testLogins.ts";

await runEntryPoint(async () => {
  const config = loadConfig({
    PHOTO_DIRECTORY: path.join(import.meta.dirname, "../.data/photos"),
    AUTH_SECRET: "development-only-secret-0123456789",
    PUBLIC_URL: `http://localhost:${process.env.PORT || 3000}`,
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  const database = await prepareDatabase(config.databaseUrl);
  // Request lines would scroll the pairing code out of the terminal.
  const logger = createLogger().child({}, { level: "warn" });
  const dependencies = { config, database, logger, clock: systemClock };
  await seedSampleStore(database, systemClock.getCurrentTime());
  await seedTestLogins(database, systemClock.getCurrentTime());
  await seedSampleData(dependencies);

  const app = createApp(dependencies)
    .route("/dev", createDevRouter(dependencies))
    .route("/", createOnDemandPagesRouter({ watchSources: true }));
  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app.fetch, config);
  console.log(`Development server listening on ${server.url}`);

  await shutdownSignal;
  await server.close();
  await closeDatabase(database);
});
