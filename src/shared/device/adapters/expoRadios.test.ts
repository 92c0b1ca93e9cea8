import { getNetworkStateAsync, NetworkStateType } from "expo-network";
import { BleManager } from "react-native-ble-plx";
import { createExpoRadios } from "./expoRadios";

const mockManager = { state: jest.fn(), destroy: jest.fn() };

jest.mock("expo-network", () => ({ ...jest.requireActual("expo-network"), getNetworkStateAsync: jest.fn() }));
jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(() => mockManager),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  mockManager.state.mockResolvedValue("Unknown");
});

async function checkBluetooth() {
  const state = createExpoRadios().checkBluetooth(new AbortController().signal);
  await jest.runAllTimersAsync();
  return state;
}

test.each([
  [NetworkStateType.WIFI, "connected", "unknown"],
  [NetworkStateType.CELLULAR, "not_connected", "connected"],
  [NetworkStateType.NONE, "not_connected", "not_connected"],
  [NetworkStateType.VPN, "unknown", "unknown"],
  [undefined, "unknown", "unknown"],
])("maps the transport %s to Wi-Fi %s and cellular %s", async (type, wifi, cellular) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type });
  const listener = jest.fn();
  createExpoRadios().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenCalledWith({ wifi, cellular });
});

test("constructs no BleManager before a Bluetooth check", async () => {
  createExpoRadios().subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(2_000);
  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  ["PoweredOn", "on"],
  ["PoweredOff", "off"],
  ["Unsupported", "unsupported"],
  ["Unauthorized", "unknown"],
])("maps the Bluetooth state %s to %s", async (nativeState, expectedState) => {
  mockManager.state.mockResolvedValue(nativeState);
  expect(await checkBluetooth()).toBe(expectedState);
});

test("polls past transient Bluetooth states", async () => {
  mockManager.state.mockResolvedValueOnce("Unknown").mockResolvedValueOnce("Resetting").mockResolvedValue("PoweredOn");
  expect(await checkBluetooth()).toBe("on");
});

test("times out to unknown and destroys the manager", async () => {
  expect(await checkBluetooth()).toBe("unknown");
  expect(mockManager.destroy).toHaveBeenCalledTimes(1);
});

test("destroys the manager when the check is aborted", async () => {
  const controller = new AbortController();
  const state = createExpoRadios().checkBluetooth(controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();
  expect(await state).toBe("unknown");
  expect(mockManager.destroy).toHaveBeenCalledTimes(1);
});
