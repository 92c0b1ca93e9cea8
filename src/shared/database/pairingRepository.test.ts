import { createTestRepositories, PAIRING } from "../../../test/database/testRepositories";

test.each([{ storeId: "store-2" }, { deviceId: "device-2" }])(
  "makes only unsynced records local when the scope becomes %j",
  async (scope) => {
    const { insertSession, pairingRepository, sessionRepository } = await createTestRepositories();
    for (const syncState of ["pending", "failed", "synced"] as const)
      await insertSession({ status: "completed", syncState });

    await pairingRepository.savePairing({ ...PAIRING, ...scope });

    expect(await sessionRepository.countBySyncState("local")).toBe(2);
    expect(await sessionRepository.countBySyncState("synced")).toBe(1);
  },
);

test("makes a local record pending, without its earlier failure, once its scope is paired again", async () => {
  const { insertSession, pairingRepository, sessionRepository } = await createTestRepositories();
  const { id } = await insertSession({ syncState: "failed", syncErrorCode: "timeout", failureCount: 3 });
  await pairingRepository.savePairing({ ...PAIRING, storeId: "store-2" });

  await pairingRepository.savePairing(PAIRING);

  expect(await sessionRepository.findSession(id)).toMatchObject({
    syncState: "pending",
    syncErrorCode: null,
    failureCount: 0,
    revision: 1,
  });
});

test("does not recreate a deleted pairing on an update", async () => {
  const { pairingRepository } = await createTestRepositories();
  await pairingRepository.deleteAllRows();

  await pairingRepository.updatePairing({ clockOffsetMs: 5_000 });

  expect(await pairingRepository.getPairing()).toBeNull();
});
