import { getAndroidId } from "expo-application";
import { Platform } from "react-native";
import { createFakeSecureStorage } from "../../../../test/fakes/device/fakeSecureStorage";
import { createExpoSystemInfo } from "./expoSystemInfo";

jest.mock("expo-application", () => ({ getAndroidId: jest.fn(() => "dd96dec43fb81c97") }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: { buildYear: 2026 } } }));
jest.mock("expo-device", () => ({}));
jest.mock("expo-crypto", () => {
  const { hash, randomUUID } = jest.requireActual("node:crypto");
  return { CryptoDigestAlgorithm: { SHA256: "sha256" }, digestStringAsync: hash, randomUUID };
});

function getDeviceId(secureStorage = createFakeSecureStorage()) {
  return createExpoSystemInfo(secureStorage).getDeviceId();
}

test("returns a lower-case RFC 9562 UUID as the device id", async () => {
  expect(await getDeviceId()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-[48][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
});

test("keeps the device id after a reinstall, which clears secure storage on Android only", async () => {
  const secureStorage = createFakeSecureStorage();
  const expectedId = await getDeviceId(secureStorage);
  if (Platform.OS === "android") secureStorage.items.clear();
  expect(await getDeviceId(secureStorage)).toBe(expectedId);
});

test("returns another id on another device", async () => {
  const firstId = await getDeviceId();
  jest.mocked(getAndroidId).mockReturnValueOnce("0123456789abcdef");
  expect(await getDeviceId()).not.toBe(firstId);
});

test("returns one id to concurrent first calls", async () => {
  const systemInfo = createExpoSystemInfo(createFakeSecureStorage());
  const [firstId, secondId] = await Promise.all([systemInfo.getDeviceId(), systemInfo.getDeviceId()]);
  expect(secondId).toBe(firstId);
});

test("does not replace the device id while secure storage is unreadable", async () => {
  const secureStorage = createFakeSecureStorage();
  const expectedId = await getDeviceId(secureStorage);
  secureStorage.setFault("getItem", new Error("Keychain is locked"));
  await Promise.allSettled([getDeviceId(secureStorage)]);
  secureStorage.setFault("getItem", null);
  expect(await getDeviceId(secureStorage)).toBe(expectedId);
});

test.each([
  ["Apple", "iPhone 14 Pro", "Apple iPhone 14 Pro"],
  ["samsung", "SM-S911B", "Samsung SM-S911B"],
  ["OnePlus", "ONEPLUS A6013", "ONEPLUS A6013"],
  [null, "Pixel 8", "Pixel 8"],
  ["Google", null, null],
])("formats the manufacturer %s and the model %s as %s", (manufacturer, modelName, expectedName) => {
  Object.assign(jest.requireMock("expo-device"), { manufacturer, modelName });
  expect(createExpoSystemInfo(createFakeSecureStorage()).modelName).toBe(expectedName);
});

test("takes the build year from the app configuration, not from the clock", () => {
  expect(createExpoSystemInfo(createFakeSecureStorage()).buildYear).toBe(2026);
});
