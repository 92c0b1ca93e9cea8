import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AppText,
  BackHeader,
  Button,
  ChoiceGroup,
  DoubleTapGuard,
  FieldLabel,
  Footer,
  Screen,
} from "../../shared/components";
import { DetailsCard } from "./DetailsCard";
import { useNewSessionStyles } from "./newSessionStyles";
import { useNewSessionForm } from "./useNewSessionForm";

export function NewSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useNewSessionStyles();
  const { form, submitForm, evaluationTarget, setEvaluationTarget } = useNewSessionForm();

  const footer = (
    <Footer>
      <DoubleTapGuard>
        <Button label={t("newSession.start")} icon="arrow-forward" iconPosition="end" onPress={submitForm} />
      </DoubleTapGuard>
    </Footer>
  );
  return (
    <Screen header={<BackHeader title={t("home.newEvaluation")} />} footer={footer}>
      <DetailsCard form={form} evaluationTarget={evaluationTarget}>
        <View style={styles.group}>
          <FieldLabel label={t("newSession.target")} />
          <ChoiceGroup
            label={t("newSession.target")}
            options={[
              { value: "host_device", label: t("newSession.hostDevice"), icon: "smartphone" },
              { value: "other_device", label: t("newSession.otherDevice") },
            ]}
            value={evaluationTarget}
            onChange={setEvaluationTarget}
          />
          {evaluationTarget === "other_device" && (
            <AppText variant="caption" color="textSecondary">
              {t("newSession.otherDeviceHint")}
            </AppText>
          )}
        </View>
      </DetailsCard>
    </Screen>
  );
}
