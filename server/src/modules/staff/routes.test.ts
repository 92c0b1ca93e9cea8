import { expect, test } from "vitest";
import { redeemCode } from "../../../test/support/devices.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import {
  buildInvitation,
  createPortalClient,
  createTestPortal,
  redeemLink,
  signIn,
  type TestStaff,
} from "../../../test/support/staff.ts";
import type { Role } from "../../domain/roles.ts";

async function createStaff() {
  const portal = await createTestPortal();
  const [owner, manager, technician] = await Promise.all([
    portal.signInAs("owner"),
    portal.signInAs("manager"),
    portal.signInAs("technician"),
  ]);
  return { portal, owner, manager, technician };
}

function assignAccess(actor: TestStaff, userId: string, role: Role, storeIds: string[]) {
  return actor.sendRequest("PUT", `/staff/${userId}`, { json: { name: "Test Technician", role, storeIds } });
}

function deactivateUser(actor: TestStaff, userId: string) {
  return actor.sendRequest("POST", `/staff/${userId}/deactivate`);
}

test("refuses an address that has an account, whatever its case", async () => {
  const { portal, owner, technician } = await createStaff();
  const json = buildInvitation(portal, { email: technician.email.toUpperCase() });

  await expectProblem(await owner.sendRequest("POST", "/staff", { json }), 409, "email_taken");
});

test("refuses a technician without a store", async () => {
  const { owner, technician } = await createStaff();

  await expectProblem(await assignAccess(owner, technician.id, "technician", []), 400, "validation_failed", "storeIds");
});

test.for(["manager", "owner"] as const)("does not let a manager grant the %s role", async (role) => {
  const { portal, manager, technician } = await createStaff();

  await expectProblem(
    await manager.sendRequest("POST", "/staff", { json: buildInvitation(portal, { role }) }),
    403,
    "forbidden",
  );
  await expectProblem(await assignAccess(manager, technician.id, role, [portal.storeId]), 403, "forbidden");
});

test("does not let a manager reassign a technician of another store", async () => {
  const { portal, manager } = await createStaff();
  const { id } = await portal.signInAs("technician", [portal.otherStoreId]);

  await expectProblem(await assignAccess(manager, id, "technician", [portal.storeId]), 404, "not_found");
});

test("gives a manager no link to an account with more access", async () => {
  const { portal, owner, manager } = await createStaff();
  const members = [
    owner,
    await portal.signInAs("manager"),
    await portal.signInAs("technician", [portal.storeId, portal.otherStoreId]),
  ];

  const responses = await Promise.all(
    members.map(({ id }) => manager.sendRequest("POST", `/staff/${id}/password-link`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([404, 403, 403]);
});

test("gives no reset link for the user's own account", async () => {
  const { owner } = await createStaff();

  await expectProblem(await owner.sendRequest("POST", `/staff/${owner.id}/password-link`), 403, "forbidden");
});

test("applies a new role and stores to a running sign-in", async () => {
  const { portal, owner, technician } = await createStaff();

  await assignAccess(owner, technician.id, "manager", [portal.otherStoreId]);

  expect(await technician.getJson("/me")).toMatchObject({ role: "manager", stores: [{ id: portal.otherStoreId }] });
});

test("audits the changed fields", async () => {
  const { portal, owner, technician } = await createStaff();

  await assignAccess(owner, technician.id, "manager", [portal.otherStoreId]);

  expect((await owner.getJson("/audit-entries?action=staff.updated")).items).toMatchObject([
    {
      actorUserId: owner.id,
      subjectId: technician.id,
      description: "Role: Technician → Manager; Stores: Test Store → Uptown Store",
    },
  ]);
});

test("invalidates a manager's link when an owner promotes its user", async () => {
  const { portal, owner, manager, technician } = await createStaff();
  const link = await manager.postJson(`/staff/${technician.id}/password-link`);

  await assignAccess(owner, technician.id, "owner", []);

  await expectProblem(await redeemLink(portal, link.url), 410, "link_invalid");
});

test("invalidates a manager's invitations when the manager loses the store", async () => {
  const { portal, owner, manager } = await createStaff();
  const link = await manager.postJson("/staff", buildInvitation(portal));

  await assignAccess(owner, manager.id, "manager", [portal.otherStoreId]);

  await expectProblem(await redeemLink(portal, link.url), 410, "link_invalid");
});

test("ends the sign-in and the password of a deactivated user", async () => {
  const { portal, manager, technician } = await createStaff();

  await deactivateUser(manager, technician.id);

  expect(await technician.getJson("/me")).toBeNull();
  await expectProblem(await signIn(portal, technician), 400, "credentials_invalid");
});

test("expires the unused codes of a deactivated user only", async () => {
  const { portal, manager, technician } = await createStaff();
  const technicianCode = await technician.postJson("/pairing-codes", { storeId: portal.storeId });
  const managerCode = await manager.postJson("/pairing-codes", { storeId: portal.storeId });

  await deactivateUser(manager, technician.id);

  await expectProblem(await redeemCode(portal, technicianCode.code), 410, "code_expired");
  expect((await redeemCode(portal, managerCode.code)).status).toBe(200);
});

test("reactivates a user through a new invitation", async () => {
  const { portal, manager, technician } = await createStaff();
  await deactivateUser(manager, technician.id);

  const link = await manager.postJson(`/staff/${technician.id}/reactivate`);

  const client = createPortalClient(portal, await redeemLink(portal, link.url));
  expect(await client.getJson("/me")).toMatchObject({ id: technician.id });
});

test("keeps the last owner, also while another owner is only invited", async () => {
  const { portal, owner } = await createStaff();
  await owner.postJson("/staff", buildInvitation(portal, { role: "owner" }));

  await expectProblem(await deactivateUser(owner, owner.id), 409, "last_owner");
  await expectProblem(await assignAccess(owner, owner.id, "manager", [portal.storeId]), 409, "last_owner");
});

test("keeps one of two owners who deactivate themselves concurrently", async () => {
  const { portal, owner } = await createStaff();
  const otherOwner = await portal.signInAs("owner");

  const responses = await Promise.all([deactivateUser(owner, owner.id), deactivateUser(otherOwner, otherOwner.id)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test("refuses the running request of an owner whom a concurrent request deactivates", async () => {
  const { portal } = await createStaff();
  const [firstOwner, secondOwner] = await Promise.all([portal.signInAs("owner"), portal.signInAs("owner")]);

  const responses = await Promise.all([
    deactivateUser(firstOwner, secondOwner.id),
    deactivateUser(secondOwner, firstOwner.id),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 401]);
});
