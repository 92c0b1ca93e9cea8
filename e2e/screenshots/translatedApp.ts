import { expect, type Locator, type Page } from "@playwright/test";
import type {} from "../../dev/phone/previewStorage";
import { STEP_KEYS, type StepKey } from "../../src/shared/domain/enums";
import { TOUCH_COLUMN_COUNT, TOUCH_ROW_COUNT } from "../../src/shared/domain/touchGrid";
import { createI18n, type Language, type TranslationKey } from "../../src/shared/i18n";
import { PhonePage } from "../support/phonePage";
import type { Inputs } from "./inputs";

type Values = Record<string, string | number>;

/** Operates the app in any language, locating each control by its translation key. */
export class TranslatedApp {
  readonly phone: PhonePage;
  readonly translateKey: (key: TranslationKey, values?: Values) => string;

  constructor(
    page: Page,
    language: Language,
    private readonly inputs: Inputs,
  ) {
    const { t } = createI18n(language);
    this.phone = new PhonePage(page);
    this.translateKey = (key, values) => t(key, { ...values });
  }

  async pressButton(key: TranslationKey, values?: Values): Promise<void> {
    // A dialog is last in the DOM, and can repeat the label of the button that opened it.
    await this.phone.getButton(this.translateKey(key, values)).last().click();
  }

  async fillField(key: TranslationKey, text: string): Promise<void> {
    await this.phone.page
      .getByLabel(this.translateKey(key), { exact: true })
      .and(this.phone.page.locator("input:visible, textarea:visible"))
      .fill(text);
  }

  getOption(groupKey: TranslationKey, optionKey: TranslationKey): Locator {
    return this.phone.getOption(this.translateKey(groupKey), this.translateKey(optionKey));
  }

  /** Resolves once the choice is saved. */
  async chooseOption(groupKey: TranslationKey, optionKey: TranslationKey): Promise<void> {
    const option = this.getOption(groupKey, optionKey);
    await option.click();
    await expect(option).toBeChecked();
  }

  async waitForText(key: TranslationKey, values?: Values): Promise<void> {
    await this.phone.getText(this.translateKey(key, values)).first().waitFor();
  }

  async submitPairingForm(code: string): Promise<void> {
    await this.fillField("pairing.code", code);
    await this.fillField("pairing.technicianName", this.inputs.technicianName);
    await this.pressButton("pairing.submit");
  }

  /** Goes from New session to the first step. */
  async submitDetails(): Promise<void> {
    await this.fillField("newSession.deviceLabel", this.inputs.deviceLabel);
    await this.fillField("newSession.serial", this.inputs.serial);
    await this.fillField("newSession.customerRef", this.inputs.customerRef);
    await this.pressButton("newSession.start");
    await this.waitForText("status.step.display");
  }

  /** Goes from Pairing to the first step. */
  async pairAndStartEvaluation(code: string): Promise<void> {
    await this.submitPairingForm(code);
    await this.pressButton("home.newEvaluation");
    await this.submitDetails();
  }

  /** Records `result` for the open step `stepKey` and waits for the next screen. */
  async finishStep(stepKey: StepKey, result: "pass" | "fail" = "pass"): Promise<void> {
    await this.chooseOption("steps.yourResult", `status.result.${result}`);
    await this.pressButton("common.next");
    const nextStepKey = STEP_KEYS[STEP_KEYS.indexOf(stepKey) + 1];
    await this.waitForText(nextStepKey ? `status.step.${nextStepKey}` : "summary.title");
  }

  /** Passes the open step `startKey` and those after it, stopping on `endKey` or, without one, on Summary. */
  async passSteps(startKey: StepKey, endKey?: StepKey): Promise<void> {
    const stepKeys = STEP_KEYS.slice(STEP_KEYS.indexOf(startKey), endKey && STEP_KEYS.indexOf(endKey));
    for (const stepKey of stepKeys) await this.finishStep(stepKey);
  }

  /** Opens the grid and touches every cell, except the last one in each of `deadRowIndexes`. */
  async sweepGrid(deadRowIndexes: number[] = []): Promise<void> {
    const { page } = this.phone;
    await this.pressButton("tools.touch.openGrid");
    await page.getByTestId("touch-grid").hover({ position: { x: 1, y: 1 } });
    const { width, height } = page.viewportSize()!;
    await page.mouse.down();
    for (let rowIndex = 0; rowIndex < TOUCH_ROW_COUNT; rowIndex++) {
      const y = ((rowIndex + 0.5) * height) / TOUCH_ROW_COUNT;
      const steps = TOUCH_COLUMN_COUNT - (deadRowIndexes.includes(rowIndex) ? 2 : 1);
      await page.mouse.move((0.5 * width) / TOUCH_COLUMN_COUNT, y);
      await page.mouse.move(((steps + 0.5) * width) / TOUCH_COLUMN_COUNT, y, { steps });
    }
    await page.mouse.up();
  }

  async openFrontViewfinder(): Promise<void> {
    await this.pressButton("record.labelledValue", {
      label: this.translateKey("tools.camera.capture"),
      value: this.translateKey("status.lens.front"),
    });
  }

  /** Goes from the front viewfinder back to the Camera step, with a photo from each lens. */
  async capturePhotos(): Promise<void> {
    for (const lens of ["front", "rear"] as const) {
      await this.phone.getHeading(this.translateKey(`status.lens.${lens}`)).waitFor();
      await this.pressButton("tools.camera.capture");
    }
    await this.waitForText("tools.camera.retake");
  }

  async enterGradeAndOffer(): Promise<void> {
    await this.chooseOption("summary.grade", "status.gradeLabel.B");
    await this.fillField("summary.offer", this.inputs.offer);
  }

  async executeStatement(sql: string): Promise<void> {
    await this.phone.page.evaluate((statement) => window.previewDatabase!.executeStatement(statement, []), sql);
  }
}
