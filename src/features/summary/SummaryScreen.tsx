import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { BackHeader, Banner, Button, Card, IconButton, Screen } from "../../shared/components";
import { DeviceIdentity } from "../../shared/components/record/DeviceIdentity";
import { RecordMedia } from "../../shared/components/record/RecordMedia";
import { ResultCounts } from "../../shared/components/record/ResultCounts";
import { SessionLoader } from "../../shared/components/record/SessionLoader";
import { StepResultList } from "../../shared/components/record/StepResultList";
import type { StepKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { useRecordViewModel } from "../../shared/hooks/useRecordViewModel";
import { ConditionCard } from "./ConditionCard";
import { OfferCard } from "./OfferCard";
import { SummaryFooter } from "./SummaryFooter";
import { useSummaryEditor } from "./useSummaryEditor";

function Summary({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const record = useRecordViewModel(session);
  const { offerInput, offer, chooseGrade, toggleCondition, completeSession } = useSummaryEditor(session);
  const sessionId = session.id;
  const openStep = (stepKey: StepKey): void => navigation.navigate("Step", { sessionId, stepKey, isReview: true });

  const editButton = (
    <IconButton
      icon="edit"
      label={t("steps.menu.editDetails")}
      onPress={() => navigation.navigate("EditDetails", { sessionId })}
    />
  );
  return (
    <Screen
      header={<BackHeader title={t("summary.title")} />}
      footer={<SummaryFooter session={session} offer={offer} onComplete={completeSession} />}
    >
      {session.droppedPhotoLenses.length > 0 && (
        <Banner
          tone="warning"
          icon="no-photography"
          title={t("summary.photoDropped.title")}
          message={t("summary.photoDropped.message")}
          action={{ label: t("summary.photoDropped.retake"), onPress: () => openStep("camera") }}
        />
      )}
      <Card>
        <DeviceIdentity record={record} trailing={editButton} />
        <ResultCounts record={record} />
      </Card>
      <StepResultList record={record} onOpenStep={openStep} />
      <RecordMedia record={record} />
      <ConditionCard conditionChecks={session.conditionChecks} onToggle={toggleCondition} />
      <OfferCard session={session} offerInput={offerInput} offer={offer} onChooseGrade={chooseGrade} />
      <Button
        variant="dangerText"
        label={t("summary.cancel.title")}
        onPress={() => navigation.navigate("CancelSession", { sessionId })}
      />
    </Screen>
  );
}

export function SummaryScreen({ route }: ScreenProps<"Summary">): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t("summary.title")}>
      {(session) => <Summary session={session} />}
    </SessionLoader>
  );
}
