import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/renderApp";
import { renderStep, setInForeground } from "../../../test/renderStep";
import type { PermissionStatus } from "../../shared/device/permissions";

jest.useFakeTimers();

describe.each([
  ["camera", "camera", "Take photo: Front camera", "Camera access denied – open Settings"],
  ["microphone", "audio", "Record 5 seconds", "Microphone access denied – open Settings"],
] as const)("the %s permission", (kind, stepKey, buttonName, expectedTitle) => {
  function renderWithStatus(status: PermissionStatus) {
    return renderStep(stepKey, { prepare: ({ device }) => device.permissions.setStatus(kind, status) });
  }

  test("is requested only on a tap, and a refusal shows the banner", async () => {
    const { device } = await renderWithStatus("undetermined");
    device.permissions.setPromptResponse(kind, "denied");
    expect(device.permissions.requestedKinds).toEqual([]);

    await pressButton(buttonName);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each(["undetermined", "denied"] as const)(
    "is requested while %s, and a grant starts the tool",
    async (status) => {
      await renderWithStatus(status);

      await pressButton(buttonName);

      expect(await screen.findByRole("button", { name: kind === "camera" ? "Cancel" : "Stop" })).toBeOnTheScreen();
    },
  );

  test("saves the denial and opens Settings", async () => {
    const { device, expectSaved } = await renderWithStatus("blocked");

    await pressButton("Open Settings");

    await waitFor(() => expect(device.systemSettings.getOpenCount()).toBe(1));
    await expectSaved("readings", { isPermissionDenied: true });
  });

  test("is read again, without a request, on foreground", async () => {
    const { device, expectSaved } = await renderWithStatus("blocked");
    await setInForeground(device, false);
    device.permissions.setStatus(kind, "granted");

    await setInForeground(device, true);

    expect(screen.queryByText(expectedTitle)).toBeNull();
    expect(device.permissions.requestedKinds).toEqual([]);
    await pressButton("Back");
    await expectSaved("readings", { isPermissionDenied: false });
  });

  test("shows a failed status call", async () => {
    await renderStep(stepKey, {
      prepare: ({ device }) => device.permissions.setFault("getStatus", new Error("Refused")),
    });

    expect(await screen.findByText(/access couldn’t be checked/)).toBeOnTheScreen();
  });
});
