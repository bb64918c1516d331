import type { AgendaItem, Completion } from '../agenda/agendaItem';
import type { CommandContext, QueryContext } from '../context';
import type { DateRange } from '../dates/localDate';
import type { RecordChange } from '../records/changes';

/** What an area supplies to the features that show all areas together. */
export interface AreaQueries {
  /**
   * The open occurrences in `range`. When `range` includes today, also every item that requires
   * attention, whatever its date.
   */
  listAgendaItems?(context: QueryContext, range: DateRange): Promise<AgendaItem[]>;
  /** The changes that check off one occurrence; none when it is already done or gone. */
  completeItem?(context: CommandContext, completion: Completion): Promise<RecordChange[]>;
  /** A few words for the Areas tab, such as "9 open". Null when the area has nothing yet. */
  getSummary(context: QueryContext): Promise<string | null>;
}
