import type { Executor } from "../../db/database.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { MAX_XLSX_ROW_COUNT } from "../../domain/exportFormats.ts";
import { ApiError } from "../../http/errors.ts";
import type { EvaluationQuery } from "../evaluations/query.ts";

/** Throws export_too_large if `query` matches more than `maxRowCount` rows. */
export async function assertXlsxRowCount(
  executor: Executor,
  query: EvaluationQuery,
  maxRowCount = MAX_XLSX_ROW_COUNT,
): Promise<void> {
  const [excessRow] = await executor
    .select({ id: sessions.id })
    .from(sessions, { forceIndex: query.indexNames })
    .where(query.condition)
    .limit(1)
    .offset(maxRowCount);
  if (excessRow) {
    throw new ApiError(
      "export_too_large",
      `format "xlsx" is limited to ${maxRowCount} rows; narrow filter or use "csv"`,
    );
  }
}
