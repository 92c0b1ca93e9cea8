import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { STEP_KEYS } from "../../src/shared/domain/enums";
import { createOpenSession } from "../sessionBuilders";
import { createTestServices, relaunchServices, type TestServices } from "../testPhone";

// Enough for several pages in each table and index, so that SQLite moves rows between pages.
const SESSION_COUNT = 60;
const DETAILS = { deviceLabel: "Galaxy S23", serial: "004400001234564", customerRef: "Ticket 1042" };
const NOTE = "Cracked glass. ";

let directory: string;
let phone: TestServices;
let storeValues: string[];

function listValuesInDatabaseFiles() {
  const bytes = Buffer.concat(readdirSync(directory).map((name) => readFileSync(path.join(directory, name))));
  return storeValues.filter((value) => bytes.includes(value));
}

async function expectNoResidue() {
  const { connection, device } = phone;
  for (const [tableName] of await connection.executeStatement(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  )) {
    expect(await connection.executeStatement(`SELECT * FROM ${tableName}`, [])).toEqual([]);
  }
  expect(device.secureStorage.items.size).toBe(0);
  expect(device.photoStorage.photos.size).toBe(0);
  expect(listValuesInDatabaseFiles()).toEqual([]);
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), "gradebench-"));
  phone = await createTestServices({ databasePath: path.join(directory, "gradebench.db") });
  // Flushing does not change the files' content.
  phone.connection.database.exec("PRAGMA synchronous = OFF");
  const { storeId, storeName } = phone.store;
  storeValues = [storeId, storeName, "Technician 07", "Customer left", NOTE, ...Object.values(DETAILS)];
  for (let index = 0; index < SESSION_COUNT; index += 1) {
    const id = await createOpenSession(phone, { ...DETAILS, hasPhotos: true });
    for (const stepKey of STEP_KEYS.slice(0, 2)) {
      await phone.sessionService.saveStepResult(id, stepKey, { note: NOTE.repeat(index % 30) });
    }
    await phone.sessionService.cancelSession(id, "Customer left");
    storeValues.push(id);
  }
  storeValues.push(...phone.device.photoStorage.photos.keys());
  await phone.preferencesService.savePreferences({ language: "vi", areControlsAtTop: true });
  await phone.pairingService.recordLaunchLink("K7M4QX");
  await phone.syncEngine.syncNow();
});

afterEach(() => rmSync(directory, { recursive: true }));

test("leaves no token, row or file, and no store data in the bytes of the database or its write-ahead log", async () => {
  expect(readdirSync(directory)).toContain("gradebench.db-wal");
  expect(listValuesInDatabaseFiles()).toEqual(storeValues);
  const deletionCount = phone.device.temporaryFiles.getDeletionCount();

  await phone.pairingService.unpairDevice();

  await expectNoResidue();
  expect(phone.device.temporaryFiles.getDeletionCount()).toBe(deletionCount + 1);
});

test("stores nothing when Android redelivers the launch link after the unpairing", async () => {
  await phone.pairingService.unpairDevice();

  await phone.pairingService.recordLaunchLink("K7M4QX");

  await expectNoResidue();
});

test("reports a failed deletion and finishes it at the next launch", async () => {
  const { photoStorage, secureStorage } = phone.device;
  photoStorage.setFault("deletePhoto", new Error("I/O error"));
  secureStorage.setFault("deleteItem", new Error("I/O error"));
  await expect(phone.pairingService.unpairDevice()).rejects.toThrow("I/O error");
  photoStorage.setFault("deletePhoto", null);
  secureStorage.setFault("deleteItem", null);

  await relaunchServices(phone);

  await expectNoResidue();
});
