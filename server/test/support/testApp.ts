import { randomBytes } from "node:crypto";
import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { inject, onTestFinished } from "vitest";
import { createApp } from "../../src/app.ts";
import { addMilliseconds } from "../../src/clock.ts";
import { loadConfig } from "../../src/config.ts";
import { closeDatabase, createDatabase } from "../../src/db/database.ts";
import { createLogger } from "../../src/logger.ts";

export interface RequestOptions {
  json?: unknown;
  body?: RequestInit["body"];
  headers?: Record<string, string>;
  clientAddress?: string;
}

export type TestApp = ReturnType<typeof createTestApp>;

function createFakeClock() {
  let currentTime = new Date();
  return {
    getCurrentTime: () => currentTime,
    setTime(time: Date | string) {
      currentTime = new Date(time);
    },
    advanceTime(durationMs: number) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
  };
}

/** Creates the production app on the run's database, for the current test. `settings` are environment variables. */
export function createTestApp(settings: Record<string, string> = {}) {
  const photoDirectory = mkdtempSync(path.join(tmpdir(), "gradebench-test-"));
  const environment = {
    DATABASE_URL: inject("databaseUrl"),
    PHOTO_DIRECTORY: photoDirectory,
    AUTH_SECRET: randomBytes(32).toString("hex"),
    PUBLIC_URL: "http://localhost",
    ...settings,
  };
  const config = loadConfig(environment);
  const logLines: string[] = [];
  const dependencies = {
    config,
    database: createDatabase(config.databaseUrl),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    clock: createFakeClock(),
  };
  const app = createApp(dependencies);
  // Attempt limits are counted by address in the shared database, so each test has its own address.
  const defaultClientAddress = `10.${randomBytes(3).join(".")}`;

  onTestFinished(async () => {
    await closeDatabase(dependencies.database);
    await rm(photoDirectory, { recursive: true, force: true });
  });

  /** Calls the app in this process; no socket is opened. */
  async function sendRequest(method: string, url: string, options: RequestOptions = {}) {
    const { json, body, headers, clientAddress = defaultClientAddress } = options;
    const content =
      json === undefined
        ? { body, headers }
        : { body: JSON.stringify(json), headers: { "Content-Type": "application/json", ...headers } };
    return app.request(url, { method, ...content }, { incoming: { socket: { remoteAddress: clientAddress } } });
  }

  return { ...dependencies, app, environment, logLines, sendRequest };
}
