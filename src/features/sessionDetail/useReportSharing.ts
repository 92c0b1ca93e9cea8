import { useTranslation } from "react-i18next";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useDevice } from "../../shared/hooks/useDevice";
import { usePairing } from "../../shared/hooks/usePairing";
import { useRuntime } from "../../shared/hooks/useRuntime";
import type { RecordViewModel } from "../../shared/record/recordViewModel";
import { getPageSize } from "../../shared/report/pageSize";
import { buildReportFileName } from "../../shared/report/reportFileName";
import { buildReportHtml } from "../../shared/report/reportHtml";
import { loadPhotoDataUris } from "../../shared/report/reportPhotos";

/** Returns the handler of "Share PDF". */
export function useReportSharing(record: RecordViewModel): () => Promise<unknown> {
  const { t, i18n } = useTranslation();
  const { photoService } = useRuntime();
  const { reportSharing, systemInfo } = useDevice();
  const { storeName, timeZone } = usePairing();
  const runAction = useActionRunner();

  async function shareReport(): Promise<void> {
    const photoDataUris = await loadPhotoDataUris(record.session.photos, photoService.getDataUri);
    await reportSharing.sharePdf({
      html: buildReportHtml({ record, storeName, timeZone, photoDataUris }, t, i18n.language),
      fileName: buildReportFileName(record.session, timeZone),
      pageSize: getPageSize(systemInfo.regionCode),
    });
  }

  return () => runAction(shareReport, t("sessionDetail.shareFailed"));
}
