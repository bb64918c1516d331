import { joinDetails } from '../../utils/text';
import { addPatientNames } from '../areas/health/patients';
import { formatPrice } from '../areas/money/watchlist';
import { listUpcomingDates } from '../areas/people/personDates';
import { formatTimerLength, getRemainingSec } from '../areas/timers/countdown';
import { isTimerActive } from '../areas/timers/schema';
import type { QueryContext } from '../context';
import { toLocalDate } from '../dates/localDate';
import type { AnyRecord } from '../records/collections';
import { createExcerpt } from '../search/highlight';

const QUOTATION_LENGTH = 240;

/** The fields that the record's subtitle leaves out. */
async function listDetails(context: QueryContext, record: AnyRecord): Promise<(string | null | false)[]> {
  const { t, formatter, now, today } = context;
  switch (record.collection) {
    case 'person':
      return [
        record.phone,
        ...listUpcomingDates([record], today)
          .filter(({ kind }) => kind === 'importantDate')
          .map(({ label, date }) => `${label}: ${formatter.formatCalendarDate(date)}`),
      ];
    case 'medication':
    case 'appointment':
      return (await addPatientNames(context, [record])).map(
        ({ patientName }) => patientName && t('ask.facts.patient', { name: patientName }),
      );
    case 'watchItem':
      return [
        record.lastPrice !== null && formatPrice(formatter, record.lastPrice, record.currency),
        record.fetchedAt && formatter.formatAge(new Date(record.fetchedAt), now),
      ];
    case 'timer': {
      const length = formatTimerLength(context, Math.ceil(getRemainingSec(record, now)));
      return [isTimerActive(record) && length && t('ask.facts.remaining', { length })];
    }
    case 'task':
      return [record.doneAt && formatter.formatDay(toLocalDate(new Date(record.doneAt)))];
    case 'libraryItem':
      return [record.finishedOn && formatter.formatDay(record.finishedOn)];
    case 'tripItem':
      return [t(record.isDone ? 'ask.facts.checked' : 'ask.facts.unchecked')];
    default:
      return [];
  }
}

function getFreeText(record: AnyRecord): string {
  if ('notes' in record) return record.notes;
  return 'body' in record ? record.body : '';
}

/** What `record` holds beyond its title and subtitle. Long text is cut around the first of `terms`. */
export async function describeRecordFacts(
  context: QueryContext,
  record: AnyRecord,
  terms: readonly string[],
): Promise<{ details: string; quotation: string }> {
  return {
    details: joinDetails(...(await listDetails(context, record))),
    quotation: createExcerpt(getFreeText(record), terms, QUOTATION_LENGTH),
  };
}
