import { act, screen } from "@testing-library/react-native";
import { chooseOption } from "../../../../test/renderApp";
import { renderStep } from "../../../../test/renderStep";

jest.useFakeTimers();

test("follows the cable and records that charging was observed", async () => {
  const { device, expectSaved } = await renderStep("battery");

  await act(() => device.battery.setStatus({ chargingState: "charging", levelPercent: 77 }));
  expect(screen.getByText("Charging")).toBeOnTheScreen();
  expect(screen.getByText("77%")).toBeOnTheScreen();

  await act(() => device.battery.setStatus({ chargingState: "not_charging" }));
  expect(screen.getByText("Not charging")).toBeOnTheScreen();

  await chooseOption("Pass");
  await expectSaved("readings", { levelPercent: 77, chargingState: "not_charging", wasChargingObserved: true });
});

test("shows a waiting state before the first status", async () => {
  await renderStep("battery", {
    prepare: ({ device }) => jest.spyOn(device.battery, "subscribe").mockReturnValue(jest.fn()),
  });

  expect(screen.getByText("Checking…")).toBeOnTheScreen();
});

test("shows an unknown status without replacing the saved readings", async () => {
  const savedReadings = { levelPercent: 40, chargingState: "charging" } as const;
  const { expectSaved } = await renderStep("battery", {
    savedReadings,
    prepare: ({ device }) => device.battery.setStatus({ levelPercent: null, chargingState: "unknown" }),
  });

  await chooseOption("Fail");

  expect(screen.getByLabelText("charge level: unknown")).toBeOnTheScreen();
  expect(screen.getByText("Charging state unknown")).toBeOnTheScreen();
  await expectSaved("result", "fail");
  await expectSaved("readings", savedReadings);
});
