import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CalendarMark } from '../../../components/Calendar/CalendarMark';
import { CalendarPermissionPrompt } from '../../../components/Calendar/CalendarPermissionPrompt';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { SheetPanel } from '../../../components/UI/SheetPanel';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import type { CalendarKind, DeviceCalendar } from '../../../domain/areas/calendar/types';
import { showToast } from '../../../hooks/toast';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { usePermission } from '../../../hooks/usePermission';
import { useRuntime } from '../../../hooks/useRuntime';
import { PERMISSIONS_BY_KIND } from '../../../services/calendar/calendarReader';
import { hiddenCalendarIdsValue, setCalendarShown } from '../../../services/calendar/hiddenCalendars';

function CalendarSwitch({ calendar }: { calendar: DeviceCalendar }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [hiddenIds] = useDeviceValue(hiddenCalendarIdsValue);
  return (
    <SwitchRow
      image={<CalendarMark calendar={calendar} variant="dot" />}
      title={calendar.title}
      subtitle={calendar.accountName}
      isOn={!hiddenIds.includes(calendar.id)}
      onChange={(isShown) =>
        setCalendarShown(runtime, calendar.id, isShown).catch(() => showToast(t('common.saveFailed')))
      }
    />
  );
}

function CalendarSection({ kind }: { kind: CalendarKind }) {
  const { t } = useTranslation();
  const { status } = usePermission(PERMISSIONS_BY_KIND[kind]);
  const query = useDataQuery(['calendar', 'calendars', kind], ({ sources }) =>
    sources.calendar.listCalendars(kind),
  );
  if (status === 'unavailable' && kind === 'reminder') return null;
  if (status !== 'granted') return <CalendarPermissionPrompt kind={kind} />;
  return (
    <Section title={t(`calendar.choice.${kind}`)}>
      <QueryContent query={query} variant="inline">
        {(calendars) =>
          calendars.length === 0 ? (
            <InlineNotice message={t(`calendar.noWritable.${kind}`)} />
          ) : (
            <RowGroup>
              {calendars.map((calendar) => (
                <CalendarSwitch key={calendar.id} calendar={calendar} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </Section>
  );
}

export function CalendarChoiceSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SheetPanel title={t('calendar.choice.title')} onClose={navigation.goBack}>
      <CalendarSection kind="event" />
      <CalendarSection kind="reminder" />
    </SheetPanel>
  );
}
