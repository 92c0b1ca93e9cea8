import type { Database } from "../../db/database.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { ExportFormat } from "../../domain/exportFormats.ts";
import { joinPhrases } from "../../domain/labels.ts";
import { listFilterLabels } from "../../domain/labelsFilters.ts";
import { insertAuditEntry } from "../audit/auditLog.ts";
import type { PermittedStore } from "../auth/actor.ts";
import { getExportTitle } from "./fileName.ts";
import type { ExportRequest } from "./rows.ts";

/** Adds one entry for each of `stores`, so that every store's managers see the export. */
export function auditExport(
  database: Database,
  { actor, filter, now }: ExportRequest,
  format: ExportFormat,
  stores: PermittedStore[],
): Promise<void> {
  const event = {
    action: "export.created",
    subjectLabel: `${getExportTitle(filter)} as ${format.toUpperCase()}`,
    description: joinPhrases(listFilterLabels(filter).map(({ label }) => label)) || "All records",
  } as const;
  return runTransaction(database, async (transaction) => {
    for (const { id } of stores) await insertAuditEntry(transaction, actor, { ...event, storeId: id }, now);
  });
}
