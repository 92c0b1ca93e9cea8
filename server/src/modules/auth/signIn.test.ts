import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createPortalClient, createTestPortal, signIn } from "../../../test/support/staff.ts";
import { createTestApp } from "../../../test/support/testApp.ts";

async function createSignedInManager(settings = {}) {
  const portal = await createTestPortal(createTestApp(settings));
  return { portal, manager: await portal.signInAs("manager") };
}

test("returns the user with the assigned stores only", async () => {
  const { portal, manager } = await createSignedInManager();

  expect(await manager.getJson("/me")).toEqual({
    id: manager.id,
    name: manager.name,
    email: manager.email,
    role: "manager",
    organizationId: portal.organizationId,
    organizationName: "Test Store",
    stores: [
      { id: portal.storeId, name: "Test Store", currency: "USD", currencyExponent: 2, timeZone: "America/Chicago" },
    ],
  });
});

test("returns null with status 200 without a sign-in", async () => {
  const response = await createTestApp().sendRequest("GET", "/portal/api/me");

  expect(response.status).toBe(200);
  expect(await response.json()).toBeNull();
});

test("accepts an email address with other case and surrounding spaces", async () => {
  const { portal, manager } = await createSignedInManager();

  expect((await signIn(portal, { ...manager, email: ` ${manager.email.toUpperCase()} ` })).status).toBe(204);
});

test("accepts an email address with a full-width @ and invisible characters", async () => {
  const { portal, manager } = await createSignedInManager();
  const email = `\u202a${manager.email.replace("@", "＠")}\u202c`;

  expect((await signIn(portal, { ...manager, email })).status).toBe(204);
});

test("answers a wrong password and an unknown address alike", async () => {
  const { portal, manager } = await createSignedInManager();

  const wrongPassword = await signIn(portal, { ...manager, password: "wrong" });
  const unknownAddress = await signIn(portal, { ...manager, email: "unknown@example.com" });

  expect(await unknownAddress.text()).toBe(await wrongPassword.clone().text());
  await expectProblem(wrongPassword, 400, "credentials_invalid");
});

test("sets an HttpOnly, Secure and SameSite=Strict cookie", async () => {
  const { portal, manager } = await createSignedInManager({ PUBLIC_URL: "https://gradebench.example" });

  const [cookie] = (await signIn(portal, manager)).headers.getSetCookie();

  expect(cookie).toMatch(/^__Secure-gradebench\.session_token=/);
  expect(cookie?.split("; ")).toEqual(expect.arrayContaining(["HttpOnly", "Secure", "SameSite=Strict"]));
});

test("limits failed sign-ins of one address across instances", async () => {
  const { portal, manager } = await createSignedInManager();
  const options = { clientAddress: "192.0.2.20" };
  await Promise.all(Array.from({ length: 20 }, () => signIn(portal, { ...manager, password: "wrong" }, options)));

  await expectProblem(await signIn(createTestApp(), manager, options), 429, "rate_limited", "20 failed attempts");
  expect((await signIn(portal, manager)).status).toBe(204);
});

test("invalidates the cookie on sign-out", async () => {
  const { manager } = await createSignedInManager();

  await manager.sendRequest("POST", "/auth/sign-out");

  expect(await manager.getJson("/me")).toBeNull();
});

test.for(["/auth/sign-up/email", "/auth/update-user"])("does not expose better-auth's %s", async (path) => {
  const { manager } = await createSignedInManager();

  await expectProblem(await manager.sendRequest("POST", path, { json: {} }), 404, "not_found");
});

test("does not accept a device's access token", async () => {
  const device = await pairTestDevice(createTestApp());

  await expectProblem(await device.sendRequest("GET", "/portal/api/stores"), 401, "unauthorized");
});

test("replaces the password on a change", async () => {
  const { portal, manager } = await createSignedInManager();
  const json = { currentPassword: manager.password, newPassword: randomUUID() };

  await manager.sendRequest("POST", "/auth/change-password", { json });

  await expectProblem(await signIn(portal, manager), 400, "credentials_invalid");
  expect((await signIn(portal, { ...manager, password: json.newPassword })).status).toBe(204);
});

test("ends only the other sign-ins on a password change", async () => {
  const { portal, manager } = await createSignedInManager();
  const otherClient = createPortalClient(portal, await signIn(portal, manager));

  await manager.sendRequest("POST", "/auth/change-password", {
    json: { currentPassword: manager.password, newPassword: randomUUID() },
  });

  expect(await manager.getJson("/me")).toMatchObject({ id: manager.id });
  expect(await otherClient.getJson("/me")).toBeNull();
});

test("refuses a password change with a wrong current password", async () => {
  const { manager } = await createSignedInManager();
  const json = { currentPassword: "wrong", newPassword: randomUUID() };

  await expectProblem(await manager.sendRequest("POST", "/auth/change-password", { json }), 400, "credentials_invalid");
});
