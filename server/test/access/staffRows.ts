import { eq } from "drizzle-orm";
import { users } from "../../src/db/schema/staff.ts";
import { buildInvitation, inviteTechnician, type TestPortal } from "../support/staff.ts";
import type { AccessRow } from "./accessRow.ts";

async function createMemberPath(portal: TestPortal) {
  return `/staff/${(await inviteTechnician(portal)).userId}`;
}

export const staffRows: AccessRow[] = [
  {
    route: "GET /staff",
    minimumRole: "manager",
    foreignOutcome: "success",
    prepareRequest: async (portal) => ({ privateText: (await inviteTechnician(portal)).userId }),
  },
  { route: "POST /staff", minimumRole: "manager", prepareRequest: (portal) => ({ json: buildInvitation(portal) }) },
  {
    route: "PUT /staff/:userId",
    minimumRole: "manager",
    prepareRequest: async (portal) => ({ path: await createMemberPath(portal), json: buildInvitation(portal) }),
  },
  {
    route: "POST /staff/:userId/password-link",
    minimumRole: "manager",
    prepareRequest: async (portal) => ({ path: `${await createMemberPath(portal)}/password-link` }),
  },
  {
    route: "POST /staff/:userId/deactivate",
    minimumRole: "manager",
    prepareRequest: async (portal) => ({ path: `${await createMemberPath(portal)}/deactivate` }),
  },
  {
    route: "POST /staff/:userId/reactivate",
    minimumRole: "manager",
    prepareRequest: async (portal) => {
      const { userId } = await inviteTechnician(portal);
      await portal.database.update(users).set({ deactivatedAt: new Date() }).where(eq(users.id, userId));
      return { path: `/staff/${userId}/reactivate` };
    },
  },
];
