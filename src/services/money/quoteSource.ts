interface Listing {
  symbol: string;
  /** ISO 4217 code. */
  currency: string;
}

export interface Quote extends Listing {
  /** In major units. */
  price: number;
}

export interface QuoteSource {
  /** Leaves out the listings that it does not know, and rejects when it cannot be reached. */
  fetchQuotes(listings: readonly Listing[]): Promise<Quote[]>;
}
