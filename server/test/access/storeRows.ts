import type { AccessRow } from "./accessRow.ts";

const json = { name: "Canal Street", currency: "USD", timeZone: "America/New_York" };

export const storeRows: AccessRow[] = [
  {
    route: "GET /stores",
    minimumRole: "manager",
    foreignOutcome: "success",
    prepareRequest: ({ storeId }) => ({ privateText: storeId }),
  },
  { route: "POST /stores", minimumRole: "owner", foreignOutcome: "success", prepareRequest: () => ({ json }) },
  {
    route: "PUT /stores/:storeId",
    minimumRole: "manager",
    prepareRequest: ({ storeId }) => ({ path: `/stores/${storeId}`, json }),
  },
];
