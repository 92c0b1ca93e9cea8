import { execSync } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { beforeAll, expect, test } from "vitest";
import { startProcess } from "../test/support/processes.ts";
import { createTestApp } from "../test/support/testApp.ts";
import { createUnmigratedDatabase } from "../test/support/unmigratedDatabase.ts";

// The production server refuses to start without the portal's build. Vitest's NODE_ENV would select React's debug build.
beforeAll(() => {
  execSync("npm run build", {
    cwd: import.meta.dirname,
    env: { ...process.env, NODE_ENV: "production" },
    stdio: "pipe",
  });
});

function startServer(overrides: Record<string, string> = {}) {
  return startProcess(["src/main.ts"], { ...createTestApp().environment, PORT: "0", ...overrides });
}

test("refuses an unmigrated database with one line that names the command", async () => {
  const { exitCode, stderr } = await startServer({ DATABASE_URL: await createUnmigratedDatabase() }).waitForExit();

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^The database of DATABASE_URL .* cli -- migrate\n$/);
});

test("finishes a running request after SIGTERM, then exits", async () => {
  const server = startServer();
  const { url } = await server.readFirstJsonLine();
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const runningRequest = request(`${url}/auth/refresh`, { method: "POST", headers });
  await once(runningRequest, "continue");

  server.child.kill("SIGTERM");
  await once(server.child.stdout, "data");
  const [response] = await once(runningRequest.end(JSON.stringify({ refreshToken: "unknown" })), "response");
  response.resume();

  expect(response.statusCode).toBe(403);
  expect((await server.waitForExit()).exitCode).toBe(0);
});
