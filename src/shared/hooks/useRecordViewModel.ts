import { useTranslation } from "react-i18next";
import type { Session } from "../domain/session";
import { buildRecordViewModel, type RecordViewModel } from "../record/recordViewModel";
import { usePairing } from "./usePairing";

export function useRecordViewModel(session: Session): RecordViewModel {
  const { t, i18n } = useTranslation();
  return buildRecordViewModel(session, usePairing(), t, i18n.language);
}
