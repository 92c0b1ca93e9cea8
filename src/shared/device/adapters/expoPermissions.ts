import type { PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import type { PermissionKind, Permissions, PermissionStatus } from "../permissions";

function readPermission(kind: PermissionKind): Promise<PermissionResponse> {
  return kind === "camera" ? Camera.getCameraPermissionsAsync() : getRecordingPermissionsAsync();
}

function requestPermission(kind: PermissionKind): Promise<PermissionResponse> {
  return kind === "camera" ? Camera.requestCameraPermissionsAsync() : requestRecordingPermissionsAsync();
}

/** Android also reports "denied" after a dismissed prompt, an expired "Only this time" and "Ask every time". */
function mapStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}

export function createExpoPermissions(): Permissions {
  return {
    getStatus: async (kind) => mapStatus(await readPermission(kind)),
    requestAccess: async (kind) => mapStatus(await requestPermission(kind)),
  };
}
