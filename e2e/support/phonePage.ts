import { expect, type Locator, type Page } from "@playwright/test";
import type { HardwareState } from "../../dev/hardware/hardwareState";
import type {} from "../../dev/hardware/simulatedHardware";

export const STEP_TITLES = [
  "Display",
  "Touch",
  "Battery",
  "Camera",
  "Audio",
  "Motion",
  "Buttons",
  "Connectivity",
] as const;

type StepTitle = (typeof STEP_TITLES)[number];
type ResultLabel = "Pass" | "Fail" | "Not applicable";

/** The page object of the app in the preview's phone view. Its actions use the English texts. */
export class PhonePage {
  constructor(readonly page: Page) {}

  /** `parameters` are added to the preview's URL, such as `link` for the launch link. */
  async launchApp(parameters: Record<string, string> = {}): Promise<void> {
    const query = new URLSearchParams({ view: "phone", apiUrl: `${process.env.E2E_SERVER_URL}`, ...parameters });
    await this.page.goto(`${process.env.PREVIEW_URL}/?${query}`);
    await this.page.waitForFunction(() => window.simulatedHardware !== undefined);
  }

  /** Skips the earlier screens of the navigation stack, which stay in the DOM. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole("heading", { name, exact: true });
  }

  getOption(groupName: string, name: string): Locator {
    return this.page
      .getByRole("radiogroup", { name: groupName, exact: true })
      .getByRole("radio", { name, exact: true });
  }

  getHardwareState(): Promise<HardwareState> {
    return this.page.evaluate(() => window.simulatedHardware!.getState());
  }

  async setHardwareState(changes: Partial<HardwareState>): Promise<void> {
    await this.page.evaluate((state) => window.simulatedHardware!.setState(state), changes);
  }

  async submitPairingForm(code: string, technicianName = "Maya Chen"): Promise<void> {
    await this.getField("Pairing code").fill(code);
    await this.getField("Technician name").fill(technicianName);
    await this.getButton("Pair device").click();
  }

  /** Goes from Pairing to Home. */
  async pairDevice(code: string, technicianName?: string): Promise<void> {
    await this.submitPairingForm(code, technicianName);
    await expect(this.getButton("Menu")).toBeVisible();
  }

  /** Goes from Home to the first step. */
  async startEvaluation({ deviceLabel = "Pixel 8", serial = "", customerRef = "" } = {}): Promise<void> {
    await this.getButton("New evaluation").click();
    await this.getField("Make and model").fill(deviceLabel);
    await this.getField("IMEI or serial").fill(serial);
    await this.getField("Customer reference").fill(customerRef);
    await this.getButton("Start evaluation").click();
    await expect(this.getHeading("Display")).toBeVisible();
  }

  /** Waits for the step, records its result and presses Next. */
  async recordResult(stepTitle: StepTitle, result: ResultLabel = "Pass", note?: string): Promise<void> {
    await expect(this.getHeading(stepTitle)).toBeVisible();
    if (note !== undefined) await this.getField("Note").fill(note);
    await this.getOption("Your result", result).click();
    await this.getButton("Next").click();
  }

  /** Records Pass from `firstStepTitle` on, and stops on the `destination` screen. */
  async passStepsUntil(destination: StepTitle | "Summary", firstStepTitle: StepTitle = "Display"): Promise<void> {
    for (const stepTitle of STEP_TITLES.slice(STEP_TITLES.indexOf(firstStepTitle))) {
      if (stepTitle === destination) break;
      await this.recordResult(stepTitle);
    }
    await expect(this.getHeading(destination)).toBeVisible();
  }

  /** Goes from Summary to Session detail. */
  async completeEvaluation({ gradeLabel = "Grade B", offer = "120.00" } = {}): Promise<void> {
    await this.getOption("Grade", gradeLabel).click();
    await this.getField("Offer").fill(offer);
    await this.getButton("Complete").click();
    await expect(this.getHeading("Completed")).toBeVisible();
  }

  /** Goes from Home to Session detail, with 8 passes, grade B and an offer of 120.00. */
  async runEvaluation(details?: Parameters<PhonePage["startEvaluation"]>[0]): Promise<void> {
    await this.startEvaluation(details);
    await this.passStepsUntil("Summary");
    await this.completeEvaluation();
  }
}
