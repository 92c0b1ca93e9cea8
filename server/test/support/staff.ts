import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { runTransaction } from "../../src/db/transaction.ts";
import type { Role } from "../../src/domain/roles.ts";
import { createOperatorActor } from "../../src/modules/audit/auditLog.ts";
import { createStore } from "../../src/modules/organizations/service.ts";
import { inviteMember } from "../../src/modules/staff/service.ts";
import { createStaffAccount, type StaffOptions } from "./staffAccounts.ts";
import { createTestStore } from "./stores.ts";
import { createTestApp, type RequestOptions, type TestApp } from "./testApp.ts";

export type TestStaff = Awaited<ReturnType<typeof createSignedInStaff>>;
export type TestPortal = Awaited<ReturnType<typeof createTestPortal>>;

/** Asserts a 2xx status and returns the JSON body. */
export async function readJson(response: Response) {
  const text = await response.text();
  expect(response.ok, `${response.status} ${text}`).toBe(true);
  return JSON.parse(text);
}

export function signIn(
  testApp: TestApp,
  { email, password }: { email: string; password: string },
  options: RequestOptions = {},
) {
  return testApp.sendRequest("POST", "/portal/api/auth/sign-in", { json: { email, password }, ...options });
}

export function redeemLink(
  testApp: TestApp,
  linkUrl: string,
  { password = randomUUID(), name }: { password?: string; name?: string } = {},
) {
  const token = linkUrl.split("#token=")[1];
  return testApp.sendRequest("POST", "/portal/api/password-links/redeem", { json: { token, password, name } });
}

/** Returns a client that sends the cookies of `signInResponse`. Its paths are relative to /portal/api. */
export function createPortalClient(testApp: TestApp, signInResponse: Response) {
  expect(signInResponse.status).toBe(204);
  const cookie = signInResponse.headers
    .getSetCookie()
    .map((header) => header.split(";")[0])
    .join("; ");

  function sendRequest(method: string, path: string, options: RequestOptions = {}) {
    return testApp.sendRequest(method, `/portal/api${path}`, {
      ...options,
      headers: { Cookie: cookie, ...options.headers },
    });
  }

  return {
    sendRequest,
    getJson: async (path: string) => readJson(await sendRequest("GET", path)),
    postJson: async (path: string, json?: unknown) => readJson(await sendRequest("POST", path, { json })),
  };
}

async function createSignedInStaff(testApp: TestApp, options: StaffOptions) {
  const account = await createStaffAccount(testApp, options);
  return { ...account, ...createPortalClient(testApp, await signIn(testApp, account)) };
}

/** Creates an organization with two USD stores in America/Chicago. Staff are assigned to `storeId` by default. */
export async function createTestPortal(testApp = createTestApp()) {
  const { organizationId, storeId } = await createTestStore(testApp);
  const otherStore = { name: "Uptown Store", currency: "USD", timeZone: "America/Chicago" };
  const otherStoreId = await createStore(testApp.database, organizationId, otherStore, testApp.clock.getCurrentTime());
  return {
    ...testApp,
    organizationId,
    storeId,
    otherStoreId,
    signInAs: (role: Role, storeIds = [storeId]) => createSignedInStaff(testApp, { organizationId, role, storeIds }),
  };
}

export function buildInvitation({ storeId }: { storeId: string }, overrides = {}) {
  return {
    name: "Ana Ruiz",
    email: `${randomUUID()}@example.com`,
    role: "technician" as const,
    storeIds: [storeId],
    ...overrides,
  };
}

/** Invites a technician to `portal.storeId` without a request, and returns the link's `userId` and `token`. */
export function inviteTechnician(portal: TestPortal) {
  const operator = createOperatorActor(portal.organizationId);
  return runTransaction(portal.database, (transaction) =>
    inviteMember(transaction, operator, buildInvitation(portal), portal.clock.getCurrentTime()),
  );
}
