import type { AgendaItem, AgendaKind } from '../agenda/agendaItem';
import { listAreaAgenda } from '../agenda/listAgenda';
import type { AreaKey } from '../areas/areaKeys';
import type { QueryContext } from '../context';
import { isInRange, type DateRange, type LocalDate } from '../dates/localDate';
import type { InsightAction } from './insight';

/** The items of one `kind` that are dated within `range`. Only `area` is read. */
export async function listItemsOfKind(
  context: QueryContext,
  area: AreaKey,
  kind: AgendaKind,
  range: DateRange,
): Promise<AgendaItem[]> {
  const items = await listAreaAgenda(context, area, range);
  return items.filter((item) => item.kind === kind && isInRange(item.date, range));
}

/** The name of the person with the birthday `item`, and the task of getting them a gift by `dueDate`. */
export async function describeBirthday({ reader, t }: QueryContext, item: AgendaItem, dueDate: LocalDate) {
  const person =
    item.destination.type === 'record' ? await reader.getRecord('person', item.destination.id) : null;
  const name = person?.name ?? item.title;
  const action: InsightAction = {
    type: 'addTask',
    label: t('insights.actions.planGift'),
    title: t('insights.tasks.gift', { name }),
    dueDate,
    personId: person?.id,
  };
  return { name, action };
}
