import { object, string, type InferType, type StringSchema } from "yup";
import { normalizePairingCode, PAIRING_CODE_LENGTH } from "./pairing";
import { normalizeSerial, SERIAL_PATTERN } from "./serial";
import { isBlank, removeUnstorableCharacters } from "./text";

/** Limits in code points, as the server counts them. */
export const MAX_LENGTHS = {
  technicianName: 60,
  deviceLabel: 60,
  customerRef: 40,
  note: 500,
  cancelReason: 500,
} as const;

/** The messages of field errors. Each is a key of the `errors.validation` translations. */
export const VALIDATION_CODES = [
  "code_invalid",
  "code_length",
  "name_required",
  "label_required",
  "reason_required",
  "serial_format",
  "too_long",
] as const;

function createUntrimmedTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .transform((text: string) => removeUnstorableCharacters(text))
    .test("maxLength", "too_long", (text) => [...text].length <= maxLength);
}

function createTextSchema(maxLength: number): StringSchema<string> {
  return createUntrimmedTextSchema(maxLength).transform((text: string) => (isBlank(text) ? "" : text.trim()));
}

const technicianNameSchema = createTextSchema(MAX_LENGTHS.technicianName).required("name_required");

const serialSchema = string()
  .defined()
  .transform((text: string) => normalizeSerial(text))
  .matches(SERIAL_PATTERN, { message: "serial_format", excludeEmptyString: true });

export const pairingSchema = object({
  code: string()
    .defined()
    .transform((text: string) => normalizePairingCode(text))
    .length(PAIRING_CODE_LENGTH, "code_length"),
  technicianName: technicianNameSchema,
});

export const deviceDetailsSchema = object({
  technicianName: technicianNameSchema,
  deviceLabel: createTextSchema(MAX_LENGTHS.deviceLabel).required("label_required"),
  serial: serialSchema,
  secondarySerial: serialSchema,
  customerRef: createTextSchema(MAX_LENGTHS.customerRef),
});

/** Form values. An omitted optional field is the empty string. */
export type DeviceDetailsInput = InferType<typeof deviceDetailsSchema>;

export const cancellationSchema = object({
  cancelReason: createTextSchema(MAX_LENGTHS.cancelReason).required("reason_required"),
});

/** Not trimmed, because a note is saved on every keystroke. */
export const noteSchema = createUntrimmedTextSchema(MAX_LENGTHS.note);
