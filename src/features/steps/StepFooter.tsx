import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow, ChoiceGroup, DoubleTapGuard, Footer, getStatusAppearance } from "../../shared/components";
import { RESULTS, type Result } from "../../shared/domain/enums";

interface StepFooterProps {
  result: Result | null;
  isReview: boolean;
  onChooseResult(result: Result): void;
  onBack(): Promise<void>;
  onNext(): Promise<void>;
}

export function StepFooter({ result, isReview, onChooseResult, onBack, onNext }: StepFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Footer hint={t(result === null ? "steps.chooseResult" : "steps.yourResult")}>
      <ChoiceGroup
        label={t("steps.yourResult")}
        options={RESULTS.map((value) => ({ value, ...getStatusAppearance({ kind: "result", value }, t) }))}
        value={result}
        onChange={onChooseResult}
      />
      <DoubleTapGuard isEnabled={result !== null}>
        <ButtonRow>
          <Button variant="secondary" grow={1} label={t("common.back")} onPress={onBack} />
          <Button
            grow={5}
            label={t(isReview ? "common.done" : "common.next")}
            icon={isReview ? "check" : "arrow-forward"}
            iconPosition="end"
            accessibilityHint={result === null ? t("steps.chooseResult") : undefined}
            isDisabled={result === null}
            onPress={onNext}
          />
        </ButtonRow>
      </DoubleTapGuard>
    </Footer>
  );
}
