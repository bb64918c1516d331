export type QuoteSource = object;
