import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/chromium";

// Playwright empties its output directory, so concurrent runs each need their own. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: "e2e",
  outputDir: `test-results/run-${process.env.E2E_RUN_ID}`,
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    locale: "en-US",
    viewport: { width: 1440, height: 900 },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-background-networking", "--disable-quic"] },
  },
});
