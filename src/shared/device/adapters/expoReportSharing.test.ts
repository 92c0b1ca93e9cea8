import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PdfRequest } from "../reportSharing";
import { createExpoReportSharing } from "./expoReportSharing";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const REQUEST: PdfRequest = { html: "<p>Report</p>", fileName: "Pixel 8/128 #12.pdf", pageSize: "a4" };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, "Print/generated.pdf");
    file.create({ intermediates: true });
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test.each([
  ["a4", 595, 842],
  ["letter", 612, 792],
] as const)("prints %s at %i by %i points", async (pageSize, width, height) => {
  await createExpoReportSharing().sharePdf({ ...REQUEST, pageSize });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: REQUEST.html, width, height }));
});

test("overrides the system font size", async () => {
  await createExpoReportSharing().sharePdf(REQUEST);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test("shares a PDF under the requested name, without reserved characters", async () => {
  await createExpoReportSharing().sharePdf(REQUEST);
  const expectedFile = new File(Paths.cache, "Print/Pixel-8-128-12.pdf");
  expect(shareAsync).toHaveBeenCalledWith(expectedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  expect(expectedFile.exists).toBe(true);
});

test("opens one share sheet for concurrent calls", async () => {
  const reportSharing = createExpoReportSharing();
  await Promise.all([reportSharing.sharePdf(REQUEST), reportSharing.sharePdf(REQUEST)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("shares again after a failure", async () => {
  const reportSharing = createExpoReportSharing();
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error("Rendering failed"));
  await expect(reportSharing.sharePdf(REQUEST)).rejects.toThrow("Rendering failed");
  await reportSharing.sharePdf(REQUEST);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
