import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoableAction } from '../../../hooks/useCommit';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Undo } from '../../../services/applyCompletion';
import { refreshQuotes, refreshSales } from '../../../services/money/refresh';

/** `refreshSource` is undefined unless a source for `section` was handed in. */
export function useSourceRefresh(section: string) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runAction = useUndoableAction();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { quotes, sales } = runtime.services;

  const createRefresh = (action: () => Promise<Undo>, message: string) => async () => {
    setIsRefreshing(true);
    await runAction(action, message);
    setIsRefreshing(false);
  };

  const refreshers: Record<string, (() => Promise<void>) | undefined> = {
    watchlist: quotes && createRefresh(() => refreshQuotes(runtime, quotes), t('money.watchlist.refreshed')),
    sales: sales && createRefresh(() => refreshSales(runtime, sales), t('money.sales.refreshed')),
  };
  return { refreshSource: refreshers[section], isRefreshing };
}
