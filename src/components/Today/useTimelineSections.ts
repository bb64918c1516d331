import { useState } from 'react';

import type { AgendaItem } from '../../domain/agenda/agendaItem';
import type { TimelinePeriod } from '../../domain/agenda/timeline';
import type { Horizon } from '../../domain/dates/horizon';
import { countDaysBetween, type LocalDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { capitalizeText } from '../../utils/text';
import type { ListSection } from '../UI/RecordList';

/** A longer period starts cut to this many items, so that the cards below stay within reach. */
const INITIAL_ITEM_COUNTS: Record<Horizon, number> = { today: 0, week: 12, month: 6, year: 6 };

/** The timeline as list sections, each titled with its day or month. */
export function useTimelineSections(
  horizon: Horizon,
  periods: readonly TimelinePeriod[],
): ListSection<AgendaItem>[] {
  const { t, formatter, today } = useEnvironment();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);

  function describePeriod(date: LocalDate): { title: string; detail: string } {
    if (horizon === 'year')
      return { title: capitalizeText(formatter.formatDate(date, 'month')), detail: date.slice(0, 4) };
    const isAdjacent = countDaysBetween(today, date) <= 1;
    return {
      title: isAdjacent ? formatter.formatDay(date) : capitalizeText(formatter.formatDate(date, 'weekday')),
      detail: formatter.formatDate(date, isAdjacent ? 'weekdayShort' : 'long'),
    };
  }

  return periods
    .filter(({ items }) => items.length > 0)
    .map(({ startDate, items }) => {
      const key = `${horizon}:${startDate}`;
      const itemCount = expandedKeys.includes(key) ? items.length : INITIAL_ITEM_COUNTS[horizon];
      const expandAction = {
        label: t('common.showAll', { count: items.length }),
        onPress: () => setExpandedKeys([...expandedKeys, key]),
      };
      return {
        key,
        ...describePeriod(startDate),
        items: items.slice(0, itemCount),
        action: items.length > itemCount ? expandAction : undefined,
      };
    });
}
