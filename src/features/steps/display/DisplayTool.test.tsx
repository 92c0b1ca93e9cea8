import { fireEvent, screen } from "@testing-library/react-native";
import { chooseOption, pressButton } from "../../../../test/renderApp";
import { advanceTimers, renderStep, setInForeground } from "../../../../test/renderStep";

jest.useFakeTimers();

function dragSlider(percent: number) {
  return fireEvent(screen.getByLabelText("Brightness"), "change", { nativeEvent: { value: percent } });
}

describe("colors", () => {
  test("advance on a tap and close after the sixth", async () => {
    const { expectSaved } = await renderStep("display");
    await pressButton("Show colours full screen");

    for (const [index, colorName] of ["Red", "Green", "Blue", "White", "Black", "Gradient"].entries()) {
      await pressButton(`${colorName}, ${index + 1} of 6`);
    }

    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
    await expectSaved("readings", { viewedColorCount: 6 });
  });

  test("have no overlay after 2 s", async () => {
    await renderStep("display");
    await pressButton("Show colours full screen");
    expect(screen.getByText("Tap for the next colour")).toBeOnTheScreen();

    await advanceTimers(2_000);

    expect(screen.queryByText("Tap for the next colour")).toBeNull();
  });

  test.each(["longPress", "accessibilityEscape"])("close on %s without lowering the saved count", async (eventName) => {
    const { expectSaved } = await renderStep("display", { savedReadings: { viewedColorCount: 4 } });
    await pressButton("Show colours full screen");

    await fireEvent(screen.getByLabelText("Red, 1 of 6"), eventName);

    expect(await screen.findByRole("heading", { name: "Display" })).toBeOnTheScreen();
    await expectSaved("readings", { viewedColorCount: 4 });
  });
});

describe("brightness", () => {
  test("extends the saved range", async () => {
    const savedReadings = { minBrightnessPercent: 10, maxBrightnessPercent: 80 };
    const { expectSaved } = await renderStep("display", { savedReadings });

    await dragSlider(100);
    await chooseOption("Pass");

    await expectSaved("readings", { minBrightnessPercent: 10, maxBrightnessPercent: 100 });
  });

  test("applies to the full-screen colors", async () => {
    const { device } = await renderStep("display");
    await dragSlider(20);

    await pressButton("Show colours full screen");

    expect(await device.brightness.getLevel()).toBe(0.2);
  });

  test("is restored when the app goes to the background over the colors", async () => {
    const { device } = await renderStep("display");
    await dragSlider(20);
    await pressButton("Show colours full screen");

    await setInForeground(device, false);

    expect(await device.brightness.getLevel()).toBe(0.8);
  });

  test("is restored when the step is left", async () => {
    const { device } = await renderStep("display", { isFullApp: true });
    await dragSlider(20);

    await pressButton("Save and exit");

    expect(await device.brightness.getLevel()).toBe(0.8);
  });

  test.each(["getLevel", "setLevel"] as const)("shows a message when %s rejects", async (method) => {
    await renderStep("display", { prepare: ({ device }) => device.brightness.setFault(method, new Error("Refused")) });

    if (method === "setLevel") await dragSlider(20);

    expect(await screen.findByText(/can’t change the brightness/)).toBeOnTheScreen();
  });
});
