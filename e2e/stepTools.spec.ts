import { expect, test } from "./support/fixtures";
import {
  dragBrightnessToBothEnds,
  passAudioChecks,
  pinchAndSwipeTarget,
  sweepGrid,
  takeBothPhotos,
  viewAllColors,
} from "./support/stepTools";
import { startTapCounter } from "./support/tapCounter";

const MAX_TAP_COUNT = 48;

test("acceptance check 6: a denied camera shows the Settings prompt, and Fail can be recorded", async ({
  pairedPhone: phone,
  store,
}) => {
  await phone.setHardwareState({ cameraPermission: "denied" });
  await phone.startEvaluation();
  await phone.passStepsUntil("Camera");

  await expect(phone.getText("Camera access denied – open Settings")).toBeVisible();
  await expect(phone.getButton("Open Settings")).toBeEnabled();
  await phone.recordResult("Camera", "Fail");

  await expect(phone.getHeading("Audio")).toBeVisible();
  await expect
    .poll(async () => (await store.listSessions())[0]?.steps.find(({ stepKey }) => stepKey === "camera"))
    .toMatchObject({ result: "fail", readings: { isPermissionDenied: true } });
});

test("acceptance check 7: the battery shows Charging and its level, then Not charging within 5 s", async ({
  pairedPhone: phone,
}) => {
  await phone.setHardwareState({ isCableConnected: true, levelPercent: 64 });
  await phone.startEvaluation();
  await phone.passStepsUntil("Battery");
  await expect(phone.getText("Charging")).toBeVisible();
  await expect(phone.getText("64%")).toBeVisible();

  await phone.setHardwareState({ isCableConnected: false });

  await expect(phone.getText("Not charging")).toBeVisible({ timeout: 5_000 });
});

test("ignores an extra tap on Pass after the last color", async ({ pairedPhone: phone }) => {
  await phone.startEvaluation();
  const passOption = phone.getOption("Your result", "Pass");
  const passBox = (await passOption.boundingBox())!;
  // The paused clock keeps the guard's timer from expiring on a slow machine.
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await viewAllColors(phone);
  await expect(passOption).toBeVisible();

  await phone.page.mouse.click(passBox.x + passBox.width / 2, passBox.y + passBox.height / 2);

  await phone.page.clock.resume();
  await passOption.hover();
  await expect(passOption).not.toBeChecked();
});

test("leaves a dead zone unfilled, and closes the grid on a long press without choosing a result", async ({
  createPhone,
  store,
}) => {
  const phone = await createPhone({ hasTouch: true });
  await phone.pairDevice(await store.issuePairingCode());
  await phone.startEvaluation();
  await phone.passStepsUntil("Touch");
  const passBox = (await phone.getOption("Your result", "Pass").boundingBox())!;

  await sweepGrid(phone, [42, 43, 44]);
  await expect(phone.getText("93 of 96")).toBeVisible();
  await phone.page.mouse.move(passBox.x + passBox.width / 2, passBox.y + passBox.height / 2);
  await phone.page.mouse.down();
  await expect(phone.getText("93 of 96 cells touched")).toBeVisible();
  await phone.page.mouse.up();

  await expect(phone.getButton("Next")).toBeDisabled();
});

test(`uploads the readings and photos of all eight tools after at most ${MAX_TAP_COUNT} taps`, async ({
  createPhone,
  store,
}) => {
  test.slow();
  const phone = await createPhone({ hasTouch: true });
  await phone.pairDevice(await store.issuePairingCode());
  const getTapCount = await startTapCounter(phone);
  await phone.startEvaluation();

  await viewAllColors(phone);
  await dragBrightnessToBothEnds(phone);
  await phone.recordResult("Display");

  await sweepGrid(phone);
  await expect(phone.getText("96 of 96 cells touched")).toBeVisible();
  await pinchAndSwipeTarget(phone);
  await phone.recordResult("Touch");

  await phone.setHardwareState({ isCableConnected: true });
  await expect(phone.getText("Charging")).toBeVisible();
  await phone.setHardwareState({ isCableConnected: false });
  await phone.recordResult("Battery");

  await takeBothPhotos(phone);
  await phone.recordResult("Camera");

  await passAudioChecks(phone);
  await phone.recordResult("Audio");

  await phone.setHardwareState({ forwardTiltDegrees: 14, sideTiltDegrees: 21 });
  await expect(phone.page.getByLabel("Side tilt: 21°")).toBeVisible();
  await phone.page.evaluate(() => window.simulatedHardware!.shakeDevice());
  await expect(phone.page.getByLabel("Shakes: 1")).toBeVisible();
  await phone.recordResult("Motion");

  for (const title of ["Volume up", "Volume down", "Side / power", "Silent switch", "Home"]) {
    await phone.getOption(title, "Works").click();
  }
  await phone.page.evaluate(() => window.simulatedHardware!.pressButton("volumeUp"));
  await phone.recordResult("Buttons");

  await phone.getButton("Check Bluetooth").click();
  await expect(phone.getText("On")).toBeVisible();
  await phone.recordResult("Connectivity");
  await phone.completeEvaluation();

  // fill() focuses the model and offer fields without the tap that a technician needs for each.
  const tapCount = (await getTapCount()) + 2;
  console.log(`tapCount: ${tapCount}`);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect(phone.getButton("Remove store data")).toBeEnabled();
  const [session] = await store.listSessions();
  expect(session).toMatchObject({ status: "completed", missingPhotoIds: [] });
  expect(session!.photos.map(({ lens }) => lens).sort()).toEqual(["front", "rear"]);
  expect(session!.steps.flatMap(({ subResults }) => Object.values(subResults))).toEqual(Array(8).fill("pass"));
  expect(Object.fromEntries(session!.steps.map(({ stepKey, readings }) => [stepKey, readings]))).toEqual({
    display: { viewedColorCount: 6, minBrightnessPercent: 5, maxBrightnessPercent: 100 },
    touch: { cellMap: "1".repeat(96), pinchScale: expect.any(Number), swipeCount: 1 },
    battery: { levelPercent: 76, chargingState: "not_charging", wasChargingObserved: true },
    camera: {},
    audio: { wasSpeakerTonePlayed: true, wasEarpieceTonePlayed: true, wasRecordingPlayed: true },
    motion: { maxTiltDegrees: 21, shakeCount: 1 },
    buttons: { volumeUpPressCount: 1 },
    connectivity: { wifiState: "connected", cellularState: "unknown", bluetoothState: "on" },
  });
});
