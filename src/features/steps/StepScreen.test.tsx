import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { chooseOption, enterText, pressButton, renderApp } from "../../../test/renderApp";
import { renderStep } from "../../../test/renderStep";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}

async function passStep() {
  await chooseOption("Pass");
  await pressButton("Next");
}

describe("navigation", () => {
  test("disables Next until a result is chosen", async () => {
    await renderStep("display");

    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
    expect(screen.getByText("Choose a result to continue")).toBeOnTheScreen();
  });

  test("opens the next step after a result is chosen", async () => {
    await renderStep("display");

    await passStep();

    expect(await findHeading("Touch")).toBeOnTheScreen();
  });

  test("keeps the result and the note on Back", async () => {
    await renderStep("display");
    await enterText("Note", "Faint line");
    await passStep();

    await pressButton("Back");

    expect(await screen.findByDisplayValue("Faint line")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Pass" })).toBeChecked();
  });

  test("opens the previous step on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderStep("battery", { isFullApp: true });

    await act(() => void addEventListener.mock.lastCall![1]({ type: "hardwareBackPress", timeStamp: 0 }));

    expect(await findHeading("Touch")).toBeOnTheScreen();
  });

  test("saves the readings and returns to Home on close", async () => {
    const { expectSaved } = await renderStep("battery", { isFullApp: true });

    await pressButton("Save and exit");

    expect(await screen.findByRole("button", { name: "Menu" })).toBeOnTheScreen();
    await expectSaved("readings", { levelPercent: 76, chargingState: "not_charging" });
  });

  test("returns to Summary with the changed result after a review", async () => {
    await renderStep("connectivity", { isFullApp: true });
    await passStep();
    await pressButton(/Battery/);
    await findHeading("Battery");
    await chooseOption("Fail");
    await act(() => jest.advanceTimersByTimeAsync(300));

    await pressButton("Done");

    expect(await screen.findByRole("button", { name: /Battery/ })).toHaveTextContent(/Fail/);
  });

  test("resumes at the step that was on screen when the app was terminated", async () => {
    const services = await renderStep("camera", { isFullApp: true });
    await chooseOption("Fail");
    await services.expectSaved("result", "fail");
    // A terminated app writes nothing on unmount.
    services.connection.setWriteError(new Error("Process terminated"));
    await screen.unmount();
    await services.sessionService.findSession(services.sessionId);
    await jest.advanceTimersByTimeAsync(0);
    services.connection.setWriteError(null);

    await renderApp(services);
    await pressButton("Resume");

    expect(await findHeading("Camera")).toBeOnTheScreen();
  });

  test("holds the wake lock until the steps are closed", async () => {
    const { device } = await renderStep("display", { isFullApp: true });
    expect(device.keepAwake.getLockCount()).toBe(1);

    await pressButton("Save and exit");

    await waitFor(() => expect(device.keepAwake.getLockCount()).toBe(0));
  });
});

describe("menu", () => {
  test.each([
    ["Edit device details", "Device details"],
    ["Cancel session", "Cancel session"],
  ])("opens the screen for %s", async (action, expectedHeading) => {
    await renderStep("display", { isFullApp: true });

    await pressButton("More options");
    await pressButton(action);

    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  });

  test("moves the controls above the tool", async () => {
    await renderStep("display", { isFullApp: true });

    await pressButton("More options");
    await pressButton("Move controls to top");

    const [firstButton] = await screen.findAllByRole("button", { name: /^(Next|Show colours)/ });
    expect(firstButton).toHaveAccessibleName("Next");
  });
});

test("shows a failed save and leaves the result unselected", async () => {
  const { connection } = await renderStep("display");
  connection.setWriteError(new Error("database or disk is full"));

  await chooseOption("Pass");

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await pressButton("OK");
  expect(screen.getByRole("radio", { name: "Pass" })).not.toBeChecked();
});
