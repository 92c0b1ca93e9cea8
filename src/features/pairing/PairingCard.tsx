import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Banner, Button, Card, FormTextField } from "../../shared/components";
import { MAX_LENGTHS } from "../../shared/domain/inputSchemas";
import { useAsyncPress } from "../../shared/hooks/useAsyncPress";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { getValidationMessage } from "../../shared/i18n/errorMessages";
import { CodeField } from "./CodeField";
import { usePairingStyles } from "./pairingStyles";
import { usePairingForm } from "./usePairingForm";

interface PairingCardProps {
  title: string;
  message: string;
  onPaired(): void;
}

export function PairingCard({ title, message, onPaired }: PairingCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = usePairingStyles();
  const { isShort } = useCompactLayout();
  const { form, failure, submitForm } = usePairingForm(onPaired);
  const { isPending, handlePress } = useAsyncPress(submitForm);

  return (
    <Card style={isShort ? styles.compactCard : styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState: { error } }) => (
          <CodeField
            ref={field.ref}
            code={field.value}
            errorMessage={error && getValidationMessage(error.message, t)}
            onChangeCode={field.onChange}
            onSubmit={() => form.setFocus("technicianName")}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="technicianName"
        label={t("pairing.technicianName")}
        placeholder={t("pairing.technicianNamePlaceholder")}
        lengthLimit={MAX_LENGTHS.technicianName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={handlePress}
      />
      {failure !== null && <Banner tone="danger" icon="cloud-off" {...failure} />}
      <Button label={t("pairing.submit")} isLoading={isPending} onPress={handlePress} />
    </Card>
  );
}
