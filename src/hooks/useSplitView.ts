import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';

import type { RecordReference } from '../domain/records/collections';

export interface ListPane {
  selectedId: string | undefined;
  /** Shows a record beside the list. */
  select(reference: RecordReference): void;
}

/** Provided to an area's list while there is room for a detail beside it. */
export const ListPaneContext = createContext<ListPane | null>(null);

/** Provided to a detail that is shown beside its list. The value closes it. */
export const DetailPaneContext = createContext<(() => void) | null>(null);

/** Leaves the current screen: it closes the detail pane, or else goes back. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return useContext(DetailPaneContext) ?? navigation.goBack;
}
