import type { TFunction } from "i18next";
import { ValidationError } from "yup";
import { getErrorCode } from "../domain/appError";
import { VALIDATION_CODES } from "../domain/inputSchemas";

/** Translates the error message of an input schema. `maxLength` is the limit of the field that failed. */
export function getValidationMessage(schemaMessage: string | undefined, t: TFunction, maxLength = 0): string {
  const code = VALIDATION_CODES.find((validationCode) => validationCode === schemaMessage);
  return code === undefined ? t("errors.code.unknown") : t(`errors.validation.${code}`, { maxLength });
}

export function getErrorMessage(error: unknown, t: TFunction, maxLength?: number): string {
  return ValidationError.isError(error)
    ? getValidationMessage(error.message, t, maxLength)
    : t(`errors.code.${getErrorCode(error)}`);
}
