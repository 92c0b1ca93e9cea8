import { expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestPortal } from "../../../test/support/staff.ts";

const MANAMA_STORE = { name: "Manama Souq", currency: "BHD", timeZone: "Asia/Bahrain" };

async function createOwner() {
  const portal = await createTestPortal();
  const owner = await portal.signInAs("owner");
  return {
    portal,
    owner,
    updateStore: (json: object) => owner.sendRequest("PUT", `/stores/${portal.storeId}`, { json }),
  };
}

test("gives the owner access to a new store", async () => {
  const { owner } = await createOwner();

  const { id } = await owner.postJson("/stores", MANAMA_STORE);

  expect((await owner.getJson("/me")).stores).toContainEqual({ ...MANAMA_STORE, id, currencyExponent: 3 });
});

test("sends the changed settings to the first device that pairs", async () => {
  const { portal, updateStore } = await createOwner();

  await updateStore(MANAMA_STORE);

  expect(await pairTestDevice(portal, { storeId: portal.storeId })).toMatchObject({
    storeName: "Manama Souq",
    currency: "BHD",
    timeZone: "Asia/Bahrain",
  });
});

test("locks the currency once a device has paired", async () => {
  const { portal, owner, updateStore } = await createOwner();
  await pairTestDevice(portal, { storeId: portal.storeId });

  await expectProblem(await updateStore(MANAMA_STORE), 409, "currency_locked");
  expect((await owner.getJson("/stores")).items).toMatchObject([
    { currency: "USD", isCurrencyLocked: true },
    { isCurrencyLocked: false },
  ]);
});

test("changes and audits the name and time zone after a device has paired", async () => {
  const { portal, owner, updateStore } = await createOwner();
  await pairTestDevice(portal, { storeId: portal.storeId });

  await updateStore({ ...MANAMA_STORE, currency: "USD" });

  expect((await owner.getJson("/audit-entries?action=store.updated")).items).toMatchObject([
    { description: "Name: Test Store → Manama Souq; Time zone: America/Chicago → Asia/Bahrain" },
  ]);
});

test("refuses the name of another store", async () => {
  const { updateStore } = await createOwner();

  await expectProblem(await updateStore({ ...MANAMA_STORE, name: " uptown store " }), 409, "store_name_taken");
});

test("adds one store for concurrent requests with the same name", async () => {
  const { owner } = await createOwner();
  // Opens the pool's connections; otherwise the first write commits while the others are still connecting.
  await Promise.all(Array.from({ length: 10 }, () => owner.getJson("/stores")));

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => owner.sendRequest("POST", "/stores", { json: MANAMA_STORE })),
  );

  expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
});

test.for([
  ["name", "  "],
  ["currency", "DOLLAR"],
  ["timeZone", "Central"],
] as const)("names the invalid field %s", async ([field, value]) => {
  const { updateStore } = await createOwner();

  await expectProblem(await updateStore({ ...MANAMA_STORE, [field]: value }), 400, "validation_failed", field);
});
