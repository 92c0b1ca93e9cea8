import { createTestRepositories, PAIRING, TIMESTAMP } from "../../../test/database/testRepositories";
import { getErrorCode } from "../domain/appError";
import { STEP_KEYS, type StepKey } from "../domain/enums";
import type { Session } from "../domain/session";
import { buildStepEdit } from "../domain/sessionEdits";
import { PENDING_SYNC_STATUS } from "../domain/sessionFactory";
import { getStep } from "../domain/sessionProgress";

const SYNCED_STATUS = { ...PENDING_SYNC_STATUS, syncState: "synced", syncedAt: TIMESTAMP } as const;

function createNoteEdit(stepKey: StepKey, note = "Scratch") {
  return (session: Session) => buildStepEdit(session, { ...getStep(session, stepKey), note }, TIMESTAMP);
}

test("writes an edit with the next revision and syncState pending", async () => {
  const { insertSession, onChange, sessionRepository } = await createTestRepositories();
  const { id } = await insertSession(SYNCED_STATUS);

  await sessionRepository.editSession(id, createNoteEdit("display"));

  expect(await sessionRepository.findSession(id)).toMatchObject({
    ...PENDING_SYNC_STATUS,
    revision: 2,
    steps: [{ note: "Scratch" }],
  });
  expect(onChange.mock.calls).toEqual([[{ kind: "content", sessionId: id }]]);
});

test("keeps the revision and syncState when a later statement of the edit fails", async () => {
  const { connection, insertSession, onChange, sessionRepository } = await createTestRepositories();
  const session = await insertSession(SYNCED_STATUS);
  connection.database.exec("CREATE TRIGGER fail BEFORE INSERT ON step_results BEGIN SELECT RAISE(ABORT, 'I/O'); END");

  await expect(sessionRepository.editSession(session.id, createNoteEdit("display"))).rejects.toThrow("I/O");

  expect(await sessionRepository.findSession(session.id)).toEqual(session);
  expect(onChange).not.toHaveBeenCalled();
});

test("reports SQLITE_FULL as storage_full and keeps the session", async () => {
  const { connection, insertSession, sessionRepository } = await createTestRepositories();
  const session = await insertSession();
  connection.database.exec("PRAGMA max_page_count = 1");

  const edit = sessionRepository.editSession(session.id, createNoteEdit("display", "x".repeat(10_000)));

  expect(await edit.catch(getErrorCode)).toBe("storage_full");
  expect(await sessionRepository.findSession(session.id)).toEqual(session);
});

test("loses none of several concurrent edits", async () => {
  const { insertSession, sessionRepository } = await createTestRepositories();
  const { id } = await insertSession();

  await Promise.all(STEP_KEYS.map((stepKey) => sessionRepository.editSession(id, createNoteEdit(stepKey))));

  expect(await sessionRepository.findSession(id)).toMatchObject({
    revision: 9,
    steps: STEP_KEYS.map((stepKey) => ({ stepKey })),
  });
});

test.each(["completed", "cancelled"] as const)(
  "changes neither the content nor the draft of a %s session",
  async (status) => {
    const { insertSession, sessionRepository } = await createTestRepositories();
    const session = await insertSession({ status });

    await expect(sessionRepository.editSession(session.id, () => ({ status: "in_progress" }))).rejects.toMatchObject({
      code: "session_read_only",
    });
    await sessionRepository.saveDraft(session.id, { offerText: "1" });

    expect(await sessionRepository.findSession(session.id)).toEqual(session);
  },
);

test.each(["synced", "pending"] as const)(
  "refuses to edit another store's open session that was %s",
  async (syncState) => {
    const { insertSession, pairingRepository, sessionRepository } = await createTestRepositories();
    const { id } = await insertSession({ syncState });
    await pairingRepository.savePairing({ ...PAIRING, storeId: "store-2" });

    await expect(sessionRepository.editSession(id, createNoteEdit("display"))).rejects.toMatchObject({
      code: "session_read_only",
    });
  },
);

test("does not queue an edit for the store that is paired while the edit runs", async () => {
  const { insertSession, pairingRepository, sessionRepository } = await createTestRepositories();
  const { id } = await insertSession();
  let pairingWrite: Promise<void> | undefined;

  await sessionRepository.editSession(id, () => {
    pairingWrite = pairingRepository.savePairing({ ...PAIRING, storeId: "store-2" });
    return { grade: "A" };
  });
  await pairingWrite;

  expect(await sessionRepository.findSession(id)).toMatchObject({ grade: "A", syncState: "local" });
});

test("opens only one of two concurrently inserted sessions", async () => {
  const { insertSession } = await createTestRepositories();

  const results = await Promise.allSettled([insertSession(), insertSession()]);

  expect(results).toMatchObject([{ status: "fulfilled" }, { reason: { code: "session_open" } }]);
});

test("has a unique index against a second open session", async () => {
  const { connection, insertSession } = await createTestRepositories();
  await insertSession({ status: "completed" });
  await insertSession();

  expect(() => connection.database.exec("UPDATE sessions SET status = 'in_progress'")).toThrow("UNIQUE constraint");
});

test("saves a draft without a new revision", async () => {
  const { insertSession, sessionRepository } = await createTestRepositories();
  const session = await insertSession(SYNCED_STATUS);

  await sessionRepository.saveDraft(session.id, { offerText: "84," });

  expect(await sessionRepository.findSession(session.id)).toEqual({ ...session, offerText: "84," });
});

test("ignores the sync status of an outdated revision", async () => {
  const { insertSession, sessionRepository } = await createTestRepositories();
  const { id, revision } = await insertSession();
  await sessionRepository.editSession(id, createNoteEdit("display"));

  await sessionRepository.saveSyncStatus(id, revision, SYNCED_STATUS);

  expect(await sessionRepository.findSession(id)).toMatchObject({ syncState: "pending" });
});
