import { expect, test } from "vitest";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestPortal } from "../../../test/support/staff.ts";
import { PAGE_SIZE } from "../portal/paging.ts";

const CODE_ENTRIES_PATH = "/audit-entries?action=pairing.code_issued";
const FIRST_TIME = "2027-03-01T10:00:00.000Z";
const SECOND_TIME = "2027-03-02T10:00:00.000Z";

/** The manager issues a code for the first store, then the owner issues one for the other store. */
async function createEntries() {
  const portal = await createTestPortal();
  const [owner, manager] = await Promise.all([portal.signInAs("owner"), portal.signInAs("manager")]);
  portal.clock.setTime(FIRST_TIME);
  await manager.postJson("/pairing-codes", { storeId: portal.storeId });
  portal.clock.setTime(SECOND_TIME);
  await owner.postJson("/pairing-codes", { storeId: portal.otherStoreId });
  return { portal, owner, manager };
}

test("shows an owner every store, newest first", async () => {
  const { owner } = await createEntries();

  expect((await owner.getJson(CODE_ENTRIES_PATH)).items).toMatchObject([
    { createdAt: SECOND_TIME, actorName: "Test Owner" },
    { createdAt: FIRST_TIME, actorName: "Test Manager" },
  ]);
});

test("shows a manager the assigned stores only", async () => {
  const { manager } = await createEntries();

  expect((await manager.getJson(CODE_ENTRIES_PATH)).items).toMatchObject([{ createdAt: FIRST_TIME }]);
});

test("merges the stores of a manager, newest first", async () => {
  const { portal } = await createEntries();
  const manager = await portal.signInAs("manager", [portal.storeId, portal.otherStoreId]);

  expect((await manager.getJson(CODE_ENTRIES_PATH)).items).toMatchObject([
    { createdAt: SECOND_TIME },
    { createdAt: FIRST_TIME },
  ]);
});

test.for(["storeId", "actorUserId", "startTime"] as const)("filters by %s", async (name) => {
  const { portal, owner } = await createEntries();
  const value = { storeId: portal.otherStoreId, actorUserId: owner.id, startTime: SECOND_TIME }[name];

  expect((await owner.getJson(`${CODE_ENTRIES_PATH}&${name}=${value}`)).items).toMatchObject([
    { createdAt: SECOND_TIME },
  ]);
});

test("excludes an entry at endTime", async () => {
  const { owner } = await createEntries();

  expect((await owner.getJson(`${CODE_ENTRIES_PATH}&endTime=${SECOND_TIME}`)).items).toMatchObject([
    { createdAt: FIRST_TIME },
  ]);
});

test("continues after the cursor", async () => {
  const { portal, owner } = await createEntries();
  for (let index = 0; index < PAGE_SIZE; index++) await owner.postJson("/pairing-codes", { storeId: portal.storeId });

  const { nextCursor } = await owner.getJson(CODE_ENTRIES_PATH);

  expect(await owner.getJson(`${CODE_ENTRIES_PATH}&cursor=${nextCursor}`)).toMatchObject({
    items: [{ storeId: portal.otherStoreId }, { createdAt: FIRST_TIME }],
    nextCursor: null,
  });
});

test("names a malformed cursor", async () => {
  const { owner } = await createEntries();

  await expectProblem(await owner.sendRequest("GET", "/audit-entries?cursor=abc"), 400, "validation_failed", "cursor");
});
