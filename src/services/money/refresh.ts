import { getSalesReportRange, putSalesDay } from '../../domain/areas/money/sales';
import { listWatchItems } from '../../domain/areas/money/watchlist';
import { CommandError } from '../../domain/errors';
import { patchRecord } from '../../domain/records/changes';
import { applyTimeout } from '../../utils/timeout';
import type { Undo } from '../applyCompletion';
import type { Runtime } from '../runtime';
import type { QuoteSource } from './quoteSource';
import type { SalesSource } from './salesSource';

const SOURCE_TIMEOUT_MS = 15_000;

async function awaitSource<Result>(request: Promise<Result>, userMessage: string): Promise<Result> {
  try {
    return await applyTimeout(request, SOURCE_TIMEOUT_MS);
  } catch (error) {
    throw new CommandError(`The source request failed: ${String(error)}`, { userMessage });
  }
}

/** A failure, or a symbol without a quote, leaves `lastPrice` and `fetchedAt` unchanged. */
export async function refreshQuotes(runtime: Runtime, source: QuoteSource): Promise<Undo> {
  const context = runtime.createContext();
  const items = await listWatchItems(context);
  const request = source.fetchQuotes(items.map(({ symbol, currency }) => ({ symbol, currency })));
  const quotes = await awaitSource(request, context.t('money.watchlist.errors.refresh'));
  // The list is read again, because a symbol may have been edited during the request.
  const inverseChanges = await runtime.commitChanges(async (commandContext) =>
    (await listWatchItems(commandContext)).flatMap(({ id, symbol, currency }) => {
      const quote = quotes.find((listing) => listing.symbol === symbol && listing.currency === currency);
      const fetchedAt = commandContext.now.toISOString();
      return quote ? [patchRecord('watchItem', id, { lastPrice: quote.price, fetchedAt })] : [];
    }),
  );
  if (inverseChanges.length === 0) {
    throw new CommandError(`The source has no quote for any of the ${items.length} listings`, {
      userMessage: context.t('money.watchlist.errors.noQuotes'),
    });
  }
  return () => runtime.commitChanges(inverseChanges);
}

/** Replaces the days that the source reports and keeps the rest. */
export async function refreshSales(runtime: Runtime, source: SalesSource): Promise<Undo> {
  const { today, settings, t } = runtime.createContext();
  const request = source.fetchSales(getSalesReportRange(today), settings.currency);
  const days = await awaitSource(request, t('money.sales.errors.refresh'));
  const inverseChanges = await runtime.commitChanges(days.map(putSalesDay));
  return () => runtime.commitChanges(inverseChanges);
}
