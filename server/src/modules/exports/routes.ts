import { createRoute, z } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import { evaluationFilterSchema } from "../../domain/evaluationFilter.ts";
import { EXPORT_FORMATS, MAX_XLSX_ROW_COUNT, type ExportFormat } from "../../domain/exportFormats.ts";
import { describeProblems } from "../../http/problem.ts";
import { createRouter, describeJsonBody } from "../../http/router.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { buildEvaluationQuery } from "../evaluations/query.ts";
import { auditExport } from "./audit.ts";
import { createExporter } from "./exporter.ts";
import { buildFileName } from "./fileName.ts";
import { createResponseBody } from "./responseBody.ts";
import { assertXlsxRowCount } from "./xlsxLimit.ts";

const MEDIA_TYPES: Record<ExportFormat, string> = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv; charset=utf-8",
};

const fileContent = { schema: { type: "string", format: "binary" } } as const;

// POST, because an export writes an audit entry and so needs the protection against cross-origin writes.
const createExportRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/exports",
  operationId: "exportEvaluations",
  summary: `Download the filtered evaluations; XLSX holds at most ${MAX_XLSX_ROW_COUNT}`,
  request: { body: describeJsonBody(z.object({ format: z.enum(EXPORT_FORMATS), filter: evaluationFilterSchema })) },
  responses: {
    200: {
      description: "The file, streamed. A failure after the first byte aborts the connection.",
      content: { [MEDIA_TYPES.xlsx]: fileContent, [MEDIA_TYPES.csv]: fileContent },
    },
    ...ACCESS_PROBLEMS,
    ...describeProblems("export_too_large", "export_busy"),
  },
});

export function createExportRouter({ config, database, logger, clock }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();
  const exporters = {
    xlsx: createExporter("xlsx", config.databaseUrl),
    csv: createExporter("csv", config.databaseUrl),
  };

  router.openapi(createExportRoute, async (context) => {
    const { actor } = context.var;
    const { format, filter } = context.req.valid("json");
    const now = clock.getCurrentTime();
    const query = await buildEvaluationQuery(database, actor, filter, now);
    if (format === "xlsx") await assertXlsxRowCount(database, query);

    const request = { actor, filter, now };
    const stream = exporters[format].createStream(request);
    stream.on("error", (error) => logger.error({ err: error, requestId: context.get("requestId") }, "export failed"));
    try {
      await auditExport(database, request, format, query.stores);
    } catch (error) {
      stream.destroy();
      throw error;
    }

    const fileName = buildFileName(format, filter, query.stores.length === 1 ? query.stores[0]?.name : undefined);
    return context.body(createResponseBody(stream), 200, {
      "Content-Type": MEDIA_TYPES[format],
      "Content-Disposition": `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    });
  });

  return router;
}
