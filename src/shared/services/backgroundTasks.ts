import type { Unsubscribe } from "../domain/subscription";
import type { PairingService } from "./pairingService";
import type { PhotoService } from "./photoService";
import type { ServiceContext } from "./serviceContext";
import type { SyncEngine } from "./syncEngine";

/** The tasks that run on launch, on foreground and on reconnection. */
export interface BackgroundTasks {
  /** Resolves once the pairing is reconciled. The first sync continues after that. */
  startTasks(): Promise<void>;
  stopTasks(): Promise<void>;
}

interface TaskServices {
  pairingService: PairingService;
  photoService: PhotoService;
  syncEngine: SyncEngine;
}

export function createBackgroundTasks(
  { clock, device, syncApi }: ServiceContext,
  { pairingService, photoService, syncEngine }: TaskServices,
): BackgroundTasks {
  let subscriptions: Unsubscribe[] = [];

  async function deleteTemporaryFiles(): Promise<void> {
    // Without a pairing, `reconcilePairing` deletes them along with all other store data.
    if ((await pairingService.getPairing()) !== null) {
      await device.temporaryFiles.deleteAll();
    }
  }

  async function syncAndDeleteUnusedFiles(): Promise<void> {
    // Retention needs the server's time, which the sync provides.
    await syncEngine.syncNow();
    await Promise.allSettled([photoService.deleteUnusedFiles()]);
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    if (isAvailable) {
      void syncAndDeleteUnusedFiles();
    }
  }

  return {
    async startTasks() {
      // Unreadable secure storage or an undeletable file must not block the launch. The next launch repeats both.
      await Promise.allSettled([deleteTemporaryFiles(), pairingService.reconcilePairing()]);
      subscriptions = [
        syncApi.subscribeToServerTime(clock.recordServerTime),
        device.appLifecycle.subscribe(handleAvailabilityChange),
        device.networkMonitor.subscribe(handleAvailabilityChange),
      ];
      void syncAndDeleteUnusedFiles();
    },

    async stopTasks() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await syncEngine.stopSync();
    },
  };
}
