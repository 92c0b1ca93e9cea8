import type { ComboboxItem } from "@mantine/core";
import currencyCodes from "currency-codes";

/** Example: "USD · US Dollar". */
export function formatCurrencyName(currency: string): string {
  return [currency, currencyCodes.code(currency)?.currency].filter(Boolean).join(" · ");
}

/** Example: "America/New York · Eastern Time", so a search finds the zone by city or by common name. */
export function formatTimeZoneName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longGeneric" }).formatToParts();
  const commonName = parts.find(({ type }) => type === "timeZoneName")?.value;
  return [timeZone.replaceAll("_", " "), commonName].filter(Boolean).join(" · ");
}

export const CURRENCY_OPTIONS = currencyCodes.codes().map((value) => ({ value, label: formatCurrencyName(value) }));

/** Includes `currentTimeZone`, which can be an alias that the browser does not list. */
export function getTimeZoneOptions(currentTimeZone: string): ComboboxItem[] {
  const timeZones = new Set([...Intl.supportedValuesOf("timeZone"), currentTimeZone]);
  return [...timeZones].sort().map((value) => ({ value, label: formatTimeZoneName(value) }));
}
