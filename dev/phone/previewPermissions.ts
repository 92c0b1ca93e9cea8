import type { PermissionKind, Permissions } from "../../src/shared/device/permissions";
import type { FakeDevice } from "../../test/fakes/device/fakeDevice";
import { simulatedHardware } from "../hardware/simulatedHardware";
import { observeState } from "./subscriptions";

/** As on iOS, a denied permission cannot be requested again. */
async function getStatus(kind: PermissionKind) {
  const status = simulatedHardware.getState()[`${kind}Permission`];
  return status === "denied" ? "blocked" : status;
}

export function createPreviewPermissions(appLifecycle: FakeDevice["appLifecycle"]): Permissions {
  let isPrompting = false;

  // A user changes a permission in the system Settings, so the app leaves the foreground and returns.
  observeState((state, previousState) => {
    const hasChanged =
      state.cameraPermission !== previousState.cameraPermission ||
      state.microphonePermission !== previousState.microphonePermission;
    if (!hasChanged || isPrompting) return;
    appLifecycle.setInForeground(false);
    setTimeout(() => appLifecycle.setInForeground(simulatedHardware.getState().isInForeground));
  });

  return {
    getStatus,
    async requestAccess(kind) {
      if ((await getStatus(kind)) === "undetermined") {
        isPrompting = true;
        const isGranted = window.confirm(`Allow Gradebench to use the simulated ${kind}?`);
        simulatedHardware.setState({ [`${kind}Permission`]: isGranted ? "granted" : "denied" });
        isPrompting = false;
      }
      return getStatus(kind);
    },
  };
}
