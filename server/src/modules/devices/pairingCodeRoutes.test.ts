import { expect, test } from "vitest";
import { redeemCode } from "../../../test/support/devices.ts";
import { createTestPortal } from "../../../test/support/staff.ts";
import { MINUTE_MS } from "../../clock.ts";

async function issueCode() {
  const portal = await createTestPortal();
  const technician = await portal.signInAs("technician");
  const pairingCode = await technician.postJson("/pairing-codes", { storeId: portal.storeId });
  return { portal, pairingCode, getState: () => technician.getJson(`/pairing-codes/${pairingCode.id}`) };
}

test("issues a customer_device code that pairs with the store", async () => {
  const { portal, pairingCode } = await issueCode();

  const response = await redeemCode(portal, pairingCode.code);

  expect(await response.json()).toMatchObject({ storeId: portal.storeId, pairingKind: "customer_device" });
});

test("puts the code and the issuer's name in the URL fragment", async () => {
  const { pairingCode } = await issueCode();

  expect(pairingCode.url).toBe(`http://localhost/pair#code=${pairingCode.code}&name=Test%20Technician`);
});

test("reports the remaining time of an unused code", async () => {
  const { portal, getState } = await issueCode();

  portal.clock.advanceTime(MINUTE_MS);

  expect(await getState()).toEqual({ state: "unused", remainingMs: 9 * MINUTE_MS });
});

test("reports a code as expired after 10 minutes", async () => {
  const { portal, getState } = await issueCode();

  portal.clock.advanceTime(10 * MINUTE_MS);

  expect(await getState()).toEqual({ state: "expired", remainingMs: 0 });
});

test("reports a redeemed code as used, also after its expiry", async () => {
  const { portal, pairingCode, getState } = await issueCode();

  await redeemCode(portal, pairingCode.code);
  portal.clock.advanceTime(10 * MINUTE_MS);

  expect(await getState()).toMatchObject({ state: "used" });
});

test("names the issuer in the list of pairings", async () => {
  const { portal, pairingCode } = await issueCode();
  const manager = await portal.signInAs("manager");

  await redeemCode(portal, pairingCode.code);

  expect((await manager.getJson(`/pairings?storeId=${portal.storeId}`)).items).toMatchObject([
    { issuerName: "Test Technician", technicianName: "Technician 07" },
  ]);
});
