import { screen } from "@testing-library/react-native";
import { chooseOption, pressButton } from "../../../test/renderApp";
import { chooseSubResult, renderStep, setInForeground } from "../../../test/renderStep";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

describe.each([
  ["battery", "battery"],
  ["motion", "motion"],
  ["buttons", "hardwareButtons"],
  ["connectivity", "radios"],
] as const)("the %s tool", (stepKey, capability) => {
  test("subscribes only in the foreground", async () => {
    const { device } = await renderStep(stepKey);

    await setInForeground(device, false);
    expect(device[capability].getListenerCount()).toBe(0);

    await setInForeground(device, true);
    expect(device[capability].getListenerCount()).toBe(1);
  });

  test("unsubscribes on blur", async () => {
    const { device } = await renderStep(stepKey, { isFullApp: true });

    await pressButton("More options");
    await pressButton("Edit device details");

    expect(device[capability].getListenerCount()).toBe(0);
  });

  test("does not subscribe when another device is evaluated", async () => {
    const { device } = await renderStep(stepKey, { evaluationTarget: "other_device" });

    expect(screen.getByText("Manual check, no readings")).toBeOnTheScreen();
    expect(device[capability].getListenerCount()).toBe(0);
  });
});

test("keeps the audio sub-results, without the tones, when another device is evaluated", async () => {
  const { expectSaved } = await renderStep("audio", { evaluationTarget: "other_device" });

  await chooseSubResult("Earpiece", "Fail");

  await expectSaved("subResults", { earpiece: "fail" });
  expect(screen.queryByLabelText("Play earpiece tone")).toBeNull();
});

test("writes no reading until the result is chosen", async () => {
  const { expectSaved } = await renderStep("battery");
  await expectSaved("readings", {});

  await chooseOption("Pass");

  await expectSaved("readings", { levelPercent: 76, chargingState: "not_charging" });
});

test("keeps Fail and Next usable when a tool throws", async () => {
  jest.spyOn(console, "error").mockImplementation();
  await renderStep("motion", {
    prepare: ({ device }) =>
      jest.spyOn(device.motion, "subscribe").mockImplementation(() => {
        throw new Error("Sensor service died");
      }),
  });
  expect(screen.getByText("This tool stopped working")).toBeOnTheScreen();

  await chooseOption("Fail");
  await pressButton("Next");

  expect(await screen.findByRole("heading", { name: "Buttons" })).toBeOnTheScreen();
});
