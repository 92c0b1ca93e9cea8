import type { Transaction } from "../../db/database.ts";
import { createRowInserter } from "../../db/rowInserter.ts";
import { stepResults } from "../../db/schema/sessions.ts";
import { buildStepRows } from "./rows.ts";
import type { SessionDocument } from "./schemas.ts";

const insertStepRows = createRowInserter(stepResults);

export function insertSteps(transaction: Transaction, documents: SessionDocument[]): Promise<void> {
  return insertStepRows(transaction, documents.flatMap(buildStepRows));
}
