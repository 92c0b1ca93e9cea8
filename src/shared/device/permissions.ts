export type PermissionKind = "camera" | "microphone";

/** A request shows the system prompt for "undetermined" and "denied". Only Settings can change "blocked". */
export type PermissionStatus = "granted" | "undetermined" | "denied" | "blocked";

export interface Permissions {
  /** Never shows a prompt, so it is safe to call on foreground. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Call it only from a tap: Android's prompt moves the app to the background and back. */
  requestAccess(kind: PermissionKind): Promise<PermissionStatus>;
}
