import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Card, ChoiceGroup, GRADE_TONES, TextField } from "../../shared/components";
import { GRADES, type Grade } from "../../shared/domain/enums";
import { getCurrencySymbol, type ParsedOffer } from "../../shared/domain/money";
import type { Session } from "../../shared/domain/session";
import type { AutosavedText } from "../../shared/hooks/useAutosavedText";
import { getOfferErrorMessage } from "./offerMessages";
import { useSummaryStyles } from "./summaryStyles";

interface OfferCardProps {
  session: Session;
  offerInput: AutosavedText;
  offer: ParsedOffer;
  onChooseGrade(grade: Grade): void;
}

export function OfferCard({ session, offerInput, offer, onChooseGrade }: OfferCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useSummaryStyles();
  const { currency, currencyExponent } = session;
  const symbol = getCurrencySymbol(currency, i18n.language);
  const parseErrorMessage =
    offer.error === null || offer.error === "empty"
      ? undefined
      : getOfferErrorMessage(offer.error, session, t, i18n.language);

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t("summary.grade")}
      </AppText>
      <ChoiceGroup
        label={t("summary.grade")}
        options={GRADES.map((grade) => ({
          value: grade,
          label: t(`status.grade.${grade}`),
          accessibilityLabel: t(`status.gradeLabel.${grade}`),
          tone: GRADE_TONES[grade],
        }))}
        value={session.grade}
        onChange={onChooseGrade}
      />
      <AppText role="heading" variant="heading" style={styles.offerHeading}>
        {t("summary.offer")}
      </AppText>
      <TextField
        isLabelHidden
        variant="figure"
        label={t("summary.offer")}
        prefix={symbol === currency ? undefined : symbol}
        suffix={currency}
        placeholder={(0).toFixed(currencyExponent)}
        inputMode={currencyExponent === 0 ? "numeric" : "decimal"}
        returnKeyType="done"
        value={offerInput.text}
        error={offerInput.errorMessage ?? parseErrorMessage}
        onChangeText={offerInput.changeText}
      />
    </Card>
  );
}
