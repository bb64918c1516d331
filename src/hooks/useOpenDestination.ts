import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { getRecordDestination, type Destination } from '../domain/agenda/agendaItem';
import type { RecordReference } from '../domain/records/collections';
import { ListPaneContext } from './useSplitView';

function buildAction(destination: Destination) {
  switch (destination.type) {
    case 'record':
      return StackActions.push('Record', { collection: destination.collection, id: destination.id });
    case 'area':
      return StackActions.push('Area', { area: destination.area, section: destination.section });
    case 'event':
      return StackActions.push('Event', { id: destination.id, date: destination.date });
    case 'reminder':
      return StackActions.push('Reminder', { id: destination.id });
  }
}

/** Opens a destination inside the current tab, or beside the list in a wide window. From a sheet, close the sheet first. */
export function useOpenDestination(): (destination: Destination) => void {
  const container = useContext(NavigationContainerRefContext);
  const listPane = useContext(ListPaneContext);
  return useCallback(
    (destination) => {
      if (listPane && destination.type === 'record') listPane.select(destination);
      else container?.dispatch(buildAction(destination));
    },
    [container, listPane],
  );
}

export function useOpenRecord(): (reference: RecordReference) => void {
  const openDestination = useOpenDestination();
  return useCallback((reference) => openDestination(getRecordDestination(reference)), [openDestination]);
}
