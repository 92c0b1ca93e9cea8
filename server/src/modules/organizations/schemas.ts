import { z } from "@hono/zod-openapi";
import currencyCodes from "currency-codes";
import { MAX_STORE_NAME_LENGTH } from "../../domain/storeSchemas.ts";
import { createRequiredTextSchema } from "../../http/schemas.ts";

function isTimeZoneName(timeZone: string): boolean {
  try {
    // Intl also accepts fixed offsets such as "+02:00", which ignore daylight saving time.
    return /^[A-Z]/.test(new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const nameSchema = createRequiredTextSchema(MAX_STORE_NAME_LENGTH).trim();

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((currency) => currencyCodes.code(currency) !== undefined, "must be an ISO 4217 code, such as USD");

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isTimeZoneName, "must be an IANA time zone, such as America/Chicago");
