import path from "node:path";
import type { Language } from "../../src/shared/i18n";
import { test as baseTest } from "../support/fixtures";
import { applyDisplay, saveScreenshot, saveScrolledScreenshots, type Display } from "./displays";
import { LONGEST_INPUTS, TYPICAL_INPUTS, type Inputs } from "./inputs";
import { TranslatedApp } from "./translatedApp";

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const LOCALES: Record<Language, string> = { en: "en-US", vi: "vi-VN", ja: "ja-JP" };
/** Logged only by a development bundle (PREVIEW_URL), because the captures set `reducedMotion`. */
const REDUCED_MOTION_WARNING = "[Reanimated] Reduced motion setting is enabled";

export interface CaptureOptions {
  /** Each state is captured on every display. The page is operated on the first. */
  displays: [Display, ...Display[]];
  language: Language;
  hasLongTexts: boolean;
}

interface CaptureFixtures {
  inputs: Inputs;
  /** screenshots/<project> */
  outputDirectory: string;
  /** A fresh install in `language`, on Pairing. */
  app: TranslatedApp;
  /** Saves <outputDirectory>/<display>/<name>.png. `isScrolled` adds the content outside the viewport. */
  captureState(name: string, options?: { isScrolled?: boolean }): Promise<void>;
}

export const test = baseTest.extend<CaptureOptions & CaptureFixtures>({
  displays: [["phone-light"], { option: true }],
  language: ["en", { option: true }],
  hasLongTexts: [false, { option: true }],

  locale: ({ language }, provide) => provide(LOCALES[language]),

  inputs: ({ hasLongTexts }, provide) => provide(hasLongTexts ? LONGEST_INPUTS : TYPICAL_INPUTS),

  store: async ({ createStore, inputs }, provide) => provide(await createStore({ name: inputs.storeName })),

  async page({ page, displays }, provide) {
    await applyDisplay(page, displays[0]);
    await provide(page);
  },

  async app({ page, language, inputs, consoleMonitor: { problems } }, provide) {
    // This listener runs after the monitor's, which was added first.
    page.context().on("console", () => {
      if (problems.at(-1)?.includes(REDUCED_MOTION_WARNING)) problems.pop();
    });
    const app = new TranslatedApp(page, language, inputs);
    await app.phone.launchApp();
    await provide(app);
  },

  outputDirectory: ({}, provide, { project }) => provide(path.join(SCREENSHOT_DIRECTORY, project.name)),

  captureState: ({ page, displays, outputDirectory }, provide) =>
    provide(async (name, { isScrolled = false } = {}) => {
      const saveImages = isScrolled ? saveScrolledScreenshots : saveScreenshot;
      // The reverse order ends on the first display.
      for (const display of displays.toReversed()) {
        await applyDisplay(page, display);
        await saveImages(page, path.join(outputDirectory, display), name);
      }
    }),
});
