import { act, screen } from "@testing-library/react-native";
import { getAnnouncements } from "../../../../test/announcements";
import { chooseOption, pressButton } from "../../../../test/renderApp";
import { renderStep, setInForeground } from "../../../../test/renderStep";

jest.useFakeTimers();

test("shows cellular as unknown, with a hint, while Wi-Fi is connected", async () => {
  await renderStep("connectivity");

  expect(screen.getByText("Connected")).toBeOnTheScreen();
  expect(screen.getByText("unknown")).toBeOnTheScreen();
  expect(screen.getByText("Turn off Wi-Fi to see it")).toBeOnTheScreen();
});

test("records each transport that was seen connected", async () => {
  const { device, expectSaved } = await renderStep("connectivity");

  await act(() => device.radios.setStatus({ wifi: "not_connected", cellular: "connected" }));
  await act(() => device.radios.setStatus({ wifi: "unknown", cellular: "unknown" }));
  await chooseOption("Pass");

  await expectSaved("readings", { wifiState: "connected", cellularState: "connected" });
});

test.each([
  ["on", "On"],
  ["off", "Off"],
  ["unsupported", "Not supported"],
  ["unknown", "Allow access in Settings"],
] as const)("shows the Bluetooth state %s only after a tap", async (state, expectedText) => {
  const { device } = await renderStep("connectivity");
  device.radios.setBluetoothState(state);
  expect(device.radios.getBluetoothCheckCount()).toBe(0);

  await pressButton("Check Bluetooth");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("announces the Bluetooth state with its name", async () => {
  await renderStep("connectivity");

  await pressButton("Check Bluetooth");

  await screen.findByText("On");
  expect(getAnnouncements().at(-1)).toBe("Bluetooth: On");
});

test("saves the readings before the Bluetooth check returns", async () => {
  const { device, expectSaved } = await renderStep("connectivity");
  device.radios.setFault("checkBluetooth", "hang");

  await pressButton("Check Bluetooth");

  await expectSaved("readings", { wifiState: "connected", cellularState: "unknown" });
});

test("keeps the earlier Bluetooth state when a check is aborted on background", async () => {
  const { device } = await renderStep("connectivity", { savedReadings: { bluetoothState: "on" } });
  device.radios.setFault("checkBluetooth", "hang");
  await pressButton("Check Bluetooth");

  await setInForeground(device, false);

  expect(await screen.findByRole("button", { name: "Check Bluetooth", busy: false })).toBeEnabled();
  expect(screen.getByText("On")).toBeOnTheScreen();
});

test("shows an error when Settings does not open", async () => {
  const { device } = await renderStep("connectivity");
  device.systemSettings.setFault("openAppSettings", new Error("No activity"));

  await pressButton("Open Settings");

  expect(await screen.findByText("Settings didn’t open")).toBeOnTheScreen();
});
