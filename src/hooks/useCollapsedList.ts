import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from './useDataQuery';

const COLLAPSED_ITEM_COUNT = 5;

/** Shows the start of a paged history until the user asks for all of it, so that the footer stays in reach. */
export function useCollapsedList<Item>({ data = [], loadMore }: PagedQuery<Item>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: t(isExpanded ? 'common.showLess' : 'common.showEverything'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return {
    items: isExpanded ? data : data.slice(0, COLLAPSED_ITEM_COUNT),
    action: data.length > COLLAPSED_ITEM_COUNT ? toggleAction : undefined,
    onEndReached: isExpanded ? loadMore : undefined,
  };
}
