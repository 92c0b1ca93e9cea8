import type { PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import type { PermissionKind, Permissions } from "../permissions";

function readPermission(kind: PermissionKind): Promise<PermissionResponse> {
  return kind === "camera" ? Camera.getCameraPermissionsAsync() : getRecordingPermissionsAsync();
}

function requestPermission(kind: PermissionKind): Promise<PermissionResponse> {
  return kind === "camera" ? Camera.requestCameraPermissionsAsync() : requestRecordingPermissionsAsync();
}

export function createExpoPermissions(): Permissions {
  return {
    getStatus: async (kind) => (await readPermission(kind)).status,
    requestAccess: async (kind) => (await requestPermission(kind)).status,
  };
}
