import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { z } from 'zod';

import { AgendaFailure } from '../../../components/Agenda/AgendaFailure';
import { CalendarPermissionPrompt } from '../../../components/Calendar/CalendarPermissionPrompt';
import { ReminderRow } from '../../../components/Calendar/CalendarRows';
import { DateGrid } from '../../../components/Calendar/DateGrid';
import { useCalendarPage, type CalendarEntry } from '../../../components/Calendar/useCalendarPage';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { Chip } from '../../../components/UI/Chip';
import { IconButton } from '../../../components/UI/IconButton';
import { Page } from '../../../components/UI/Page';
import { RecordList } from '../../../components/UI/RecordList';
import { Row } from '../../../components/UI/Row';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { Skeleton } from '../../../components/UI/Skeleton';
import { Inline } from '../../../components/UI/Stack';
import {
  CALENDAR_MODES,
  getVisibleRange,
  listUndatedReminders,
} from '../../../domain/areas/calendar/calendarViews';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePermission } from '../../../hooks/usePermission';
import { useRuntime } from '../../../hooks/useRuntime';
import { describeSourceChange } from '../../../services/dataChange';
import { defineDeviceValue } from '../../../services/deviceValues';
import { capitalizeText } from '../../../utils/text';

const calendarModeValue = defineDeviceValue('calendarMode', z.enum(CALENDAR_MODES), 'month');

export function CalendarScreen() {
  const { t, formatter, settings, today, firstWeekday } = useEnvironment();
  const navigation = useNavigation();
  const { dataChanges } = useRuntime();
  const [mode, setMode] = useDeviceValue(calendarModeValue);
  // Null follows today, also across midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const date = pickedDate ?? today;
  const selectDate = useCallback(
    (nextDate: LocalDate) => setPickedDate(nextDate === today ? null : nextDate),
    [today],
  );
  const { colorsByDate, entries, isLoading, eventsQuery, dayAgenda } = useCalendarPage(
    getVisibleRange(mode, date, firstWeekday),
    date,
  );
  const { data: undatedReminders = [] } = useDataQuery(
    ['calendar', 'undatedReminders'],
    listUndatedReminders,
  );
  const isLargeText = useIsLargeText();
  const hasReminders = usePermission('reminders').status !== 'unavailable';
  const openEventForm = () => navigation.navigate('EventForm', { date });
  const placeholderEntry: CalendarEntry = {
    key: 'placeholder',
    row: isLoading ? (
      <Skeleton variant="row" />
    ) : (
      <Row title={t('calendar.nothingPlanned')} titleTone="secondaryText" />
    ),
  };

  function reloadPage() {
    dataChanges.emit(describeSourceChange('calendar'));
    dayAgenda.retry();
    return eventsQuery.refetch();
  }

  return (
    <Page
      title={t('areas.calendar')}
      actions={
        <>
          <IconButton
            icon="options-outline"
            accessibilityLabel={t('calendar.choice.open')}
            onPress={() => navigation.navigate('CalendarChoice')}
          />
          <AddButton label={t('calendar.new.event')} onPress={openEventForm} />
        </>
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('calendar.view')}
          options={CALENDAR_MODES}
          value={mode}
          getLabel={(option) => t(`today.horizons.${option}`)}
          onChange={setMode}
        />
      }
    >
      <RecordList<CalendarEntry>
        header={
          <>
            <DateGrid mode={mode} selectedDate={date} colorsByDate={colorsByDate} onSelect={selectDate} />
            <AgendaFailure agenda={{ ...dayAgenda, retry: reloadPage }} />
          </>
        }
        sections={[
          {
            key: 'day',
            title: capitalizeText(formatter.formatDate(date, 'weekdayLong')),
            detail: isLargeText ? undefined : capitalizeText(formatter.formatDayDistance(date)),
            items: entries.length > 0 || dayAgenda.failedAreas.length > 0 ? entries : [placeholderEntry],
          },
          {
            key: 'undated',
            title: t('calendar.undatedReminders'),
            items: undatedReminders.map((reminder) => ({
              key: reminder.id,
              row: <ReminderRow reminder={reminder} />,
            })),
          },
        ]}
        getKey={({ key }) => key}
        renderItem={({ row }) => row}
        footer={
          <>
            <CalendarPermissionPrompt kind="event" />
            <Inline>
              <Chip icon="add" label={t('calendar.add.event')} onPress={openEventForm} />
              {settings.enabledAreas.includes('tasks') && (
                <Chip
                  icon="add"
                  label={t('calendar.add.task')}
                  onPress={() => navigation.navigate('TaskForm', { dueDate: date })}
                />
              )}
              {hasReminders && (
                <Chip
                  icon="add"
                  label={t('calendar.add.reminder')}
                  onPress={() => navigation.navigate('ReminderForm', { dueDate: date })}
                />
              )}
            </Inline>
          </>
        }
        onRefresh={reloadPage}
      />
    </Page>
  );
}
