import { createCompletedSession, getSession } from "../../../test/sessionBuilders";
import {
  createTestPhone,
  createTestServices,
  launchServices,
  pairWithStore,
  relaunchServices,
} from "../../../test/testPhone";

const WRONG_TIME_MS = Date.parse("1980-01-06");

beforeEach(() => jest.useFakeTimers());

test("dates the pairing and an offline record by the server's clock on a phone set to 1980", async () => {
  const services = await launchServices(createTestPhone());
  services.device.systemInfo.setTimeMs(WRONG_TIME_MS);
  await pairWithStore(services);
  services.device.networkMonitor.setConnected(false);

  const id = await createCompletedSession(await relaunchServices(services));

  const timestamp = new Date().toISOString();
  expect(await getSession(services, id)).toMatchObject({ startedAt: timestamp, completedAt: timestamp });
  expect(await services.pairingService.getPairing()).toMatchObject({ pairedAt: timestamp });
});

test("measures a clock jump from the next response and persists the offset", async () => {
  const services = await createTestServices();
  services.device.systemInfo.setTimeMs(WRONG_TIME_MS);
  await services.syncEngine.syncNow();
  services.device.networkMonitor.setConnected(false);

  const { clock } = await relaunchServices(services);

  expect(clock.getTimeMs()).toBe(Date.now());
});

test("ignores a difference within the precision of the Date header", async () => {
  const { clock } = await createTestServices();
  clock.recordServerTime(Date.now() - 1_500);
  expect(clock.getOffsetMs()).toBe(0);
});
