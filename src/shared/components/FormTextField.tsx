import type { ComponentProps, ReactNode } from "react";
import { Controller, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getValidationMessage } from "../i18n/errorMessages";
import { TextField } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues> extends Omit<ComponentProps<typeof TextField>, "value"> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Named in the error for text that is too long. The text is never truncated. */
  lengthLimit?: number;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  lengthLimit,
  onChangeText,
  onBlur,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          error={error && getValidationMessage(error.message, t, lengthLimit)}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
        />
      )}
    />
  );
}
