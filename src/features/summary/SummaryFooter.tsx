import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, DoubleTapGuard, Footer } from "../../shared/components";
import { formatMoney, type ParsedOffer } from "../../shared/domain/money";
import type { Session } from "../../shared/domain/session";
import { listUnrecordedStepKeys } from "../../shared/domain/sessionProgress";

interface SummaryFooterProps {
  session: Session;
  offer: ParsedOffer;
  onComplete(): Promise<void>;
}

export function SummaryFooter({ session, offer, onComplete }: SummaryFooterProps): ReactNode {
  const { t, i18n } = useTranslation();
  const isFocused = useIsFocused();
  const [unrecordedStepKey] = listUnrecordedStepKeys(session);
  const canComplete = unrecordedStepKey === undefined && session.grade !== null && offer.error === null;

  function getHint(): string {
    if (unrecordedStepKey !== undefined) {
      return t("summary.hint.stepMissing", { stepTitle: t(`status.step.${unrecordedStepKey}`) });
    }
    if (session.grade === null) {
      return t(offer.error === "empty" ? "summary.hint.bothMissing" : "summary.hint.gradeMissing");
    }
    if (offer.error !== null) {
      return t(offer.error === "empty" ? "summary.hint.offerMissing" : "summary.hint.offerInvalid");
    }
    return t("summary.hint.ready", {
      grade: t(`status.gradeLabel.${session.grade}`),
      offer: formatMoney(offer.amount, session, i18n.language),
    });
  }

  return (
    <Footer hint={getHint()}>
      {/* The key restarts the guard on return from a screen whose main button has the same position. */}
      <DoubleTapGuard key={String(isFocused)} isEnabled={canComplete}>
        <Button
          label={t("summary.complete")}
          accessibilityHint={getHint()}
          isDisabled={!canComplete}
          onPress={onComplete}
        />
      </DoubleTapGuard>
    </Footer>
  );
}
