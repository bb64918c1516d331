import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  countMinutesUntilStart,
  listRemainingEvents,
  loadCalendarCard,
  type ShownEvent,
} from '../../domain/areas/calendar/calendarViews';
import { getEventDestination, getEventKey, getStartTimeOnDate } from '../../domain/areas/calendar/events';
import { getLaterDate } from '../../domain/dates/localDate';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { useServices } from '../../hooks/useRuntime';
import { MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CardPermissionGate } from '../Areas/CardPermissionGate';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { Tag, type TagProps } from '../UI/Tag';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { CalendarMark } from './CalendarMark';

const CARD_EVENT_COUNT = 3;
const COUNTDOWN_MINUTES = 60;

function EventLine({ event, tag }: { event: ShownEvent; tag?: TagProps }) {
  const { t, formatter, today } = useEnvironment();
  const { uses24HourClock } = useServices().getRegion();
  const { fontScale } = useWindowDimensions();
  const openDestination = useOpenDestination();
  const isStacked = useIsLargeText();
  const time = getStartTimeOnDate(event, getLaterDate(event.startDate, today));
  const timeText = time ? formatter.formatTime(time) : t('calendar.allDay');
  const title = event.title || t('calendar.untitled');
  const tagView = tag && (
    <View>
      <Tag {...tag} />
    </View>
  );
  return (
    <Touchable
      aria-label={[title, timeText, tag?.label].filter(Boolean).join(', ')}
      onPress={() => openDestination(getEventDestination(event))}
      style={styles.line}
    >
      {isStacked ? (
        <>
          <CalendarMark calendar={event.calendar} variant="line" />
          <View style={styles.stack}>
            <Typography numberOfLines={4}>{title}</Typography>
            <View style={styles.stackDetails}>
              <Typography variant="caption" tone="secondaryText" isTabular>
                {timeText}
              </Typography>
              {tagView}
            </View>
          </View>
        </>
      ) : (
        <>
          <Typography
            variant={time ? 'caption' : 'micro'}
            tone="secondaryText"
            isTabular
            style={{ width: (uses24HourClock ? 40 : 68) * fontScale }}
          >
            {timeText}
          </Typography>
          <CalendarMark calendar={event.calendar} variant="line" />
          <Typography numberOfLines={2} style={styles.title}>
            {title}
          </Typography>
          {tagView}
        </>
      )}
    </Touchable>
  );
}

function UpcomingEvents({ todayEvents, nextLaterEvent }: Awaited<ReturnType<typeof loadCalendarCard>>) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const now = useNow();
  const events = listRemainingEvents(todayEvents, now).slice(0, CARD_EVENT_COUNT);

  function getCountdownTag(event: ShownEvent): TagProps | undefined {
    const minutes = countMinutesUntilStart(event, now);
    if (minutes === null || minutes > COUNTDOWN_MINUTES) return undefined;
    const label =
      minutes > 0
        ? t('calendar.startsIn', { duration: formatter.formatMinutes(minutes) })
        : t('calendar.now');
    return { tone: 'info', label };
  }

  if (todayEvents.length === 0 && !nextLaterEvent) {
    return <NothingYet area="calendar" onAdd={() => navigation.navigate('EventForm')} />;
  }
  if (events.length === 0) {
    return (
      <View>
        <InlineNotice message={t(todayEvents.length > 0 ? 'calendar.noMoreToday' : 'calendar.noneToday')} />
        {nextLaterEvent && (
          <EventLine event={nextLaterEvent} tag={{ label: formatter.formatDay(nextLaterEvent.startDate) }} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.lines}>
      {events.map((event) => (
        <EventLine key={getEventKey(event)} event={event} tag={getCountdownTag(event)} />
      ))}
    </View>
  );
}

function ConnectedCard() {
  const { t } = useTranslation();
  const query = useDataQuery(['calendar', 'card'], loadCalendarCard);
  const count = query.data?.todayEvents.length;
  return (
    <AreaCard area="calendar" detail={count ? t('calendar.eventCount', { count }) : undefined}>
      <QueryContent query={query} variant="inline">
        {(data) => <UpcomingEvents {...data} />}
      </QueryContent>
    </AreaCard>
  );
}

export function CalendarCard() {
  return (
    <CardPermissionGate area="calendar" permission="calendar">
      <ConnectedCard />
    </CardPermissionGate>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: -space.xs, marginBottom: -space.xs },
  line: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm + 2 },
  title: { flex: 1, paddingVertical: space.xs },
  stack: { flex: 1, paddingVertical: space.xs },
  stackDetails: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
