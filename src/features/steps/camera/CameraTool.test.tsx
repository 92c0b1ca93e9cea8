import { screen, userEvent } from "@testing-library/react-native";
import { chooseOption, pressButton } from "../../../../test/renderApp";
import { advanceTimers, renderStep, setInForeground } from "../../../../test/renderStep";

jest.useFakeTimers();

async function takePhoto(title: string) {
  await screen.findByRole("heading", { name: title });
  await pressButton("Take photo");
}

test("continues with the other lens and then shows both thumbnails", async () => {
  const { device } = await renderStep("camera");
  await pressButton("Take photo: Front camera");

  await takePhoto("Front camera");
  await takePhoto("Rear camera");

  expect(await screen.findByLabelText("Open photo: Rear camera")).toBeOnTheScreen();
  expect(screen.getByLabelText("Open photo: Front camera")).toBeOnTheScreen();
  expect(device.camera.getMountedLenses()).toEqual([]);
});

test("confirms the first photo while the other lens is open", async () => {
  await renderStep("camera");
  await pressButton("Take photo: Front camera");

  await takePhoto("Front camera");

  expect(await screen.findByText("Front camera: saved")).toBeOnTheScreen();
});

test("plays a haptic when a photo is saved", async () => {
  const { device } = await renderStep("camera");
  await pressButton("Take photo: Front camera");

  await takePhoto("Front camera");

  await screen.findByRole("heading", { name: "Rear camera" });
  expect(device.haptics.playedKinds).toEqual(["success"]);
});

test("opens the viewfinder on a tap in an empty frame", async () => {
  const { device } = await renderStep("camera");

  await userEvent.press(screen.getByTestId("rear-frame"));

  expect(device.camera.getMountedLenses()).toEqual(["rear"]);
});

test("replaces one photo on a retake and closes", async () => {
  const { device } = await renderStep("camera", { hasPhotos: true });
  await pressButton("Retake: Front camera");

  await takePhoto("Front camera");

  expect(await screen.findByRole("heading", { name: "Camera" })).toBeOnTheScreen();
  expect([...device.photoStorage.photos.values()].map(({ uri }) => uri)).toEqual([
    "file:///cache/capture.jpg",
    "file:///cache/front-1.jpg",
  ]);
});

test("opens a thumbnail in the photo viewer", async () => {
  await renderStep("camera", { hasPhotos: true, isFullApp: true });

  await pressButton("Open photo: Rear camera");

  expect(await screen.findByText("Pinch or double-tap to zoom")).toBeOnTheScreen();
});

test("offers a retake for a photo whose file was lost", async () => {
  await renderStep("camera", { hasPhotos: true, prepare: ({ device }) => device.photoStorage.photos.clear() });

  expect(await screen.findAllByText("Photo lost")).not.toHaveLength(0);
  expect(screen.getByRole("button", { name: "Retake: Front camera" })).toBeEnabled();
});

test("photographs the front of another device with the rear lens", async () => {
  const { device } = await renderStep("camera", { evaluationTarget: "other_device" });

  await pressButton("Take photo: Device front");

  expect(device.camera.getMountedLenses()).toEqual(["rear"]);
});

test("holds the camera only in the foreground", async () => {
  const { device } = await renderStep("camera");
  await pressButton("Take photo: Front camera");

  await setInForeground(device, false);
  expect(device.camera.getMountedLenses()).toEqual([]);

  await setInForeground(device, true);
  expect(device.camera.getMountedLenses()).toEqual(["front"]);
});

test("reports a missing lens and still records Fail", async () => {
  const { device, expectSaved } = await renderStep("camera");
  device.camera.setLensCondition("front", "missing");
  await pressButton("Take photo: Front camera");
  expect(screen.getByText("This camera isn’t available")).toBeOnTheScreen();

  await pressButton("Close");
  await chooseOption("Fail");

  await expectSaved("result", "fail");
});

test("times out a camera that never starts, and mounts a new one on retry", async () => {
  const { device } = await renderStep("camera");
  device.camera.setLensCondition("front", "hung");
  await pressButton("Take photo: Front camera");
  expect(screen.getByText("Starting camera…")).toBeOnTheScreen();

  await advanceTimers(10_000);
  expect(screen.getByText("The camera didn’t start in time")).toBeOnTheScreen();

  device.camera.setLensCondition("front", "working");
  await pressButton("Try again");
  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test.each([
  ["hangs", "hang", "The camera took too long to take the photo"],
  ["rejects", new Error("Capture failed"), "The camera couldn’t take the photo"],
] as const)("releases the camera and shows an error when a capture %s", async (_outcome, fault, expectedMessage) => {
  const { device } = await renderStep("camera");
  device.camera.setFault("capturePhoto", fault);
  await pressButton("Take photo: Front camera");

  await takePhoto("Front camera");
  await advanceTimers(10_000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(device.camera.getMountedLenses()).toEqual([]);
});

test("shows a failed save and stays on the lens", async () => {
  const { device } = await renderStep("camera");
  device.photoStorage.setFault("savePhoto", new Error("No space left on device"));
  await pressButton("Take photo: Front camera");

  await takePhoto("Front camera");

  expect(await screen.findByText("The photo isn’t saved")).toBeOnTheScreen();
  expect(device.camera.getMountedLenses()).toEqual(["front"]);
});
