import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, IDENTIFIER_INPUT_PROPS } from "../../shared/components";
import type { DeviceDetailsInput } from "../../shared/domain/inputSchemas";
import { getSerialWarning } from "../../shared/domain/serial";

interface SerialFieldProps {
  control: Control<DeviceDetailsInput>;
  name: "serial" | "secondarySerial";
  autoFocus?: boolean;
}

export function SerialField({ control, name, autoFocus }: SerialFieldProps): ReactNode {
  const { t } = useTranslation();
  const warning = getSerialWarning(useWatch({ control, name }));
  return (
    <FormTextField
      {...IDENTIFIER_INPUT_PROPS}
      isOptional
      control={control}
      name={name}
      variant="mono"
      label={t(`newSession.${name}`)}
      placeholder={t("newSession.serialPlaceholder")}
      warning={warning === null ? undefined : t(`newSession.serialWarning.${warning}`)}
      autoFocus={autoFocus}
    />
  );
}
