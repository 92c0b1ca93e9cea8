import type { PermissionKind, Permissions, PermissionStatus } from "../../../src/shared/device/permissions";
import { createFaults } from "./faults";

export function createFakePermissions() {
  const { setFault, applyFault } = createFaults<keyof Permissions>();
  const statuses: Record<PermissionKind, PermissionStatus> = { camera: "granted", microphone: "granted" };
  const promptResponses = { ...statuses };
  const requestedKinds: PermissionKind[] = [];
  return {
    async getStatus(kind: PermissionKind) {
      await applyFault("getStatus");
      return statuses[kind];
    },
    async requestAccess(kind: PermissionKind) {
      requestedKinds.push(kind);
      await applyFault("requestAccess");
      if (statuses[kind] === "undetermined" || statuses[kind] === "denied") statuses[kind] = promptResponses[kind];
      return statuses[kind];
    },
    setFault,
    requestedKinds,
    setStatus(kind: PermissionKind, status: PermissionStatus) {
      statuses[kind] = status;
    },
    /** Sets the status that a request gives to an "undetermined" or "denied" permission. The default is "granted". */
    setPromptResponse(kind: PermissionKind, status: PermissionStatus) {
      promptResponses[kind] = status;
    },
  };
}
