import { createTestRepositories, PAIRING, TIMESTAMP } from "../../../test/database/testRepositories";

type Repositories = Awaited<ReturnType<typeof createTestRepositories>>;

test("pages newest first without a gap or a repeat when a session is added between pages", async () => {
  const { insertSession, sessionRepository } = await createTestRepositories();
  const expectedIds: string[] = [];
  for (let index = 0; index < 60; index += 1) expectedIds.unshift((await insertSession({ status: "completed" })).id);

  const firstPage = await sessionRepository.listSessions(PAIRING, [], null);
  await insertSession();
  const secondPage = await sessionRepository.listSessions(PAIRING, [], firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(secondPage.nextCursor).toBeNull();
});

test("queues pending and failed sessions in creation order, whatever their timestamps", async () => {
  const { insertSession, sessionRepository } = await createTestRepositories();
  const first = await insertSession({ status: "completed", startedAt: "2030-01-01T00:00:00.000Z" });
  await insertSession({ status: "completed", syncState: "synced" });
  await insertSession({ storeId: "store-2", syncState: "local" });
  const second = await insertSession({ syncState: "failed", startedAt: "1980-01-06T00:00:00.000Z" });

  expect((await sessionRepository.listUploadQueue()).map(({ id }) => id)).toEqual([first.id, second.id]);
});

test.each<[string, string, (repositories: Repositories) => Promise<unknown>]>([
  ["findSession", "sessions_id_unique", ({ sessionRepository }) => sessionRepository.findSession("id")],
  [
    "findOpenSession",
    "sessions_one_open_per_scope",
    ({ sessionRepository }) => sessionRepository.findOpenSession(PAIRING),
  ],
  [
    "listSessions",
    "sessions_by_sequence",
    ({ sessionRepository }) => sessionRepository.listSessions(PAIRING, ["pixel"], 90),
  ],
  [
    "listSessionsUpdatedSince",
    "sessions_by_update_time",
    ({ sessionRepository }) => sessionRepository.listSessionsUpdatedSince(PAIRING, TIMESTAMP),
  ],
  ["listUploadQueue", "sessions_by_sync_state", ({ sessionRepository }) => sessionRepository.listUploadQueue()],
  [
    "countBySyncState",
    "sessions_by_sync_state",
    ({ sessionRepository }) => sessionRepository.countBySyncState("pending", "failed"),
  ],
  ["listExistingIds", "sessions_id_unique", ({ sessionRepository }) => sessionRepository.listExistingIds(["a", "b"])],
  ["listLocalPhotos", "photos_with_local_file", ({ photoRepository }) => photoRepository.listLocalPhotos()],
  [
    "listLocalPhotosSyncedBefore",
    "photos_with_local_file",
    ({ photoRepository }) => photoRepository.listLocalPhotosSyncedBefore(TIMESTAMP),
  ],
])("%s uses the index %s and scans no table", async (_name, indexName, runQuery) => {
  const repositories = await createTestRepositories();
  const executeStatement = jest.spyOn(repositories.connection, "executeStatement");
  await runQuery(repositories);
  const [sql, parameters = []] = executeStatement.mock.calls[0] ?? [];

  const planRows = await repositories.connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  const plan = planRows.map((row) => row.at(-1)).join("\n");

  expect(plan).toContain(`INDEX ${indexName}`);
  expect(plan).not.toMatch(/^SCAN \w+$/m);
});
