import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from "expo-battery";
import { createExpoBattery } from "./expoBattery";

jest.mock("expo-battery", () => ({
  ...jest.requireActual("expo-battery"),
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  jest.mocked(getBatteryLevelAsync).mockReset().mockResolvedValue(0.7599);
  jest.mocked(getBatteryStateAsync).mockResolvedValue(BatteryState.CHARGING);
});

async function subscribeToBattery() {
  const listener = jest.fn();
  const unsubscribe = createExpoBattery().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

test.each([
  ["CHARGING", "charging"],
  ["FULL", "charging"],
  ["UNPLUGGED", "not_charging"],
  ["NOT_CHARGING", "not_charging"],
  ["UNKNOWN", "unknown"],
] as const)("maps the state %s to %s", async (stateName, chargingState) => {
  jest.mocked(getBatteryStateAsync).mockResolvedValue(BatteryState[stateName]);
  const { listener } = await subscribeToBattery();
  expect(listener).toHaveBeenCalledWith({ levelPercent: 76, chargingState });
});

test("maps the level -1 to null", async () => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(-1);
  const { listener } = await subscribeToBattery();
  expect(listener).toHaveBeenCalledWith({ levelPercent: null, chargingState: "charging" });
});

test("reports an unplugged cable within one second", async () => {
  const { listener } = await subscribeToBattery();
  jest.mocked(getBatteryStateAsync).mockResolvedValue(BatteryState.UNPLUGGED);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(listener).toHaveBeenLastCalledWith({ levelPercent: 76, chargingState: "not_charging" });
});

test("does not repeat an unchanged status", async () => {
  const { listener } = await subscribeToBattery();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports an unknown status when a read hangs, and recovers at the next read", async () => {
  jest.mocked(getBatteryLevelAsync).mockReturnValueOnce(new Promise(() => {}));
  const { listener } = await subscribeToBattery();
  await jest.advanceTimersByTimeAsync(4_000);
  expect(listener.mock.calls).toEqual([
    [{ levelPercent: null, chargingState: "unknown" }],
    [{ levelPercent: 76, chargingState: "charging" }],
  ]);
});

test("stops polling after unsubscribe", async () => {
  const { unsubscribe } = await subscribeToBattery();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(getBatteryLevelAsync).toHaveBeenCalledTimes(1);
});

test("discards a read that finishes after unsubscribe", async () => {
  const listener = jest.fn();
  createExpoBattery().subscribe(listener)();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(listener).not.toHaveBeenCalled();
});
