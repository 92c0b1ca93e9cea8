import { expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { buildDocument } from "../../../test/support/documents.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestPortal } from "../../../test/support/staff.ts";
import { DAY_MS } from "../../clock.ts";
import { PAGE_SIZE } from "../portal/paging.ts";

async function createPairedStore() {
  const portal = await createTestPortal();
  const manager = await portal.signInAs("manager");
  const pairDevice = () => pairTestDevice(portal, { storeId: portal.storeId });
  const listPairings = (query = "") => manager.getJson(`/pairings?storeId=${portal.storeId}${query}`);
  const device = await pairDevice();
  const pairingId = (await listPairings()).items[0].id;
  const revokeDevice = () => manager.sendRequest("POST", `/pairings/${pairingId}/revoke`);
  return { portal, manager, device, pairDevice, listPairings, revokeDevice };
}

test("labels a customer's device with the model and number of its evaluation", async () => {
  const { device, listPairings } = await createPairedStore();

  await device.putSession(buildDocument(device, { deviceLabel: "Galaxy A55" }));

  expect((await listPairings()).items).toMatchObject([
    { deviceLabel: "Galaxy A55", recordNumber: 1, state: "paired", issuerName: null },
  ]);
});

test("lists an expired pairing only outside the active scope", async () => {
  const { portal, listPairings } = await createPairedStore();

  portal.clock.advanceTime(DAY_MS);

  expect((await listPairings("&scope=all")).items).toMatchObject([{ state: "expired" }]);
  expect((await listPairings("&scope=active")).items).toEqual([]);
});

test("refuses a revoked device's next request", async () => {
  const { device, listPairings, revokeDevice } = await createPairedStore();

  await revokeDevice();

  await expectProblem(await device.sendRequest("GET", "/sessions"), 403, "revoked");
  expect((await listPairings()).items).toMatchObject([{ state: "revoked" }]);
});

test("audits a repeated revocation once", async () => {
  const { manager, revokeDevice } = await createPairedStore();

  const responses = await Promise.all([revokeDevice(), revokeDevice()]);

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect((await manager.getJson("/audit-entries?action=pairing.revoked")).items).toMatchObject([
    { actorUserId: manager.id },
  ]);
});

test("pages through pairings of the same instant without a gap or a repeat", async () => {
  const { pairDevice, listPairings } = await createPairedStore();
  for (let index = 0; index < PAGE_SIZE; index++) await pairDevice();

  const firstPage = await listPairings();
  const secondPage = await listPairings(`&cursor=${firstPage.nextCursor}`);

  expect(secondPage).toMatchObject({ items: [{ state: "paired" }], nextCursor: null });
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
});
