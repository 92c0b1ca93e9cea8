import type { SyncApi } from "../api/syncApi";
import { initializeDatabase } from "../database/database";
import { createPairingRepository } from "../database/pairingRepository";
import { createPhotoRepository } from "../database/photoRepository";
import { createPreferencesRepository, type PreferencesRepository } from "../database/preferencesRepository";
import { createSessionRepository } from "../database/sessionRepository";
import type { SqlConnection } from "../database/sqlConnection";
import type { DataChange, DataChangeListener } from "../domain/dataChange";
import { createMutex } from "../domain/mutex";
import type { UploadProgress } from "../domain/uploadProgress";
import { createAuthorizer } from "./authorizer";
import { createBackgroundTasks, type BackgroundTasks } from "./backgroundTasks";
import { createClock, type Clock } from "./clock";
import { createHistoryService, type HistoryService } from "./historyService";
import { createPairingService, type PairingService } from "./pairingService";
import { createPhotoService, type PhotoService } from "./photoService";
import { createRequestScope } from "./requestScope";
import type { ServiceContext, ServiceDevice } from "./serviceContext";
import { createSessionService, type SessionService } from "./sessionService";
import { createSessionUploader } from "./sessionUploader";
import { createSyncEngine, type SyncEngine } from "./syncEngine";
import { createTokenStore } from "./tokenStore";

export interface Services {
  backgroundTasks: BackgroundTasks;
  clock: Clock;
  historyService: HistoryService;
  pairingService: PairingService;
  photoService: PhotoService;
  preferencesService: PreferencesRepository;
  sessionService: SessionService;
  syncEngine: SyncEngine;
}

interface ServiceOptions {
  connection: SqlConnection;
  device: ServiceDevice;
  syncApi: SyncApi;
  onChange: DataChangeListener;
  onUploadProgress(progress: UploadProgress | null): void;
}

/** Migrates the database and wires the services together. */
export async function createServices(options: ServiceOptions): Promise<Services> {
  const { device, syncApi } = options;

  function handleChange(change: DataChange): void {
    options.onChange(change);
    if (change.kind === "content") {
      syncEngine.scheduleSync();
    }
  }

  const database = await initializeDatabase(options.connection);
  const sessionMutex = createMutex();
  const pairingRepository = createPairingRepository(database, sessionMutex, handleChange);
  const tokenStore = createTokenStore(device.secureStorage);
  const clock = createClock({
    getDeviceTimeMs: () => device.systemInfo.getTimeMs(),
    initialOffsetMs: (await pairingRepository.getPairing())?.clockOffsetMs ?? 0,
    // If the write fails, the offset still applies until the next launch and is then measured again.
    onOffsetChange: (clockOffsetMs) => void Promise.allSettled([pairingRepository.updatePairing({ clockOffsetMs })]),
  });
  const context: ServiceContext = {
    device,
    syncApi,
    pairingRepository,
    sessionRepository: createSessionRepository(database, sessionMutex, handleChange, clock.getTimestamp),
    photoRepository: createPhotoRepository(database, handleChange),
    tokenStore,
    authorizer: createAuthorizer({ syncApi, tokenStore, pairingRepository, clock }),
    requestScope: createRequestScope(),
    clock,
  };

  const photoService = createPhotoService(context);
  const syncEngine = createSyncEngine(context, createSessionUploader(context, photoService, options.onUploadProgress));
  const pairingService = createPairingService(context, photoService, syncEngine);
  return {
    backgroundTasks: createBackgroundTasks(context, { pairingService, photoService, syncEngine }),
    clock,
    historyService: createHistoryService(context),
    pairingService,
    photoService,
    preferencesService: createPreferencesRepository(database),
    sessionService: createSessionService(context, photoService),
    syncEngine,
  };
}
