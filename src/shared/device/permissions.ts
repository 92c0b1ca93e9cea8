export type PermissionKind = "camera" | "microphone";

/** "undetermined": a request shows the system prompt. "denied": the user has refused it. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  /** Never shows a prompt, so it is safe to call on foreground. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Call it only from a tap: Android's prompt moves the app to the background and back. */
  requestAccess(kind: PermissionKind): Promise<PermissionStatus>;
}
