import assert from "node:assert/strict";
import type { SessionDocument, StoredSession } from "../../src/shared/api/syncApi";
import { isInScope, listOpenRecords, sortDocument, type DeviceRecord, type DeviceSnapshot } from "./deviceSnapshot";

const RETENTION_MS = 7 * 24 * 60 * 60_000;

/** The past actions and observations that the invariants compare the device's state with. */
export function createHistory() {
  return {
    /** The number of unsynced records whose loss the technician has confirmed, for each running unpairing. */
    confirmedLossCounts: [] as number[],
    /** The photo files that a fault has deleted. */
    lostLocalPaths: new Set<string>(),
    /** By session id, when the server first had the finished record and all its photos. */
    receiptTimesMs: new Map<string, number>(),
    /** By session id, the last document seen on the server. */
    serverDocuments: new Map<string, SessionDocument>(),
  };
}

type History = ReturnType<typeof createHistory>;

function splitStoredSession({ recordNumber, missingPhotoIds, ...document }: StoredSession) {
  return { recordNumber, missingPhotoIds, document: sortDocument(document) };
}

function assertValidSuccessor(previous: SessionDocument, current: SessionDocument) {
  if (previous.status !== "in_progress") assert.deepEqual(current, previous, "A finished record changed");
  else if (current.revision <= previous.revision)
    assert.deepEqual(current, previous, "A record changed without a higher revision");
}

/** Returns the ids of the photos that the server lacks. */
export function assertServerHasDocument(record: DeviceRecord, storedSessions: StoredSession[]) {
  const storedSession = storedSessions.find(({ id }) => id === record.document.id);
  assert.ok(storedSession, `The server lacks a record with syncState "${record.syncState}"`);
  const { document, recordNumber, missingPhotoIds } = splitStoredSession(storedSession);
  assert.deepEqual(document, record.document, `The server differs from a record with syncState "${record.syncState}"`);
  assert.equal(record.recordNumber, recordNumber, "recordNumber differs from the server's");
  return missingPhotoIds;
}

export function checkServerState(storedSessions: StoredSession[], history: History) {
  const labels = storedSessions.map(({ deviceLabel }) => deviceLabel);
  assert.equal(new Set(labels).size, labels.length, "The server has two records of one evaluation");

  for (const { document, missingPhotoIds } of storedSessions.map(splitStoredSession)) {
    assertValidSuccessor(history.serverDocuments.get(document.id) ?? document, document);
    history.serverDocuments.set(document.id, document);
    const isFullyReceived = document.status !== "in_progress" && missingPhotoIds.length === 0;
    if (isFullyReceived && !history.receiptTimesMs.has(document.id))
      history.receiptTimesMs.set(document.id, Date.now());
  }
}

export function checkDeviceState(snapshot: DeviceSnapshot, storedSessions: StoredSession[]) {
  assert.ok(listOpenRecords(snapshot).length <= 1, "More than one session is open");
  for (const record of snapshot.records) {
    if (record.syncState === "synced") {
      assert.deepEqual(assertServerHasDocument(record, storedSessions), [], "The server lacks a synced record's photo");
    } else {
      const isLocal = record.syncState === "local";
      assert.equal(isLocal, !isInScope(record, snapshot), `syncState "${record.syncState}" contradicts the pairing`);
    }
  }
}

export function checkDeviceTransition(previous: DeviceSnapshot, current: DeviceSnapshot, history: History) {
  if (previous.pairing !== null && current.pairing === null) {
    const lossCount = previous.records.filter(({ syncState }) => syncState !== "synced").length;
    const isConfirmed = history.confirmedLossCounts.some((confirmedCount) => lossCount <= confirmedCount);
    assert.ok(isConfirmed, `The pairing and ${lossCount} unsynced records were deleted without confirmation`);
    assert.deepEqual(listOpenRecords(previous), [], "Unpairing deleted an open session");
    return;
  }
  for (const { document } of previous.records) {
    const record = current.records.find((candidate) => candidate.document.id === document.id);
    assert.ok(record, "A record was deleted without unpairing");
    assertValidSuccessor(document, record.document);
  }
}

export function checkPhotoFiles({ records }: DeviceSnapshot, files: Map<string, unknown>, history: History) {
  for (const { document, localPaths } of records) {
    const ageMs = Date.now() - (history.receiptTimesMs.get(document.id) ?? Infinity);
    for (const localPath of localPaths) {
      const isKept = localPath !== null && (files.has(localPath) || history.lostLocalPaths.has(localPath));
      assert.ok(isKept || ageMs >= RETENTION_MS, "A photo was deleted less than 7 days after its record synced");
    }
  }
}
