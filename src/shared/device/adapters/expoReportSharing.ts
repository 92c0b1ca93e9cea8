import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PageSize, PdfRequest, ReportSharing } from "../reportSharing";

const PAGE_SIZES_IN_POINTS: Record<PageSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** Only iOS reads this option. Android takes its margins from the document's `@page` rule. */
const MARGINS_IN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Without it, Android scales the text by the system font size, and the report overflows its page. */
const TEXT_ZOOM_PERCENT = 100;

const RESERVED_FILE_NAME_CHARACTERS = /[\s\\/:*?"<>|#%]+/g;

async function printAndShare({ html, fileName, pageSize }: PdfRequest) {
  const { uri } = await printToFileAsync({
    html,
    ...PAGE_SIZES_IN_POINTS[pageSize],
    margins: MARGINS_IN_POINTS,
    textZoom: TEXT_ZOOM_PERCENT,
  });
  const printedFile = new File(uri);
  // The receiving app can read the file after the sheet closes, so it stays until TemporaryFiles.deleteAll runs.
  const namedFile = new File(printedFile.parentDirectory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
  await printedFile.move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

export function createExpoReportSharing(): ReportSharing {
  let activeShare: Promise<void> | null = null;
  return {
    sharePdf(request) {
      activeShare ??= printAndShare(request).finally(() => {
        activeShare = null;
      });
      return activeShare;
    },
  };
}
