import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestPortal } from "../../../test/support/staff.ts";
import { createTestApp } from "../../../test/support/testApp.ts";
import { assertPortalBuilt, createPortalPagesRouter } from "./pages.ts";

function createAppWithPages() {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), "gradebench-portal-"));
  onTestFinished(() => rmSync(buildDirectory, { recursive: true }));
  mkdirSync(path.join(buildDirectory, "assets"));
  for (const fileName of ["index.html", "pair.html", "assets/main.js"]) {
    writeFileSync(path.join(buildDirectory, fileName), fileName);
  }
  const testApp = createTestApp();
  testApp.app.route("/", createPortalPagesRouter(buildDirectory));
  return testApp;
}

test("names the build command when the build is missing", () => {
  expect(() => assertPortalBuilt(import.meta.dirname)).toThrow("npm --prefix server run build");
});

test("redirects / to the portal", async () => {
  const response = await createAppWithPages().sendRequest("GET", "/");

  expect(response.headers.get("Location")).toBe("/portal/");
});

test.for([
  ["/portal", "index.html", "no-cache"],
  ["/portal/", "index.html", "no-cache"],
  ["/portal/evaluations/1042", "index.html", "no-cache"],
  ["/pair", "pair.html", "no-cache"],
  ["/portal/assets/main.js", "assets/main.js", "public, max-age=31536000, immutable"],
] as const)("serves %s from %s with security headers", async ([url, fileName, cacheControl]) => {
  const response = await createAppWithPages().sendRequest("GET", url);

  expect(await response.text()).toBe(fileName);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "cache-control": cacheControl,
    "content-security-policy": expect.stringMatching(/default-src 'self'.*frame-ancestors 'none'/),
    "referrer-policy": "no-referrer",
  });
});

test("answers a missing asset with an uncached 404", async () => {
  const response = await createAppWithPages().sendRequest("GET", "/portal/assets/missing.js");

  expect(response.headers.get("Cache-Control")).toBe("no-store");
  await expectProblem(response, 404, "not_found");
});

test("answers an unknown API path with a problem, not the portal's page", async () => {
  const owner = await (await createTestPortal(createAppWithPages())).signInAs("owner");

  await expectProblem(await owner.sendRequest("GET", "/unknown"), 404, "not_found");
});

test("gives the pairing page the configured install links", async () => {
  const { sendRequest } = createTestApp({ IOS_INSTALL_URL: "https://install.example/ios" });

  const response = await sendRequest("GET", "/portal/api/install-links");

  expect(await response.json()).toEqual({ iosUrl: "https://install.example/ios", androidUrl: null });
});

test("logs a portal API request under its own route, not the pages' wildcard", async () => {
  const { sendRequest, logLines } = createAppWithPages();

  await sendRequest("GET", "/portal/api/me");

  expect(logLines.map((line) => JSON.parse(line).route)).toEqual(["/portal/api/me"]);
});
