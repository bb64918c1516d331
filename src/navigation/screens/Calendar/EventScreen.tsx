import { useNavigation } from '@react-navigation/native';

import { DateRangeRow } from '../../../components/Agenda/DateRangeRow';
import { DeviceItemPage } from '../../../components/Calendar/DeviceItemPage';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { findEvent } from '../../../domain/areas/calendar/calendarViews';
import { getLastDate } from '../../../domain/areas/calendar/events';
import type { DeviceEvent } from '../../../domain/areas/calendar/types';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { readDateParameter } from '../../linkParameters';
import type { RouteProps } from '../../routeDefinition';

function EventDetails({ event }: { event: DeviceEvent }) {
  const { t, formatter } = useEnvironment();
  const { startDate, startTime, endTime, location } = event;
  const times =
    startTime && endTime
      ? `${formatter.formatTime(startTime)} – ${formatter.formatTime(endTime)}`
      : t('calendar.allDay');
  return (
    <RowGroup>
      <DateRangeRow area="calendar" range={{ from: startDate, to: getLastDate(event) }} />
      <Row area="calendar" icon="time-outline" title={times} />
      {event.isRecurring && <Row area="calendar" icon="repeat-outline" title={t('calendar.repeats')} />}
      {location !== '' && <Row area="calendar" icon="location-outline" title={location} />}
    </RowGroup>
  );
}

export function EventScreen({ route }: RouteProps<'Event'>) {
  const navigation = useNavigation();
  const { id } = route.params;
  const date = readDateParameter(route.params.date);
  const query = useDataQuery(['calendar', 'event', id, date], async (context) =>
    date === null ? null : findEvent(context, id, date),
  );
  return (
    <DeviceItemPage
      kind="event"
      query={query}
      onEdit={(event) => navigation.navigate('EventForm', { id, date: event.startDate })}
      deleteItem={(calendar, event) => calendar.deleteEvent(event)}
    >
      {(event) => <EventDetails event={event} />}
    </DeviceItemPage>
  );
}
