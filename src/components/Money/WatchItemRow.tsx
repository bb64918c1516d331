import { formatPrice, listPriceAlerts, type WatchItem } from '../../domain/areas/money/watchlist';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useNow } from '../../hooks/useNow';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { capitalizeText, joinDetails, preventLineBreaks } from '../../utils/text';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

export function WatchItemRow({ item }: { item: WatchItem }) {
  const { t, formatter } = useEnvironment();
  const now = useNow();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const alerts = listPriceAlerts(item);
  const triggeredAlert = alerts.find(({ isTriggered }) => isTriggered);
  const description = triggeredAlert
    ? t(`money.watchlist.triggeredShort.${triggeredAlert.field}`)
    : item.name;
  const age = item.fetchedAt
    ? formatter.formatAge(new Date(item.fetchedAt), now)
    : t('money.watchlist.noPrice');
  return (
    <SwipeActions onDelete={() => deleteRecord(item, { message: t('money.watchlist.deleted') })}>
      <Row
        area="money"
        icon={alerts.length > 0 ? 'notifications-outline' : 'trending-up-outline'}
        title={item.symbol}
        subtitle={description ? joinDetails(description, preventLineBreaks(age)) : capitalizeText(age)}
        subtitleTone={triggeredAlert ? 'warning' : undefined}
        value={item.lastPrice === null ? undefined : formatPrice(formatter, item.lastPrice, item.currency)}
        onPress={() => openRecord(item)}
      />
    </SwipeActions>
  );
}
