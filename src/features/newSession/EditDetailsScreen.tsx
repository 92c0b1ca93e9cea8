import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { BackHeader, Button, Footer, Screen } from "../../shared/components";
import { SessionLoader } from "../../shared/components/record/SessionLoader";
import type { Session } from "../../shared/domain/session";
import { DetailsCard } from "./DetailsCard";
import { useEditDetailsForm } from "./useEditDetailsForm";

function EditDetailsForm({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm } = useEditDetailsForm(session);
  const footer = (
    <Footer>
      <Button label={t("common.save")} onPress={submitForm} />
    </Footer>
  );
  return (
    <Screen header={<BackHeader title={t("newSession.editTitle")} />} footer={footer}>
      <DetailsCard form={form} evaluationTarget={session.evaluationTarget} />
    </Screen>
  );
}

export function EditDetailsScreen({ route }: ScreenProps<"EditDetails">): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t("newSession.editTitle")}>
      {(session) => <EditDetailsForm session={session} />}
    </SessionLoader>
  );
}
