import { useState } from "react";
import type { PermissionKind, PermissionStatus } from "../../shared/device/permissions";
import { useDevice } from "../../shared/hooks/useDevice";
import { useActiveEffect } from "./useActiveEffect";
import type { ReadingsBuffer } from "./useReadingsBuffer";
import { useSystemSettings } from "./useSystemSettings";

export interface Permission {
  kind: PermissionKind;
  /** "failed": the system call was rejected. */
  status: PermissionStatus | "failed";
  /** Resolves to whether access is granted. Call it only from a tap. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Reads the permission each time the step becomes active, and reports a denial as a reading. */
export function usePermission(
  kind: PermissionKind,
  { readingsStore, reportReadings, flushReadings }: ReadingsBuffer<"camera"> | ReadingsBuffer<"audio">,
): Permission {
  const { permissions } = useDevice();
  const openSettings = useSystemSettings(flushReadings);
  const [status, setStatus] = useState<Permission["status"]>("undetermined");

  async function updateStatus(pendingStatus: Promise<PermissionStatus>): Promise<boolean> {
    const nextStatus = await pendingStatus.catch(() => "failed" as const);
    setStatus(nextStatus);
    if (nextStatus === "denied" || nextStatus === "blocked") {
      reportReadings({ isPermissionDenied: true });
    } else if (nextStatus === "granted" && readingsStore.getState().isPermissionDenied) {
      reportReadings({ isPermissionDenied: false });
    }
    return nextStatus === "granted";
  }

  useActiveEffect(() => void updateStatus(permissions.getStatus(kind)));

  return {
    kind,
    status,
    requestAccess: async () => status === "granted" || updateStatus(permissions.requestAccess(kind)),
    openSettings,
  };
}
