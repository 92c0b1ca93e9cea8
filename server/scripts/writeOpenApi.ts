import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";
import packageJson from "../package.json" with { type: "json" };
import { createApp } from "../src/app.ts";
import { systemClock } from "../src/clock.ts";
import { loadConfig } from "../src/config.ts";
import { closeDatabase, createDatabase } from "../src/db/database.ts";
import { createLogger } from "../src/logger.ts";

// The app serves no request here, so the pool never connects and the settings only need to be valid.
const config = loadConfig({
  DATABASE_URL: "mysql://localhost/unused",
  PHOTO_DIRECTORY: "unused",
  AUTH_SECRET: randomBytes(32).toString("hex"),
  PUBLIC_URL: "http://localhost",
});
const database = createDatabase(config.databaseUrl);
const app = createApp({ config, database, logger: createLogger(), clock: systemClock });

const document = app.getOpenAPI31Document({
  openapi: "3.1.0",
  info: { title: "Gradebench API", version: packageJson.version },
});
await writeFile(new URL("../openapi.json", import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
await closeDatabase(database);
