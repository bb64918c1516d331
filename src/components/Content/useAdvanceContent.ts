import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { setContentStatus, type ContentItem } from '../../domain/areas/content/commands';
import { useCommit } from '../../hooks/useCommit';

const NEXT_STATUSES = { idea: 'drafting', drafting: 'scheduled', scheduled: 'published' } as const;

/** Moves `item` to the next status. Null once it is published. Scheduling without a date opens the form. */
export function useAdvanceContent(
  item: ContentItem,
): { label: string; shortLabel: string; onPress(): void } | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  if (item.status === 'published') return null;
  const status = NEXT_STATUSES[item.status];
  return {
    label: t(`content.advanceTo.${status}`),
    shortLabel: t(`content.advanceToShort.${status}`),
    onPress() {
      if (status === 'scheduled' && item.publishDate === null) {
        navigation.navigate('ContentItemForm', { id: item.id, status });
      } else {
        void commit((context) => setContentStatus(context, item.id, status), t(`content.movedTo.${status}`));
      }
    },
  };
}
