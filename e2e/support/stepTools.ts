import { expect, type Locator } from "@playwright/test";
import { TOUCH_CELL_COUNT, TOUCH_COLUMN_COUNT, TOUCH_ROW_COUNT } from "../../src/shared/domain/touchGrid";
import type { PhonePage } from "./phonePage";

interface Point {
  x: number;
  y: number;
}

/** Sends one stroke. Each frame holds the position of every finger, as fractions of the size of `target`. */
async function drawStroke(target: Locator, frames: Point[][]): Promise<void> {
  // Scrolls to `target` and waits until it receives pointer events.
  await target.hover({ trial: true });
  const box = (await target.boundingBox())!;
  // Playwright's touchscreen can only tap.
  const client = await target.page().context().newCDPSession(target.page());
  for (const [frameIndex, points] of frames.entries()) {
    await client.send("Input.dispatchTouchEvent", {
      type: frameIndex === 0 ? "touchStart" : "touchMove",
      touchPoints: points.map(({ x, y }, id) => ({ id, x: box.x + x * box.width, y: box.y + y * box.height })),
    });
  }
  await client.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await client.detach();
}

export async function viewAllColors(phone: PhonePage): Promise<void> {
  await phone.getButton("Show colours full screen").click();
  for (const [index, colorName] of ["Red", "Green", "Blue", "White", "Black", "Gradient"].entries()) {
    await phone.getButton(`${colorName}, ${index + 1} of 6`).click();
  }
}

export async function dragBrightnessToBothEnds({ page }: PhonePage): Promise<void> {
  const frames = [0.8, 1, 1.05, 0.5, 0, -0.05].map((x) => [{ x, y: 0.5 }]);
  await drawStroke(page.getByRole("slider", { name: "Brightness" }), frames);
}

/** Opens the grid and sends one stroke through every cell, with no touch point in the cells of `deadCellIndexes`. */
export async function sweepGrid(phone: PhonePage, deadCellIndexes: number[] = []): Promise<void> {
  const frames = Array.from({ length: TOUCH_CELL_COUNT }, (_, index) => [
    {
      x: ((index % TOUCH_COLUMN_COUNT) + 0.5) / TOUCH_COLUMN_COUNT,
      y: (Math.floor(index / TOUCH_COLUMN_COUNT) + 0.5) / TOUCH_ROW_COUNT,
    },
  ]).filter((_, index) => !deadCellIndexes.includes(index));
  await phone.getButton("Open grid").click();
  await drawStroke(phone.page.getByTestId("touch-grid"), frames);
}

export async function pinchAndSwipeTarget({ page }: PhonePage): Promise<void> {
  const target = page.getByRole("img", { name: "Pinch and swipe here" });
  const offsets = [0.1, 0.15, 0.2, 0.25, 0.3, 0.35, 0.4];
  await drawStroke(
    target,
    offsets.map((offset) => [
      { x: 0.5 - offset, y: 0.5 },
      { x: 0.5 + offset, y: 0.5 },
    ]),
  );
  await drawStroke(
    target,
    offsets.map((offset) => [{ x: offset * 2, y: 0.5 }]),
  );
}

export async function takeBothPhotos(phone: PhonePage): Promise<void> {
  await phone.getButton("Take photo: Front camera").click();
  for (const title of ["Front camera", "Rear camera"]) {
    await expect(phone.getHeading(title)).toBeVisible();
    await phone.getButton("Take photo").click();
  }
  await expect(phone.getButton("Open photo: Rear camera")).toBeVisible();
}

/** Plays both tones and the recording to their end, and marks each as passed. */
export async function passAudioChecks(phone: PhonePage): Promise<void> {
  const buttonNames = { Speaker: "Play speaker tone", Earpiece: "Play earpiece tone", Microphone: "Record 5 seconds" };
  for (const [index, [title, buttonName]] of Object.entries(buttonNames).entries()) {
    await phone.getButton(buttonName).click();
    // The recording and its playback last 10 s together.
    await expect(phone.getText("Played")).toHaveCount(index + 1, { timeout: 30_000 });
    await phone.getOption(title, "Pass").click();
  }
}
