import { randomUUID } from "node:crypto";
import { getStoreDay } from "../../src/domain/storeTime.ts";
import { createTestEvaluation } from "../support/evaluations.ts";
import type { TestPortal } from "../support/staff.ts";
import type { AccessRow } from "./accessRow.ts";

/** Returns the new evaluation's unique technician name. */
async function createPrivateEvaluation(portal: TestPortal) {
  const { document } = await createTestEvaluation(portal, { technicianName: randomUUID() });
  return document.technicianName;
}

export const reportRows: AccessRow[] = [
  {
    route: "GET /overview",
    minimumRole: "manager",
    prepareRequest: async (portal) => {
      const today = getStoreDay(portal.clock.getCurrentTime(), "America/Chicago");
      return {
        path: `/overview?storeId=${portal.storeId}&from=${today}&to=${today}`,
        privateText: await createPrivateEvaluation(portal),
      };
    },
  },
  {
    route: "POST /exports",
    minimumRole: "manager",
    prepareRequest: async (portal) => ({
      json: { format: "csv", filter: { storeId: portal.storeId } },
      privateText: await createPrivateEvaluation(portal),
    }),
  },
  {
    route: "POST /exports",
    minimumRole: "manager",
    foreignOutcome: "success",
    prepareRequest: async (portal) => ({
      json: { format: "csv", filter: {} },
      privateText: await createPrivateEvaluation(portal),
    }),
  },
];
