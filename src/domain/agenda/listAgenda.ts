import { applyTimeout } from '../../utils/timeout';
import type { AreaKey } from '../areas/areaKeys';
import { areaQueries } from '../areas/areaQueries';
import type { QueryContext } from '../context';
import type { DateRange } from '../dates/localDate';
import { compareAgendaItems, type AgendaItem } from './agendaItem';

const AREA_TIMEOUT_MS = 8000;

export interface Agenda {
  items: AgendaItem[];
  /** Areas that threw or timed out. Their items are missing from `items`. */
  failedAreas: AreaKey[];
}

export async function listAreaAgenda(
  context: QueryContext,
  area: AreaKey,
  range: DateRange,
): Promise<AgendaItem[]> {
  const items = areaQueries[area].listAgendaItems?.(context, range);
  return items ? applyTimeout(items, AREA_TIMEOUT_MS) : [];
}

/** The items of every enabled area, in date order. See `AreaQueries.listAgendaItems` for what is included. */
export async function loadAgenda(context: QueryContext, range: DateRange): Promise<Agenda> {
  const areas = context.settings.enabledAreas;
  const results = await Promise.allSettled(areas.map((area) => listAreaAgenda(context, area, range)));
  return {
    items: results
      .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
      .sort(compareAgendaItems),
    failedAreas: areas.filter((_, index) => results[index]?.status === 'rejected'),
  };
}
