import type { PdfRequest, ReportSharing } from "../../../src/shared/device/reportSharing";
import { createFaults } from "./faults";

export function createFakeReportSharing() {
  const { setFault, applyFault } = createFaults<keyof ReportSharing>();
  const sharedPdfs: PdfRequest[] = [];
  return {
    async sharePdf(request: PdfRequest) {
      await applyFault("sharePdf");
      sharedPdfs.push(request);
    },
    setFault,
    sharedPdfs,
  };
}
