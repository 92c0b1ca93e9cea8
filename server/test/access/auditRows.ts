import { inviteTechnician } from "../support/staff.ts";
import type { AccessRow } from "./accessRow.ts";

export const auditRows: AccessRow[] = [
  {
    route: "GET /audit-entries",
    minimumRole: "manager",
    foreignOutcome: "success",
    prepareRequest: async (portal) => ({ privateText: (await inviteTechnician(portal)).userId }),
  },
  {
    route: "GET /audit-entries",
    minimumRole: "manager",
    prepareRequest: ({ storeId }) => ({ path: `/audit-entries?storeId=${storeId}` }),
  },
];
