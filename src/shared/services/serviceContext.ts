import type { SyncApi } from "../api/syncApi";
import type { PairingRepository } from "../database/pairingRepository";
import type { PhotoRepository } from "../database/photoRepository";
import type { SessionRepository } from "../database/sessionRepository";
import type { Device } from "../device/device";
import { AppError } from "../domain/appError";
import type { Pairing } from "../domain/pairing";
import type { Authorizer } from "./authorizer";
import type { Clock } from "./clock";
import type { RequestScope } from "./requestScope";
import type { TokenStore } from "./tokenStore";

export type ServiceDevice = Pick<
  Device,
  "appLifecycle" | "networkMonitor" | "photoStorage" | "secureStorage" | "systemInfo" | "temporaryFiles"
>;

/** The collaborators that all services share. */
export interface ServiceContext {
  device: ServiceDevice;
  syncApi: SyncApi;
  pairingRepository: PairingRepository;
  sessionRepository: SessionRepository;
  photoRepository: PhotoRepository;
  tokenStore: TokenStore;
  authorizer: Authorizer;
  requestScope: RequestScope;
  clock: Clock;
}

export async function requireActivePairing({ pairingRepository }: ServiceContext): Promise<Pairing> {
  const pairing = await pairingRepository.getPairing();
  if (pairing === null) {
    throw new AppError("not_paired", "Expected an active pairing, but the device is not paired");
  }
  if (pairing.isRevoked) {
    throw new AppError(
      "revoked",
      `Expected an active pairing, but the pairing with store ${pairing.storeId} has ended`,
    );
  }
  return pairing;
}

export async function requireConnection({ device }: ServiceContext): Promise<void> {
  if (!(await device.networkMonitor.isConnected())) {
    throw new AppError("offline", "Expected a network connection, but the system reports none");
  }
}
