import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { createExpoSecureStorage } from "./expoSecureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

test("stores an item that is readable after the first unlock, on this device only", async () => {
  await createExpoSecureStorage().setItem("tokens", "value");
  expect(setItemAsync).toHaveBeenCalledWith("tokens", "value", EXPECTED_OPTIONS);
});

test.each(["value", null])("returns the stored value %j", async (storedValue) => {
  jest.mocked(getItemAsync).mockResolvedValueOnce(storedValue);
  expect(await createExpoSecureStorage().getItem("tokens")).toBe(storedValue);
  expect(getItemAsync).toHaveBeenLastCalledWith("tokens", EXPECTED_OPTIONS);
});

test("rejects a failed read instead of returning null", async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error("Keychain is locked"));
  await expect(createExpoSecureStorage().getItem("tokens")).rejects.toThrow("Keychain is locked");
});

test("deletes an item by its key", async () => {
  await createExpoSecureStorage().deleteItem("tokens");
  expect(deleteItemAsync).toHaveBeenCalledWith("tokens", EXPECTED_OPTIONS);
});
