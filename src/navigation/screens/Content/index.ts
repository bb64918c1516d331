import { ContentCard } from '../../../components/Content/ContentCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { ContentItemDetailScreen } from './ContentItemDetailScreen';
import { ContentItemFormSheet } from './ContentItemFormSheet';
import { ContentScreen } from './ContentScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that item. The other parameters fill in a new one. `status` applies to both. */
      ContentItemForm: { id?: string; title?: string; publishDate?: string; status?: string } | undefined;
    }
  }
}

export const contentView: AreaView = {
  Card: ContentCard,
  cardWidth: 'half',
  Screen: ContentScreen,
  detailScreens: { contentItem: ContentItemDetailScreen },
  routes: [defineSheet('ContentItemForm', 'form/contentItem', ContentItemFormSheet)],
};
