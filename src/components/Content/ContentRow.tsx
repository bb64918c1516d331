import type { ContentItem } from '../../domain/areas/content/commands';
import { describePublishDate, isContentLate } from '../../domain/areas/content/queries';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { joinDetails } from '../../utils/text';
import { RowAction } from '../Records/RowAction';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { contentIcons } from './contentIcons';
import { useAdvanceContent } from './useAdvanceContent';

export const ContentRow = memoByValue(function ContentRow({ item }: { item: ContentItem }) {
  const environment = useEnvironment();
  const { t, today } = environment;
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const advanceAction = useAdvanceContent(item);
  return (
    <SwipeActions
      onComplete={advanceAction?.onPress}
      onDelete={() => deleteRecord(item, { message: t('record.deleted') })}
    >
      <Row
        area="content"
        icon={contentIcons[item.status]}
        title={item.title}
        subtitle={joinDetails(item.channel, describePublishDate(environment, item))}
        subtitleTone={isContentLate(item, today) ? 'danger' : undefined}
        trailingControl={
          advanceAction && (
            <RowAction
              label={advanceAction.shortLabel}
              accessibilityLabel={`${advanceAction.shortLabel}: ${item.title}`}
              icon="arrow-forward"
              onPress={advanceAction.onPress}
            />
          )
        }
        onPress={() => openRecord(item)}
      />
    </SwipeActions>
  );
});
