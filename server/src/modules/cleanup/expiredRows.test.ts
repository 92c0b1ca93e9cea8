import { randomUUID } from "node:crypto";
import { eq, like } from "drizzle-orm";
import { expect, test } from "vitest";
import { issueTestCode, pairTestDevice, redeemCode } from "../../../test/support/devices.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestPortal, inviteTechnician } from "../../../test/support/staff.ts";
import { createTestApp, type TestApp } from "../../../test/support/testApp.ts";
import { DAY_MS, MINUTE_MS } from "../../clock.ts";
import { authSessions } from "../../db/schema/auth.ts";
import { accessTokens, refreshTokens } from "../../db/schema/pairings.ts";
import { rateLimits } from "../../db/schema/rateLimits.ts";
import { passwordLinks } from "../../db/schema/staff.ts";
import { hashToken } from "../pairing/tokens.ts";
import { BATCH_SIZE, deleteExpiredRows } from "./expiredRows.ts";

/** The clock precedes that of every other test file, so none of their rows in the shared database has expired. */
function createBackdatedApp() {
  const testApp = createTestApp();
  testApp.clock.setTime("2001-01-01T00:00:00Z");
  return testApp;
}

function deleteRowsAfter(testApp: TestApp, durationMs: number, signal?: AbortSignal) {
  testApp.clock.advanceTime(durationMs);
  return deleteExpiredRows(testApp, signal);
}

function countTokenRows({ database }: TestApp, table: typeof accessTokens | typeof refreshTokens, token: string) {
  return database.$count(table, eq(table.tokenHash, hashToken(token)));
}

/** Inserts attempt counters that expire after `lifetimeMs`, and returns a function that counts them. */
async function insertCounters({ database, clock }: TestApp, rowCount: number, lifetimeMs = 0) {
  const prefix = randomUUID();
  const expire = clock.getCurrentTime().getTime() + lifetimeMs;
  const rows = Array.from({ length: rowCount }, (_, index) => ({ key: `${prefix}:${index}`, expire }));
  await database.insert(rateLimits).values(rows);
  return () => database.$count(rateLimits, like(rateLimits.key, `${prefix}:%`));
}

test("an expired code answers code_expired for 30 days", async () => {
  const testApp = createBackdatedApp();
  const code = await issueTestCode(testApp);

  await deleteRowsAfter(testApp, 30 * DAY_MS);

  await expectProblem(await redeemCode(testApp, code), 410, "code_expired");
});

test("Devices names the issuer of a deleted code", async () => {
  const portal = await createTestPortal(createBackdatedApp());
  const manager = await portal.signInAs("manager");
  const { code } = await manager.postJson("/pairing-codes", { storeId: portal.storeId });
  await redeemCode(portal, code);

  await deleteRowsAfter(portal, 31 * DAY_MS);

  await expectProblem(await redeemCode(portal, code), 400, "code_invalid");
  expect((await manager.getJson(`/pairings?storeId=${portal.storeId}`)).items).toMatchObject([
    { issuerName: manager.name },
  ]);
});

test("deletes an expired access token and keeps the refresh token of its active pairing", async () => {
  const testApp = createBackdatedApp();
  const device = await pairTestDevice(testApp, { kind: "store_unit" });

  await deleteRowsAfter(testApp, 89 * DAY_MS);

  expect(await countTokenRows(testApp, accessTokens, device.accessToken)).toBe(0);
  expect((await device.refreshAccessToken()).status).toBe(200);
});

test("keeps a valid access token", async () => {
  const testApp = createBackdatedApp();
  const device = await pairTestDevice(testApp);

  await deleteRowsAfter(testApp, 14 * MINUTE_MS);

  expect((await device.sendRequest("GET", "/sessions")).status).toBe(200);
});

test.for(["expired", "unpaired"])("deletes the refresh token of an %s pairing, which stays revoked", async (state) => {
  const testApp = createBackdatedApp();
  const device = await pairTestDevice(testApp, { kind: state === "expired" ? "customer_device" : "store_unit" });
  if (state === "unpaired") await device.sendRequest("POST", "/pairing/unpair");

  await deleteRowsAfter(testApp, 2 * DAY_MS);

  expect(await countTokenRows(testApp, refreshTokens, device.refreshToken)).toBe(0);
  await expectProblem(await device.refreshAccessToken(), 403, "revoked");
});

test("deletes only the expired sign-in", async () => {
  const portal = await createTestPortal(createBackdatedApp());
  const [owner, manager] = [await portal.signInAs("owner"), await portal.signInAs("manager")];
  const isManagerSession = eq(authSessions.userId, manager.id);
  await portal.database.update(authSessions).set({ expiresAt: portal.clock.getCurrentTime() }).where(isManagerSession);

  await deleteRowsAfter(portal, DAY_MS);

  expect(await portal.database.$count(authSessions, isManagerSession)).toBe(0);
  expect(await owner.getJson("/me")).toMatchObject({ id: owner.id });
});

test.for([
  { dayCount: 6, linkCount: 1, status: "invited" },
  { dayCount: 8, linkCount: 0, status: "invitation_expired" },
])("leaves $linkCount invitation link after $dayCount days", async ({ dayCount, linkCount, status }) => {
  const portal = await createTestPortal(createBackdatedApp());
  const owner = await portal.signInAs("owner");
  const { userId } = await inviteTechnician(portal);

  await deleteRowsAfter(portal, dayCount * DAY_MS);

  expect(await portal.database.$count(passwordLinks, eq(passwordLinks.userId, userId))).toBe(linkCount);
  expect((await owner.getJson("/staff")).items).toContainEqual(expect.objectContaining({ id: userId, status }));
});

test("deletes more than one batch of expired attempt counters and keeps a current one", async () => {
  const testApp = createBackdatedApp();
  const countExpiredRows = await insertCounters(testApp, BATCH_SIZE + 1);
  const countCurrentRows = await insertCounters(testApp, 1, DAY_MS + MINUTE_MS);

  await deleteRowsAfter(testApp, DAY_MS);

  expect([await countExpiredRows(), await countCurrentRows()]).toEqual([0, 1]);
});

test("two instances delete the same rows concurrently without an error", async () => {
  const testApp = createBackdatedApp();
  const countRows = await insertCounters(testApp, BATCH_SIZE / 2);

  await Promise.all([deleteRowsAfter(testApp, DAY_MS), deleteRowsAfter(createBackdatedApp(), DAY_MS)]);

  expect(await countRows()).toBe(0);
});

test("starts no batch after an abort", async () => {
  const testApp = createBackdatedApp();
  const countRows = await insertCounters(testApp, 1);

  await deleteRowsAfter(testApp, DAY_MS, AbortSignal.abort());

  expect(await countRows()).toBe(1);
});
