import { useState, type ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, Card, Chip, FormTextField } from "../../shared/components";
import type { EvaluationTarget } from "../../shared/domain/enums";
import { MAX_LENGTHS, type DeviceDetailsInput } from "../../shared/domain/inputSchemas";
import { useDevice } from "../../shared/hooks/useDevice";
import { usePairing } from "../../shared/hooks/usePairing";
import { useNewSessionStyles } from "./newSessionStyles";
import { SerialField } from "./SerialField";

interface DetailsCardProps {
  form: UseFormReturn<DeviceDetailsInput>;
  evaluationTarget: EvaluationTarget;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function DetailsCard({ form, evaluationTarget, children }: DetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useNewSessionStyles();
  const { modelName } = useDevice().systemInfo;
  const { pairingKind } = usePairing();
  const [isSecondSerialAdded, setIsSecondSerialAdded] = useState(false);
  const { control, formState, setFocus, setValue } = form;
  const hasSecondSerial = isSecondSerialAdded || Boolean(formState.defaultValues?.secondarySerial);

  return (
    <Card style={styles.card}>
      {children}
      <View style={styles.group}>
        <FormTextField
          control={control}
          name="deviceLabel"
          label={t("newSession.deviceLabel")}
          placeholder={t("newSession.deviceLabelPlaceholder")}
          lengthLimit={MAX_LENGTHS.deviceLabel}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("serial")}
        />
        {evaluationTarget === "host_device" && modelName !== null && (
          <View style={styles.suggestion}>
            <AppText variant="caption" color="textSecondary">
              {t("newSession.reportedModel")}
            </AppText>
            <Chip
              label={modelName}
              onPress={() => setValue("deviceLabel", modelName, { shouldDirty: true, shouldValidate: true })}
            />
          </View>
        )}
      </View>
      <SerialField control={control} name="serial" />
      {hasSecondSerial ? (
        <SerialField control={control} name="secondarySerial" autoFocus={isSecondSerialAdded} />
      ) : (
        <Button
          variant="text"
          icon="add"
          label={t("newSession.addSecondSerial")}
          onPress={() => setIsSecondSerialAdded(true)}
          style={styles.addSerialButton}
        />
      )}
      <FormTextField
        isOptional
        control={control}
        name="customerRef"
        label={t("newSession.customerRef")}
        placeholder={t("newSession.customerRefPlaceholder")}
        lengthLimit={MAX_LENGTHS.customerRef}
        autoCorrect={false}
      />
      {pairingKind === "store_unit" && (
        <FormTextField
          control={control}
          name="technicianName"
          label={t("pairing.technicianName")}
          lengthLimit={MAX_LENGTHS.technicianName}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
    </Card>
  );
}
