import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listWritableCalendars } from '../../domain/areas/calendar/calendarViews';
import type { CalendarKind, DeviceCalendar } from '../../domain/areas/calendar/types';
import type { QueryContext } from '../../domain/context';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import { PERMISSIONS_BY_KIND } from '../../services/calendar/calendarReader';
import { joinDetails } from '../../utils/text';
import { ChoiceField } from '../Form/ChoiceFields';
import type { FieldProps } from '../Form/FieldFrame';
import { PendingSheet } from '../Form/PendingSheet';
import { InlineNotice } from '../UI/InlineNotice';
import { SheetPanel } from '../UI/SheetPanel';
import { CalendarPermissionPrompt } from './CalendarPermissionPrompt';

export interface DeviceItemFormProps<Item> {
  kind: CalendarKind;
  /** Undefined for a new item. */
  id: string | undefined;
  findItem(context: QueryContext, id: string): Promise<Item | null>;
  /** `calendars` is never empty, and starts with the default one. */
  children(item: Item | undefined, calendars: DeviceCalendar[]): ReactNode;
}

/** Asks for the permission, then loads the item and the writable calendars once, before the form mounts. */
export function DeviceItemForm<Item>({ kind, id, findItem, children }: DeviceItemFormProps<Item>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createContext } = useRuntime();
  const { status } = usePermission(PERMISSIONS_BY_KIND[kind]);
  const query = useQuery({
    queryKey: ['editedDeviceItem', kind, id],
    queryFn: async () => ({
      item: id === undefined ? undefined : await findItem(createContext(), id),
      calendars: await listWritableCalendars(createContext(), kind),
    }),
    enabled: status === 'granted',
    gcTime: 0,
    staleTime: 'static',
  });
  const { data } = query;
  if (data && data.item !== null && data.calendars.length > 0) return children(data.item, data.calendars);
  const title = t(`calendar.${id ? 'edit' : 'new'}.${kind}`);
  if (status === undefined || (status === 'granted' && !data))
    return <PendingSheet title={title} query={query} />;
  return (
    <SheetPanel title={title} onClose={navigation.goBack}>
      {status === 'granted' ? (
        <InlineNotice message={t(`calendar.${data?.item === null ? 'missing' : 'noWritable'}.${kind}`)} />
      ) : (
        <CalendarPermissionPrompt kind={kind} />
      )}
    </SheetPanel>
  );
}

/** Hidden while there is only one calendar to choose. */
export function CalendarField<Values extends FieldValues, Output>({
  calendars,
  ...fieldProps
}: FieldProps<Values, Output> & { calendars: DeviceCalendar[] }) {
  if (calendars.length < 2) return null;
  const hasSeveralAccounts = new Set(calendars.map(({ accountName }) => accountName)).size > 1;
  const labels = new Map(
    calendars.map(({ id, title, accountName }) => [
      id,
      joinDetails(title, hasSeveralAccounts && accountName),
    ]),
  );
  return (
    <ChoiceField
      {...fieldProps}
      variant="picker"
      options={[...labels.keys()]}
      getLabel={(id) => labels.get(id) ?? ''}
    />
  );
}
