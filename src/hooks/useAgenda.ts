import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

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
  const combine = useCallback(
    (results: UseQueryResult<AgendaItem[]>[]): AgendaState => ({
      items: results.flatMap(({ data }) => data ?? []).sort(compareAgendaItems),
      failedAreas: enabledAreas.filter((_, index) => results[index]?.isError),
      isLoading: enabledAreas.some((area, index) => area !== 'calendar' && results[index]?.isPending),
      retry: () => results.filter(({ isError }) => isError).forEach(({ refetch }) => void refetch()),
    }),
    [enabledAreas],
  );
  return useQueries({
    queries: enabledAreas.map((area) => ({
      ...buildOptions(['agenda', area, range], (context) => listAreaAgenda(context, area, range)),
      placeholderData: undefined,
    })),
    combine,
  });
}
