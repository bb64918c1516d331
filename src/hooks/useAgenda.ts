import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { compareAgendaItems, type AgendaItem } from '../domain/agenda/agendaItem';
import { listAreaAgenda, type Agenda } from '../domain/agenda/listAgenda';
import type { DateRange } from '../domain/dates/localDate';
import { useDataQueryOptions } from './useDataQuery';
import { useSettings } from './useEnvironment';

export interface AgendaState extends Agenda {
  /** True until the app's own records have loaded. Device sources are not waited for. */
  isLoading: boolean;
  retry(): void;
}

/** One query per area, so that a slow or failing area holds up no other. */
export function useAgenda(range: DateRange): AgendaState {
  const { enabledAreas } = useSettings();
  const buildOptions = useDataQueryOptions();
  const { lists, isLoading, failedAreas, failedRefetches } = useQueries({
    queries: enabledAreas.map((area) => ({
      ...buildOptions<AgendaItem[]>(['agenda', area, range], (context) =>
        listAreaAgenda(context, area, range),
      ),
      placeholderData: undefined,
    })),
    // The lists are merged below, once: this runs again for each area that arrives.
    combine(results) {
      const isWaiting = enabledAreas.some((area, index) => area !== 'calendar' && results[index]?.isPending);
      return {
        isLoading: isWaiting,
        lists: isWaiting ? [] : results.map(({ data }) => data ?? []),
        failedAreas: enabledAreas.filter((_, index) => results[index]?.isError),
        failedRefetches: results.filter(({ isError }) => isError).map(({ refetch }) => refetch),
      };
    },
  });
  const items = useMemo(() => lists.flat().sort(compareAgendaItems), [lists]);
  return {
    items,
    isLoading,
    failedAreas,
    retry: () => failedRefetches.forEach((refetch) => void refetch()),
  };
}
