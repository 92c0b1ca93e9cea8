import { randomUUID } from "node:crypto";
import { inviteTechnician, type TestPortal } from "../support/staff.ts";
import { createStaffAccount } from "../support/staffAccounts.ts";
import type { AccessRow } from "./accessRow.ts";

async function prepareLinkRequest(portal: TestPortal) {
  return { json: { token: (await inviteTechnician(portal)).token, password: randomUUID() } };
}

export const authRows: AccessRow[] = [
  {
    route: "POST /auth/sign-in",
    minimumRole: "public",
    prepareRequest: async (portal) => ({
      json: await createStaffAccount(portal, { organizationId: portal.organizationId, role: "owner" }),
    }),
  },
  { route: "GET /me", minimumRole: "public" },
  { route: "POST /auth/sign-out", minimumRole: "public" },
  { route: "POST /password-links/lookup", minimumRole: "public", prepareRequest: prepareLinkRequest },
  { route: "POST /password-links/redeem", minimumRole: "public", prepareRequest: prepareLinkRequest },
  {
    route: "POST /auth/change-password",
    minimumRole: "technician",
    foreignOutcome: "success",
    prepareRequest: (_portal, caller) => ({ json: { currentPassword: caller?.password, newPassword: randomUUID() } }),
  },
];
