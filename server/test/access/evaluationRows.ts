import { randomUUID } from "node:crypto";
import { buildPhoto } from "../support/documents.ts";
import { createTestEvaluation } from "../support/evaluations.ts";
import type { AccessRow } from "./accessRow.ts";

interface RowOptions extends Omit<AccessRow, "prepareRequest"> {
  query?: string;
  json?: object;
  /** The response holds the technician's name, which serves as `privateText`. */
  hasTechnicianName?: boolean;
}

/** Builds a row whose request names a new evaluation. Parameters in `route` and `query` are replaced by its ids. */
function buildEvaluationRow({ query = "", json, hasTechnicianName, ...row }: RowOptions): AccessRow {
  return {
    ...row,
    prepareRequest: async (portal) => {
      const photo = buildPhoto("front");
      const technicianName = randomUUID();
      const { id, uploadPhoto } = await createTestEvaluation(portal, { technicianName, photos: [photo] });
      await uploadPhoto(photo.id);
      const path = `${row.route.split(" ")[1]}${query}`
        .replace(":storeId", portal.storeId)
        .replace(":sessionId", id)
        .replace(":photoId", photo.id)
        .replace(":variant", "thumbnail");
      return { path, json, privateText: hasTechnicianName ? technicianName : undefined };
    },
  };
}

const ROW_OPTIONS: RowOptions[] = [
  { route: "GET /counter", query: "?storeId=:storeId", minimumRole: "technician", hasTechnicianName: true },
  { route: "GET /evaluations", minimumRole: "manager", foreignOutcome: "success", hasTechnicianName: true },
  {
    route: "GET /evaluations",
    query: "?search=234564",
    minimumRole: "manager",
    foreignOutcome: "success",
    hasTechnicianName: true,
  },
  { route: "GET /evaluations", query: "?storeId=:storeId", minimumRole: "manager", hasTechnicianName: true },
  { route: "GET /technician-names", minimumRole: "manager", foreignOutcome: "success", hasTechnicianName: true },
  { route: "GET /evaluations/:sessionId", minimumRole: "technician", hasTechnicianName: true },
  { route: "GET /evaluations/:sessionId/photos/:photoId/:variant", minimumRole: "technician" },
  { route: "POST /evaluations/:sessionId/outcomes", minimumRole: "technician", json: { kind: "declined" } },
  { route: "POST /evaluations/:sessionId/comments", minimumRole: "technician", json: { text: "Box included" } },
  {
    route: "POST /evaluations/:sessionId/serial-corrections",
    minimumRole: "manager",
    json: { field: "serial", serial: "004400001234572", reason: "Typing error" },
  },
  {
    route: "POST /evaluations/:sessionId/photos/:photoId/remove",
    minimumRole: "manager",
    json: { reason: "Shows a person" },
  },
];

export const evaluationRows = ROW_OPTIONS.map(buildEvaluationRow);
