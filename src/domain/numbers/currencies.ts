const COMMON_CURRENCIES =
  `AED ARS AUD BOB BRL CAD CHF CLP CNY COP CRC CZK DKK DOP EUR GBP GTQ HKD HNL HUF IDR ILS INR
  JPY KRW MAD MXN MYR NGN NIO NOK NZD PAB PEN PHP PLN PYG RON SAR SEK SGD THB TRY TWD UAH USD UYU VES VND ZAR`.split(
    /\s+/,
  );

/** The currencies to choose from, with `currentCurrency` first even when it is not a common one. */
export function listCurrencies(currentCurrency: string): string[] {
  return [...new Set([currentCurrency, ...COMMON_CURRENCIES])];
}
