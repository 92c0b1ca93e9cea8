import { act, screen } from "@testing-library/react-native";
import { chooseSubResult, renderStep, setInForeground } from "../../../../test/renderStep";

jest.useFakeTimers();

test("adds presses to the saved counts without marking a row", async () => {
  const { device, expectSaved } = await renderStep("buttons", { savedReadings: { volumeUpPressCount: 1 } });

  await act(() => device.hardwareButtons.pressButton("volumeUp"));
  await act(() => device.hardwareButtons.pressButton("silentSwitch"));
  await setInForeground(device, false);

  expect(screen.getByText("2 presses seen")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  await expectSaved("readings", { volumeUpPressCount: 2, silentSwitchToggleCount: 1 });
});

test("shows unknown when the system reports no presses", async () => {
  await renderStep("buttons", { prepare: ({ device }) => device.hardwareButtons.setAvailable(false) });

  expect(screen.getAllByText("unknown")).toHaveLength(2);
});

test("saves each sub-result at once", async () => {
  const { expectSaved } = await renderStep("buttons");

  await chooseSubResult("Side / power", "Fails");
  await chooseSubResult("Home", "Absent");

  await expectSaved("subResults", { power: "fail", home: "absent" });
});

test("clears a sub-result on a second tap", async () => {
  const { expectSaved } = await renderStep("buttons");
  await chooseSubResult("Home", "Works");
  await screen.findByRole("radio", { checked: true });

  await chooseSubResult("Home", "Works");

  await expectSaved("subResults", {});
});
