import { useTranslation } from 'react-i18next';

import { setLibraryStatus, type LibraryItem } from '../../domain/areas/library/commands';
import { useCommit } from '../../hooks/useCommit';

/** Starts a queued item, or finishes one in progress. Null once it is finished. */
export function useAdvanceLibraryItem(
  item: LibraryItem,
): { label: string; shortLabel: string; onPress(): void } | null {
  const { t } = useTranslation();
  const commit = useCommit();
  if (item.status === 'finished') return null;
  const status = item.status === 'queued' ? 'inProgress' : 'finished';
  const message = t(`library.movedTo.${status}`, { title: item.title });
  return {
    label: t(`library.advanceTo.${status}`),
    shortLabel: t(`library.advanceToShort.${status}`),
    onPress: () => void commit((context) => setLibraryStatus(context, item.id, status), message),
  };
}
