import { useQueries } from '@tanstack/react-query';

import type { Insight } from '../domain/insights/insight';
import {
  listDismissedKeys,
  listEnabledRules,
  runRule,
  selectInsights,
} from '../domain/insights/loadInsights';
import { useDataQuery, useDataQueryOptions } from './useDataQuery';
import { useSettings } from './useEnvironment';

export interface InsightsState {
  insights: Insight[];
  isLoading: boolean;
  /** True when a rule threw or timed out, so that `insights` may be incomplete. */
  hasFailure: boolean;
  retry(): void;
}

/** One query per rule, so that a slow or failing source holds up only the rules that read it. */
export function useInsights(): InsightsState {
  const { enabledAreas } = useSettings();
  const buildOptions = useDataQueryOptions();
  const dismissals = useDataQuery(['insightDismissals'], listDismissedKeys);
  const results = useQueries({
    queries: listEnabledRules(enabledAreas).map((rule) => ({
      ...buildOptions(['insights', rule.name], (context) => runRule(context, rule)),
      placeholderData: undefined,
    })),
  });
  const queries = [dismissals, ...results];
  const failedQueries = queries.filter(({ isError }) => isError);
  // A failed reload keeps its previous data, whose evidence may no longer hold.
  const foundInsights = results.flatMap(({ isSuccess, data }) => (isSuccess ? data : []));

  return {
    insights: dismissals.data ? selectInsights(foundInsights, dismissals.data) : [],
    isLoading: queries.some(({ isPending }) => isPending),
    hasFailure: failedQueries.length > 0,
    retry: () => failedQueries.forEach(({ refetch }) => void refetch()),
  };
}
