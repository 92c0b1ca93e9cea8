import type { TFunction } from "i18next";
import { formatMoney, MAX_OFFER_AMOUNT, type CurrencyUnit, type OfferError } from "../../shared/domain/money";

export function getOfferErrorMessage(error: OfferError, unit: CurrencyUnit, t: TFunction, language: string): string {
  const { currency, currencyExponent } = unit;
  if (error === "too_many_decimals" && currencyExponent === 0) {
    return t("summary.offerError.no_decimals", { currency });
  }
  return t(`summary.offerError.${error}`, {
    currency,
    currencyExponent,
    example: (1250).toFixed(currencyExponent),
    maxOffer: formatMoney(MAX_OFFER_AMOUNT, unit, language),
  });
}
