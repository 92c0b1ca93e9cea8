import { eq } from "drizzle-orm";
import { pairings } from "../../src/db/schema/pairings.ts";
import { issuePairingCode } from "../../src/modules/pairing/codes.ts";
import { pairTestDevice } from "../support/devices.ts";
import type { TestPortal } from "../support/staff.ts";
import type { AccessRow } from "./accessRow.ts";

async function createPairingId(portal: TestPortal) {
  const { deviceId } = await pairTestDevice(portal, { storeId: portal.storeId });
  const [pairing] = await portal.database.select().from(pairings).where(eq(pairings.deviceId, deviceId));
  return pairing?.id;
}

export const deviceRows: AccessRow[] = [
  { route: "GET /install-links", minimumRole: "public" },
  { route: "POST /pairing-codes", minimumRole: "technician", prepareRequest: ({ storeId }) => ({ json: { storeId } }) },
  {
    route: "POST /pairing-codes",
    minimumRole: "manager",
    prepareRequest: ({ storeId }) => ({ json: { storeId, kind: "store_unit" } }),
  },
  {
    route: "GET /pairing-codes/:codeId",
    minimumRole: "technician",
    prepareRequest: async ({ database, storeId }) => ({
      path: `/pairing-codes/${(await issuePairingCode(database, { storeId }, new Date())).id}`,
    }),
  },
  {
    route: "GET /pairings",
    minimumRole: "manager",
    prepareRequest: async (portal) => ({
      path: `/pairings?storeId=${portal.storeId}`,
      privateText: await createPairingId(portal),
    }),
  },
  {
    route: "POST /pairings/:pairingId/revoke",
    minimumRole: "manager",
    prepareRequest: async (portal) => ({ path: `/pairings/${await createPairingId(portal)}/revoke` }),
  },
];
