import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";
import type { CaptureOptions } from "./fixtures";

const APP_VARIANTS: Record<string, Partial<CaptureOptions>> = {
  "app-en": { displays: ["phone-light", "phone-dark", "small-light", "tablet-light"] },
  "app-vi": { displays: ["phone-light", "small-dark"], language: "vi" },
  "app-ja": { displays: ["small-light", "phone-dark", "tablet-dark"], language: "ja" },
  "app-long-texts": { displays: ["phone-light", "small-light"], hasLongTexts: true },
};

const PORTAL_VARIANTS: Record<string, Partial<CaptureOptions>> = {
  "portal-desktop": { displays: ["desktop-light", "desktop-dark"] },
  "portal-tablet": { displays: ["tablet-light", "tablet-dark"] },
  "portal-phone": { displays: ["phone-light", "phone-dark"] },
};

export default defineConfig<CaptureOptions>({
  ...baseConfig,
  testDir: ".",
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: "../support/globalSetup.ts",
  timeout: 600_000,
  use: { ...baseConfig.use, reducedMotion: "reduce" },
  projects: [
    ...Object.entries(APP_VARIANTS).map(([name, use]) => ({ name, use, testMatch: "app*.capture.ts" })),
    { name: "sample-data", testMatch: "sampleData.setup.ts" },
    ...Object.entries(PORTAL_VARIANTS).map(([name, use]) => ({
      name,
      use,
      testMatch: "portal*.capture.ts",
      dependencies: ["sample-data"],
    })),
  ],
});
