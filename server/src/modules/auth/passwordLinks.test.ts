import { expect, test } from "vitest";
import { expectProblem } from "../../../test/support/problems.ts";
import {
  buildInvitation,
  createPortalClient,
  createTestPortal,
  redeemLink,
  signIn,
} from "../../../test/support/staff.ts";
import { DAY_MS } from "../../clock.ts";

async function createInvitation() {
  const portal = await createTestPortal();
  const manager = await portal.signInAs("manager");
  return { portal, manager, link: await manager.postJson("/staff", buildInvitation(portal)) };
}

async function createResetLink() {
  const portal = await createTestPortal();
  const [manager, technician] = await Promise.all([portal.signInAs("manager"), portal.signInAs("technician")]);
  return { portal, technician, link: await manager.postJson(`/staff/${technician.id}/password-link`) };
}

test("signs the user in under the chosen name on accepting an invitation", async () => {
  const { portal, link } = await createInvitation();

  const client = createPortalClient(portal, await redeemLink(portal, link.url, { name: "Trần 山田 <b>" }));

  expect(await client.getJson("/me")).toMatchObject({ id: link.userId, name: "Trần 山田 <b>", role: "technician" });
});

test("describes a link without redeeming it", async () => {
  const { portal, link } = await createInvitation();
  const token = link.url.replace("http://localhost/portal/accept-invitation#token=", "");

  const response = await portal.sendRequest("POST", "/portal/api/password-links/lookup", { json: { token } });

  expect(await response.json()).toMatchObject({ kind: "invitation", name: "Ana Ruiz", organizationName: "Test Store" });
  expect((await redeemLink(portal, link.url)).status).toBe(204);
});

test("admits one of several concurrent redemptions", async () => {
  const { portal, link } = await createInvitation();

  const responses = await Promise.all(Array.from({ length: 4 }, () => redeemLink(portal, link.url)));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 410, 410, 410]);
});

test("keeps the link after a password that is too short", async () => {
  const { portal, link } = await createInvitation();

  await expectProblem(await redeemLink(portal, link.url, { password: "short" }), 400, "validation_failed", "password");
  expect((await redeemLink(portal, link.url)).status).toBe(204);
});

test("expires an invitation after 7 days", async () => {
  const { portal, manager, link } = await createInvitation();

  portal.clock.advanceTime(7 * DAY_MS);

  await expectProblem(await redeemLink(portal, link.url), 410, "link_invalid");
  expect((await manager.getJson("/staff")).items[0]).toMatchObject({ id: link.userId, status: "invitation_expired" });
});

test("invalidates a link when a newer one is issued", async () => {
  const { portal, manager, link } = await createInvitation();

  const newerLink = await manager.postJson(`/staff/${link.userId}/password-link`);

  await expectProblem(await redeemLink(portal, link.url), 410, "link_invalid");
  expect((await redeemLink(portal, newerLink.url)).status).toBe(204);
});

test("ends the previous password and sign-ins on a reset", async () => {
  const { portal, technician, link } = await createResetLink();

  await redeemLink(portal, link.url);

  expect(await technician.getJson("/me")).toBeNull();
  await expectProblem(await signIn(portal, technician), 400, "credentials_invalid");
});

test("leaves no sign-in that used the previous password during a reset", async () => {
  const { portal, technician, link } = await createResetLink();
  let latestClient: ReturnType<typeof createPortalClient> = technician;

  const redemption = redeemLink(portal, link.url);
  for (let response = await signIn(portal, technician); response.ok; response = await signIn(portal, technician)) {
    latestClient = createPortalClient(portal, response);
  }
  await redemption;

  expect(await latestClient.getJson("/me")).toBeNull();
});

test("expires a reset link after one day", async () => {
  const { portal, link } = await createResetLink();

  portal.clock.advanceTime(DAY_MS);

  await expectProblem(await redeemLink(portal, link.url), 410, "link_invalid");
});
