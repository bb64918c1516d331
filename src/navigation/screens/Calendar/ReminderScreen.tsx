import { useNavigation } from '@react-navigation/native';

import { DeviceItemPage } from '../../../components/Calendar/DeviceItemPage';
import { Button } from '../../../components/UI/Button';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { findReminder } from '../../../domain/areas/calendar/calendarViews';
import { getReminderCompletion } from '../../../domain/areas/calendar/queries';
import type { DeviceReminder } from '../../../domain/areas/calendar/types';
import { useCheckOff } from '../../../hooks/useCommit';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { joinDetails } from '../../../utils/text';
import type { RouteProps } from '../../routeDefinition';

function ReminderDetails({ reminder }: { reminder: DeviceReminder }) {
  const { t, formatter, today } = useEnvironment();
  const navigation = useNavigation();
  const checkOff = useCheckOff();
  const { dueDate, dueTime } = reminder;

  async function checkOffAndLeave() {
    if (await checkOff(getReminderCompletion(reminder), reminder.title)) navigation.goBack();
  }

  return (
    <>
      <Inline>
        {dueDate === null ? (
          <Tag label={t('calendar.noDate')} />
        ) : (
          <Tag
            tone={dueDate < today ? 'danger' : 'info'}
            label={joinDetails(formatter.formatDay(dueDate), dueTime && formatter.formatTime(dueTime))}
          />
        )}
        {reminder.isRecurring && <Tag label={t('calendar.repeats')} />}
      </Inline>
      <Button label={t('calendar.markDone')} icon="checkmark" onPress={checkOffAndLeave} />
    </>
  );
}

export function ReminderScreen({ route }: RouteProps<'Reminder'>) {
  const navigation = useNavigation();
  const { id } = route.params;
  const query = useDataQuery(['calendar', 'reminder', id], (context) => findReminder(context, id));
  return (
    <DeviceItemPage
      kind="reminder"
      query={query}
      onEdit={() => navigation.navigate('ReminderForm', { id })}
      deleteItem={(calendar) => calendar.deleteReminder(id)}
    >
      {(reminder) => <ReminderDetails reminder={reminder} />}
    </DeviceItemPage>
  );
}
