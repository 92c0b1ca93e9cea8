import { AppError, getErrorCode } from "../domain/appError";
import { pairingSchema } from "../domain/inputSchemas";
import type { Pairing, PairingInput } from "../domain/pairing";
import { createLaunchLinkStore, type LinkDelivery } from "./launchLinkStore";
import type { PhotoService } from "./photoService";
import { requireConnection, type ServiceContext } from "./serviceContext";
import type { SyncEngine } from "./syncEngine";

export interface PairingService {
  getPairing(): Promise<Pairing | null>;
  /** Pairs an unpaired or revoked device. It never replaces an active pairing and never deletes a record. */
  pairDevice(input: PairingInput): Promise<void>;
  /** Records the `code` of the link that launched the app. An unpaired device stores nothing and counts it as new. */
  recordLaunchLink(code: string): Promise<LinkDelivery>;
  /** Returns the number of records that `unpairDevice` would lose. Rejects when unpairing is not possible now. */
  checkUnpairing(): Promise<number>;
  /** Ends the pairing and deletes all store data. Rejects when more than `confirmedLossCount` records are unsynced. */
  unpairDevice(confirmedLossCount?: number): Promise<void>;
  /** Run at launch: finishes an interrupted unpairing, and revokes a pairing that was restored without its tokens. */
  reconcilePairing(): Promise<void>;
}

export function createPairingService(
  context: ServiceContext,
  photoService: PhotoService,
  syncEngine: SyncEngine,
): PairingService {
  const { authorizer, clock, device, pairingRepository, requestScope, sessionRepository, syncApi, tokenStore } =
    context;
  const launchLinkStore = createLaunchLinkStore(device.secureStorage);

  async function runWithSyncSuspended(operation: () => Promise<void>): Promise<void> {
    try {
      await requestScope.runSuspended(operation);
    } finally {
      void syncEngine.syncNow();
    }
  }

  async function checkUnpairing(): Promise<number> {
    const pairing = await pairingRepository.getPairing();
    const openSession = pairing === null ? null : await sessionRepository.findOpenSession(pairing);
    if (openSession !== null) {
      throw new AppError("session_open", `Cannot unpair: session ${openSession.id} is in progress`);
    }
    await requireConnection(context);
    return sessionRepository.countBySyncState("pending", "failed", "local");
  }

  async function endPairingOnServer(): Promise<void> {
    try {
      await authorizer.sendAuthorized((request) => syncApi.unpairDevice(request));
    } catch (error) {
      // Tokens can stay unreadable permanently. Deleting them makes the pairing unusable, and the server lets it expire.
      const errorCode = getErrorCode(error);
      if (errorCode !== "revoked" && errorCode !== "tokens_unreadable") {
        throw error;
      }
    }
  }

  /** Deletes what an unpaired device must not hold outside its tables. */
  async function deleteTokensAndFiles(): Promise<void> {
    await Promise.all([
      tokenStore.deleteTokens(),
      launchLinkStore.deleteCode(),
      pairingRepository.truncateWriteAheadLog(),
      photoService.deleteUnusedFiles(),
      device.temporaryFiles.deleteAll(),
    ]);
  }

  return {
    getPairing: pairingRepository.getPairing,
    checkUnpairing,

    async recordLaunchLink(code) {
      return (await pairingRepository.getPairing()) === null ? "new" : launchLinkStore.recordCode(code);
    },

    pairDevice: (input) =>
      runWithSyncSuspended(async () => {
        const { code, technicianName } = pairingSchema.validateSync(input);
        const currentPairing = await pairingRepository.getPairing();
        if (currentPairing?.isRevoked === false) {
          throw new AppError(
            "already_paired",
            `Cannot pair: the pairing with store ${currentPairing.storeId} is active`,
          );
        }
        await requireConnection(context);
        const deviceId = await device.systemInfo.getDeviceId();
        const { accessToken, refreshToken, expiresAt, ...store } = await syncApi.redeemCode({
          code,
          technicianName,
          deviceId,
        });
        // Tokens first: a pairing row without tokens counts as revoked.
        await tokenStore.saveTokens({ accessToken, refreshToken, expiresAt });
        await pairingRepository.savePairing({
          ...store,
          deviceId,
          technicianName,
          pairedAt: clock.getTimestamp(),
          isRevoked: false,
          clockOffsetMs: clock.getOffsetMs(),
        });
        // `code` can come from the launch link, which was not recorded while the device was unpaired.
        await launchLinkStore.recordCode(code);
      }),

    unpairDevice: (confirmedLossCount = 0) =>
      runWithSyncSuspended(async () => {
        const lossCount = await checkUnpairing();
        if (lossCount > confirmedLossCount) {
          throw new AppError(
            "unsynced_records",
            `Cannot unpair: ${lossCount} records are unsynced, confirmedLossCount is ${confirmedLossCount}`,
          );
        }
        await endPairingOnServer();
        // Rows first: without a pairing row, the next launch deletes whatever an interruption leaves.
        await pairingRepository.deleteAllRows();
        await deleteTokensAndFiles();
      }),

    async reconcilePairing() {
      const pairing = await pairingRepository.getPairing();
      if (pairing === null) {
        await deleteTokensAndFiles();
        return;
      }
      const deviceId = await device.systemInfo.getDeviceId();
      if (deviceId !== pairing.deviceId) {
        await pairingRepository.savePairing({ ...pairing, deviceId, isRevoked: true });
      } else if ((await tokenStore.getTokens()) === null) {
        await pairingRepository.updatePairing({ isRevoked: true });
      }
    },
  };
}
