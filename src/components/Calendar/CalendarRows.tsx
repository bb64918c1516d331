import { useTranslation } from 'react-i18next';

import type { ShownEvent } from '../../domain/areas/calendar/calendarViews';
import { getEventDestination, getLastDate, getStartTimeOnDate } from '../../domain/areas/calendar/events';
import { getReminderCompletion } from '../../domain/areas/calendar/queries';
import type { DeviceReminder } from '../../domain/areas/calendar/types';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Localizer } from '../../domain/records/defineCollection';
import { useCheckOff } from '../../hooks/useCommit';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { joinDetails } from '../../utils/text';
import { CheckOffRow } from '../UI/CheckOffRow';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { CalendarMark } from './CalendarMark';

function describeEnd(event: ShownEvent, date: LocalDate, { t, formatter }: Localizer): string | null {
  const lastDate = getLastDate(event);
  if (lastDate > date) return t('calendar.untilDay', { day: formatter.formatDayInline(lastDate) });
  return event.endTime && t('calendar.untilTime', { time: formatter.formatTime(event.endTime) });
}

/** `event` as it falls on `date`. */
export const EventRow = memoByValue(function EventRow({
  event,
  date,
}: {
  event: ShownEvent;
  date: LocalDate;
}) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const openDestination = useOpenDestination();
  const time = getStartTimeOnDate(event, date);
  const endsAtTime = event.endTime !== null && event.endDate === date;
  const untimedDetail = endsAtTime ? undefined : t('calendar.allDay');
  return (
    <Row
      image={<CalendarMark calendar={event.calendar} variant="bar" />}
      title={event.title || t('calendar.untitled')}
      subtitle={joinDetails(describeEnd(event, date, environment), event.location)}
      detail={time ? formatter.formatTime(time) : untimedDetail}
      onPress={() => openDestination(getEventDestination(event))}
    />
  );
});

export const ReminderRow = memoByValue(function ReminderRow({ reminder }: { reminder: DeviceReminder }) {
  const { t } = useTranslation();
  const checkOff = useCheckOff();
  const openDestination = useOpenDestination();
  const title = reminder.title || t('calendar.untitled');
  return (
    <CheckOffRow
      key={reminder.id}
      title={title}
      onCheckOff={() => checkOff(getReminderCompletion(reminder), title)}
      onPress={() => openDestination({ type: 'reminder', id: reminder.id })}
    />
  );
});
