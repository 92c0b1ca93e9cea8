import { createExpoNetworkMonitor } from "./expoNetworkMonitor";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock("@react-native-community/netinfo");

test("disables the reachability probe", () => {
  createExpoNetworkMonitor();
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("maps isConnected %s to %s, whatever isInternetReachable is", async (isConnected, expectedValue) => {
  netInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createExpoNetworkMonitor().isConnected()).toBe(expectedValue);
});

test("reports changes, but not the initial or a repeated state", () => {
  const listener = jest.fn();
  createExpoNetworkMonitor().subscribe(listener);
  [true, true, false, false, true].forEach((isConnected) => netInfo.addEventListener.mock.lastCall[0]({ isConnected }));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
