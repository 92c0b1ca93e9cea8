import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "../../navigation/routes";
import {
  AppText,
  BackHeader,
  Button,
  ButtonRow,
  Card,
  Footer,
  FormTextField,
  Screen,
  SuggestionChips,
} from "../../shared/components";
import { SessionLoader } from "../../shared/components/record/SessionLoader";
import { MAX_LENGTHS } from "../../shared/domain/inputSchemas";
import type { Session } from "../../shared/domain/session";
import { useGoBack } from "../../shared/hooks/useGoBack";
import { useSummaryStyles } from "./summaryStyles";
import { useCancellationForm } from "./useCancellationForm";

function CancellationForm({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const styles = useSummaryStyles();
  const goBack = useGoBack();
  const { control, saveDraft, setReason, submitForm } = useCancellationForm(session);
  const reason = useWatch({ control, name: "cancelReason" });
  const suggestions = Object.values(t("summary.cancel.suggestions", { returnObjects: true }));

  const footer = (
    <Footer hint={t("summary.cancel.hint")}>
      <ButtonRow>
        <Button variant="secondary" grow={1} label={t("summary.cancel.keep")} onPress={goBack} />
        <Button variant="danger" grow={1} label={t("summary.cancel.title")} onPress={submitForm} />
      </ButtonRow>
    </Footer>
  );
  return (
    <Screen header={<BackHeader title={t("summary.cancel.title")} />} footer={footer}>
      <Card>
        <View style={styles.heading}>
          <AppText role="heading" variant="heading">
            {session.deviceLabel}
          </AppText>
          <AppText color="textSecondary">{t("summary.cancel.message")}</AppText>
        </View>
        <FormTextField
          multiline
          control={control}
          name="cancelReason"
          label={t("summary.cancel.reason")}
          placeholder={t("summary.cancel.reasonPlaceholder")}
          lengthLimit={MAX_LENGTHS.cancelReason}
          counterLimit={MAX_LENGTHS.cancelReason}
          onChangeText={saveDraft}
        />
        <SuggestionChips suggestions={suggestions} text={reason} onChangeText={setReason} />
      </Card>
    </Screen>
  );
}

export function CancelSessionScreen({ route }: ScreenProps<"CancelSession">): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t("summary.cancel.title")}>
      {(session) => <CancellationForm session={session} />}
    </SessionLoader>
  );
}
