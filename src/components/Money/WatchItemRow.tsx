import {
  describeTriggeredAlert,
  formatPrice,
  listPriceAlerts,
  type WatchItem,
} from '../../domain/areas/money/watchlist';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useNow } from '../../hooks/useNow';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { joinDetails } from '../../utils/text';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

export function WatchItemRow({ item }: { item: WatchItem }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const now = useNow();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const alertText = describeTriggeredAlert(environment, item);
  const age = item.fetchedAt
    ? formatter.formatAge(new Date(item.fetchedAt), now)
    : t('money.watchlist.noPrice');
  return (
    <SwipeActions onDelete={() => deleteRecord(item, { message: t('money.watchlist.deleted') })}>
      <Row
        area="money"
        icon={listPriceAlerts(item).length > 0 ? 'notifications-outline' : 'trending-up-outline'}
        title={item.symbol}
        subtitle={joinDetails(alertText ?? item.name, age)}
        subtitleTone={alertText ? 'warning' : undefined}
        value={item.lastPrice === null ? undefined : formatPrice(formatter, item.lastPrice, item.currency)}
        onPress={() => openRecord(item)}
      />
    </SwipeActions>
  );
}
