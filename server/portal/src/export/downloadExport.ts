import type { EvaluationFilter } from "../../../src/domain/evaluationFilter.ts";
import type { ExportFormat } from "../../../src/domain/exportFormats.ts";
import { api, getResponseData } from "../api/client.ts";

/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Saves the export only once all of it has arrived, so an interrupted one leaves no file. Returns the file's name. */
export async function downloadExport(
  body: { format: ExportFormat; filter: EvaluationFilter },
  signal: AbortSignal,
): Promise<string> {
  // The plain `fetch` replaces the client's, whose timeout a large export exceeds.
  const request = api.POST("/portal/api/exports", { body, signal, fetch, parseAs: "blob" });
  const file = await getResponseData(request);
  const disposition = (await request).response.headers.get("Content-Disposition");
  const encodedFileName = disposition?.split("filename*=UTF-8''")[1];
  if (!encodedFileName) throw new Error(`Content-Disposition is "${disposition}", expected a filename* parameter`);

  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = decodeURIComponent(encodedFileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return link.download;
}
