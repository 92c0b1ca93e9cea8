import type { Executor } from "../../db/database.ts";
import { MAX_XLSX_ROW_COUNT } from "../../domain/exportFormats.ts";
import { ApiError } from "../../http/errors.ts";
import { countMatches } from "../evaluations/indexedCondition.ts";
import type { EvaluationQuery } from "../evaluations/query.ts";

/** Throws export_too_large if the query matches more than `maxRowCount` rows. */
export async function assertXlsxRowCount(
  executor: Executor,
  { condition, indexNames }: EvaluationQuery,
  maxRowCount = MAX_XLSX_ROW_COUNT,
): Promise<void> {
  if ((await countMatches(executor, [condition], indexNames, maxRowCount + 1)) > maxRowCount) {
    throw new ApiError(
      "export_too_large",
      `format "xlsx" is limited to ${maxRowCount} rows; narrow filter or use "csv"`,
    );
  }
}
