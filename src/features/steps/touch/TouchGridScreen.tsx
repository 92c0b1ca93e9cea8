import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/routes";
import { SessionLoader } from "../../../shared/components/record/SessionLoader";
import { TouchGrid } from "./TouchGrid";

export function TouchGridScreen({ route }: ScreenProps<"TouchGrid">): ReactNode {
  const { t } = useTranslation();
  const { sessionId, isRestart } = route.params;
  return (
    <SessionLoader sessionId={sessionId} title={t("status.step.touch")}>
      {(session) => <TouchGrid session={session} isRestart={isRestart} />}
    </SessionLoader>
  );
}
