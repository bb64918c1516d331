import type { LibraryItem } from '../../domain/areas/library/commands';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { joinDetails } from '../../utils/text';
import { RowAction } from '../Records/RowAction';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { LibraryCover } from './LibraryCover';
import { useAdvanceLibraryItem } from './useAdvanceLibraryItem';

export const LibraryRow = memoByValue(function LibraryRow({ item }: { item: LibraryItem }) {
  const { t, formatter } = useEnvironment();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const advanceAction = useAdvanceLibraryItem(item);
  return (
    <SwipeActions
      onComplete={advanceAction?.onPress}
      onDelete={() => deleteRecord(item, { message: t('library.deleted') })}
    >
      <Row
        image={<LibraryCover format={item.format} width={33} />}
        title={item.title}
        subtitle={joinDetails(t(`library.formats.${item.format}`), item.creator)}
        detail={item.finishedOn ? formatter.formatDate(item.finishedOn, 'short') : undefined}
        trailingControl={
          advanceAction && (
            <RowAction
              label={advanceAction.shortLabel}
              onPress={advanceAction.onPress}
              accessibilityLabel={`${advanceAction.shortLabel}: ${item.title}`}
              icon={item.status === 'queued' ? 'play' : 'checkmark'}
            />
          )
        }
        onPress={() => openRecord(item)}
      />
    </SwipeActions>
  );
});
