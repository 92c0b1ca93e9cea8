import type { PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { createExpoPermissions } from "./expoPermissions";

jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ["camera", jest.mocked(Camera.getCameraPermissionsAsync), jest.mocked(Camera.requestCameraPermissionsAsync)],
  ["microphone", jest.mocked(getRecordingPermissionsAsync), jest.mocked(requestRecordingPermissionsAsync)],
] as const)("the %s permission", (kind, readPermission, requestPermission) => {
  describe.each([
    ["granted", true, "granted"],
    ["undetermined", true, "undetermined"],
    ["denied", true, "denied"],
    ["denied", false, "blocked"],
  ])("with status %s and canAskAgain %s", (status, canAskAgain, expectedStatus) => {
    const response = { status, canAskAgain } as PermissionResponse;

    test(`is read as ${expectedStatus} without a request`, async () => {
      readPermission.mockResolvedValueOnce(response);
      expect(await createExpoPermissions().getStatus(kind)).toBe(expectedStatus);
      expect(requestPermission).not.toHaveBeenCalled();
    });

    test(`is ${expectedStatus} after a request`, async () => {
      requestPermission.mockResolvedValueOnce(response);
      expect(await createExpoPermissions().requestAccess(kind)).toBe(expectedStatus);
    });
  });
});
