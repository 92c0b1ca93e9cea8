import type { ComboboxItem } from "@mantine/core";
import currencyCodes from "currency-codes";
import { joinPhrases } from "../../../../src/domain/labels.ts";
import { getTimeZoneName } from "../../../../src/domain/storeTime.ts";

/** Example: "USD · US Dollar". */
export function formatCurrencyName(currency: string): string {
  return joinPhrases([currency, currencyCodes.code(currency)?.currency]);
}

/** Example: "America/New York · Eastern Time", so a search finds the zone by city or by common name. */
export function formatTimeZoneName(timeZone: string): string {
  return joinPhrases([timeZone.replaceAll("_", " "), getTimeZoneName(timeZone)]);
}

export const CURRENCY_OPTIONS = currencyCodes.codes().map((value) => ({ value, label: formatCurrencyName(value) }));

/** Includes `currentTimeZone`, which can be an alias that the browser does not list. */
export function getTimeZoneOptions(currentTimeZone: string): ComboboxItem[] {
  const timeZones = new Set([...Intl.supportedValuesOf("timeZone"), currentTimeZone]);
  return [...timeZones].sort().map((value) => ({ value, label: formatTimeZoneName(value) }));
}
