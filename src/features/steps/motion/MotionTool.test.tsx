import { act, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import type { FakeDevice } from "../../../../test/fakes/device/fakeDevice";
import { chooseOption } from "../../../../test/renderApp";
import { advanceTimers, renderStep } from "../../../../test/renderStep";
import type { Acceleration } from "../../../shared/device/motion";
import * as stepLayoutModule from "../StepLayout";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function emitSamples(device: FakeDevice, ...samples: Acceleration[]) {
  await act(async () => {
    for (const sample of samples) {
      device.motion.emitSample(sample);
      await jest.advanceTimersByTimeAsync(34);
    }
  });
}

test("waits for the first sample", async () => {
  await renderStep("motion");

  expect(screen.getByText("Waiting for the motion sensor…")).toBeOnTheScreen();
});

test("shows the tilt and moves the indicator towards the lowered edges", async () => {
  const { device } = await renderStep("motion");

  await emitSamples(device, { x: 0.5, y: 0.25, z: -0.829 });

  expect(screen.getByLabelText("Side tilt: 30°")).toBeOnTheScreen();
  expect(screen.getByLabelText("Forward tilt: 14°")).toBeOnTheScreen();
  const { transform } = getAnimatedStyle(screen.getByTestId("tilt-indicator", { includeHiddenElements: true }));
  const { translateX, translateY } = Object.assign({}, ...transform);
  expect(translateX).toBeGreaterThan(0);
  expect(translateY).toBe(-translateX / 2);
});

test("adds each shake once to the saved count, and derives no tilt from it", async () => {
  const { device, expectSaved } = await renderStep("motion", { savedReadings: { shakeCount: 3, maxTiltDegrees: 40 } });
  const rest = { x: 0, y: 0, z: -1 };
  const peak = { x: 3, y: 0, z: 0 };

  await emitSamples(device, peak, { x: 1.8, y: 0, z: 0 }, peak, rest, peak, rest);
  await chooseOption("Pass");

  await expectSaved("readings", { shakeCount: 5, maxTiltDegrees: 40 });
});

test("derives no tilt from zero or NaN samples", async () => {
  const { device, expectSaved } = await renderStep("motion");

  await emitSamples(device, { x: 0, y: 0, z: 0 }, { x: NaN, y: 0, z: -1 });
  await chooseOption("Fail");

  await expectSaved("readings", { shakeCount: 0 });
});

test("shows an unavailable sensor until a late sample arrives", async () => {
  const { device } = await renderStep("motion");

  await act(() => device.motion.setAvailable(false));
  expect(screen.getByText("No motion sensor data")).toBeOnTheScreen();

  device.motion.setAvailable(true);
  await emitSamples(device, { x: 0, y: 0, z: -1 });
  expect(screen.queryByText("No motion sensor data")).toBeNull();
});

test("does not render StepLayout during 10 s of samples", async () => {
  const renderLayout = jest.spyOn(stepLayoutModule, "StepLayout");
  const { device } = await renderStep("motion");
  await advanceTimers(2_000);
  expect(renderLayout).toHaveBeenCalled();
  renderLayout.mockClear();
  const samples = Array.from({ length: 300 }, (_, index) => ({
    x: Math.sin(index) / 2,
    y: 0,
    z: index % 30 ? -1 : -3,
  }));

  await emitSamples(device, ...samples);

  expect(screen.getByLabelText("Shakes: 10")).toBeOnTheScreen();
  expect(renderLayout).not.toHaveBeenCalled();
});
