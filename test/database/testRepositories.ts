import { initializeDatabase } from "../../src/shared/database/database";
import { createPairingRepository } from "../../src/shared/database/pairingRepository";
import { createPhotoRepository } from "../../src/shared/database/photoRepository";
import { createSessionRepository } from "../../src/shared/database/sessionRepository";
import { createMutex } from "../../src/shared/domain/mutex";
import type { Pairing } from "../../src/shared/domain/pairing";
import type { Session } from "../../src/shared/domain/session";
import { buildNewSession } from "../../src/shared/domain/sessionFactory";
import { createNodeSqlConnection } from "../nodeSqlConnection";

export const TIMESTAMP = "2027-03-02T16:00:00.000Z";

export const PAIRING: Pairing = {
  storeId: "store-1",
  storeName: "Harbor Street Buyback",
  deviceId: "device-1",
  technicianName: "Technician 07",
  currency: "USD",
  currencyExponent: 2,
  timeZone: "America/Chicago",
  pairingKind: "customer_device",
  pairedAt: TIMESTAMP,
  isRevoked: false,
  clockOffsetMs: 0,
};

export function buildSession(values: Partial<Session> = {}): Session {
  return { ...buildNewSession(crypto.randomUUID(), { deviceLabel: "Pixel 8" }, PAIRING, TIMESTAMP), ...values };
}

/** Returns the repositories of a new database that holds `PAIRING`. */
export async function createTestRepositories() {
  const connection = createNodeSqlConnection();
  const database = await initializeDatabase(connection);
  const sessionMutex = createMutex();
  const onChange = jest.fn();
  const pairingRepository = createPairingRepository(database, sessionMutex, onChange);
  const sessionRepository = createSessionRepository(database, sessionMutex, onChange, () => TIMESTAMP);
  await pairingRepository.savePairing(PAIRING);
  return {
    connection,
    onChange,
    pairingRepository,
    photoRepository: createPhotoRepository(database, onChange),
    sessionRepository,
    async insertSession(values: Partial<Session> = {}) {
      const session = buildSession(values);
      await sessionRepository.insertSession(session);
      onChange.mockClear();
      return session;
    },
  };
}
