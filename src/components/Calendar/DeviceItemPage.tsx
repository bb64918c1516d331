import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithCalendar } from '../../domain/areas/calendar/calendarViews';
import type { CalendarKind, DeviceEvent, DeviceReminder } from '../../domain/areas/calendar/types';
import { showToast } from '../../hooks/toast';
import { useConfirm } from '../../hooks/useConfirm';
import type { Loadable } from '../../hooks/useDataQuery';
import { useRuntime } from '../../hooks/useRuntime';
import type { CalendarSource } from '../../services/calendar/calendarSource';
import { writeCalendar } from '../../services/calendar/writeCalendar';
import { EditButton } from '../Records/HeaderButtons';
import { NotesCard } from '../Records/NotesCard';
import { Notice } from '../UI/Notice';
import { Page, PageScroll } from '../UI/Page';
import { QueryContent } from '../UI/QueryContent';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Typography } from '../UI/Typography';
import { CalendarMark } from './CalendarMark';

export interface DeviceItemPageProps<Item> {
  kind: CalendarKind;
  query: Loadable<Item | null>;
  onEdit(item: Item): void;
  deleteItem(calendar: CalendarSource, item: Item): Promise<void>;
  children(item: Item): ReactNode;
}

/** The detail screen of an event or a reminder. One in a read-only calendar has no Edit and no Delete. */
export function DeviceItemPage<Item extends WithCalendar<DeviceEvent | DeviceReminder>>({
  kind,
  query,
  onEdit,
  deleteItem,
  children,
}: DeviceItemPageProps<Item>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const writableItem = query.data?.calendar?.isWritable ? query.data : null;

  // There is no Undo: a recreated item would lack its guests, alerts and repetition.
  async function confirmDeletion(item: Item) {
    const isConfirmed = await confirm({
      title: t(`calendar.deletion.${kind}.title`),
      message: t(`calendar.deletion.${kind}.${item.isRecurring ? 'recurringMessage' : 'message'}`),
      confirmLabel: t(`calendar.deletion.${kind}.confirm`),
    });
    if (!isConfirmed) return;
    try {
      await writeCalendar(runtime, (calendar) => deleteItem(calendar, item));
      navigation.goBack();
      showToast(t(`calendar.deletion.${kind}.done`));
    } catch {
      showToast(t('calendar.errors.writeFailed'));
    }
  }

  function renderDetails(item: Item) {
    const { title, notes, calendar } = item;
    return (
      <PageScroll>
        <Typography variant="title" selectable>
          {title || t('calendar.untitled')}
        </Typography>
        {children(item)}
        <NotesCard text={notes} />
        <RowGroup>
          {calendar && (
            <Row
              image={<CalendarMark calendar={calendar} variant="dot" />}
              title={calendar.title}
              detail={calendar.isWritable ? calendar.accountName : t('calendar.readOnly')}
            />
          )}
        </RowGroup>
        <RowGroup>
          {writableItem && (
            <Row
              icon="trash-outline"
              title={t(`calendar.deletion.${kind}.confirm`)}
              titleTone="danger"
              onPress={() => void confirmDeletion(item)}
            />
          )}
        </RowGroup>
      </PageScroll>
    );
  }

  return (
    <Page
      title={t(`calendar.${kind}`)}
      actions={writableItem && <EditButton onPress={() => onEdit(writableItem)} />}
    >
      <QueryContent query={query}>
        {(item) =>
          item ? (
            renderDetails(item)
          ) : (
            <Notice
              area="calendar"
              title={t('record.missingTitle')}
              message={t(`calendar.missing.${kind}`)}
            />
          )
        }
      </QueryContent>
    </Page>
  );
}
