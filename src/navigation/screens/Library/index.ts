import { LibraryCard } from '../../../components/Library/LibraryCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { LibraryItemDetailScreen } from './LibraryItemDetailScreen';
import { LibraryItemFormSheet } from './LibraryItemFormSheet';
import { LibraryScreen } from './LibraryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that item. The other parameters fill in a new one. */
      LibraryItemForm:
        { id?: string; title?: string; creator?: string; format?: string; status?: string } | undefined;
    }
  }
}

export const libraryView: AreaView = {
  Card: LibraryCard,
  cardWidth: 'half',
  Screen: LibraryScreen,
  detailScreens: { libraryItem: LibraryItemDetailScreen },
  routes: [defineSheet('LibraryItemForm', 'form/libraryItem', LibraryItemFormSheet)],
};
