import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Card, Divider, ListRow, Pill, StatusPill, STEP_ICONS } from "..";
import type { StepKey } from "../../domain/enums";
import type { RecordViewModel, StepViewModel } from "../../record/recordViewModel";

function StepResultRow({ step, onPress }: { step: StepViewModel; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const resultPill =
    step.result === null ? (
      <Pill tone="neutral" icon="radio-button-unchecked" label={t("record.noResult")} />
    ) : (
      <StatusPill kind="result" value={step.result} />
    );
  return (
    <ListRow title={step.title} icon={STEP_ICONS[step.stepKey]} status={resultPill} onPress={onPress}>
      {step.note !== "" && <AppText variant="caption">{step.note}</AppText>}
      {step.subResultGroups.map(({ subResult, text }) =>
        subResult === "fail" ? (
          <AppText key={text} variant="controlLabel" color="danger">
            {text}
          </AppText>
        ) : (
          <AppText key={text} variant="caption" color="textSecondary">
            {text}
          </AppText>
        ),
      )}
      {step.readingsText !== "" && (
        <AppText variant="caption" color="textSecondary">
          {step.readingsText}
        </AppText>
      )}
    </ListRow>
  );
}

interface StepResultListProps {
  record: RecordViewModel;
  onOpenStep?(stepKey: StepKey): void;
}

export function StepResultList({ record, onOpenStep }: StepResultListProps): ReactNode {
  return (
    <Card variant="rows">
      {record.steps.map((step, index) => (
        <Fragment key={step.stepKey}>
          {index > 0 && <Divider />}
          <StepResultRow step={step} onPress={onOpenStep && (() => onOpenStep(step.stepKey))} />
        </Fragment>
      ))}
    </Card>
  );
}
