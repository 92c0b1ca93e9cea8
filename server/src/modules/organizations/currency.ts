import currencyCodes from "currency-codes";

/** Returns the ISO 4217 exponent of `currency`: 2 for USD, 0 for JPY, 3 for BHD. */
export function getCurrencyExponent(currency: string): number {
  const record = currencyCodes.code(currency);
  if (!record) throw new Error(`currency "${currency}" is not an ISO 4217 code`);
  return record.digits;
}
