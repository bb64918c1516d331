import { useNavigation } from '@react-navigation/native';

import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Figure } from '../../../components/UI/Figure';
import { IconButton } from '../../../components/UI/IconButton';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import {
  describeTriggeredAlert,
  formatPrice,
  listPriceAlerts,
  removePriceAlert,
  type PriceAlert,
  type WatchItem,
} from '../../../domain/areas/money/watchlist';
import { useCommit } from '../../../hooks/useCommit';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useNow } from '../../../hooks/useNow';
import type { DetailProps } from '../../routeDefinition';

function PriceCard({ item }: { item: WatchItem }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const now = useNow();
  const { lastPrice, fetchedAt } = item;
  const alertText = describeTriggeredAlert(environment, item);
  return (
    <Card>
      <Figure
        size="display"
        label={item.name}
        value={
          lastPrice === null ? t('money.watchlist.noPrice') : formatPrice(formatter, lastPrice, item.currency)
        }
        detail={
          fetchedAt
            ? t('money.watchlist.updated', { age: formatter.formatAge(new Date(fetchedAt), now) })
            : undefined
        }
      />
      {alertText && (
        <Inline>
          <Tag tone="warning" label={alertText} />
        </Inline>
      )}
    </Card>
  );
}

function AlertRow({ item, alert }: { item: WatchItem; alert: PriceAlert }) {
  const { t, formatter } = useEnvironment();
  const commit = useCommit();
  const title = t(`money.watchlist.thresholds.${alert.field}`, {
    price: formatPrice(formatter, alert.threshold, item.currency),
  });
  const distanceText = item.lastPrice
    ? t('money.watchlist.distance', {
        percent: formatter.formatNumber(Math.abs(alert.threshold / item.lastPrice - 1) * 100, 1),
      })
    : undefined;
  return (
    <Row
      area="money"
      icon={alert.field === 'alertAbove' ? 'trending-up-outline' : 'trending-down-outline'}
      title={title}
      subtitle={alert.isTriggered ? t('money.watchlist.reached') : distanceText}
      subtitleTone={alert.isTriggered ? 'warning' : undefined}
      trailingControl={
        <IconButton
          icon="close"
          variant="subtle"
          accessibilityLabel={t('money.watchlist.removeAlert', { title })}
          onPress={() => commit(removePriceAlert(item, alert), t('money.watchlist.alertRemoved'))}
        />
      }
    />
  );
}

export function WatchItemDetailScreen({ record: item }: DetailProps<'watchItem'>) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('WatchItemForm', { id: item.id });
  const alerts = listPriceAlerts(item);
  return (
    <Page title={item.symbol} actions={<EditButton onPress={openForm} />}>
      <PageScroll>
        <PriceCard item={item} />
        <Button label={t('money.watchlist.updatePrice')} onPress={openForm} />
        <Section title={t('money.watchlist.alerts')}>
          {alerts.length === 0 && (
            <Card>
              <InlineNotice
                message={t('money.watchlist.noAlerts')}
                action={{ label: t('common.add'), onPress: openForm }}
              />
            </Card>
          )}
          <RowGroup>
            {alerts.map((alert) => (
              <AlertRow key={alert.field} item={item} alert={alert} />
            ))}
          </RowGroup>
        </Section>
        <DeleteButton record={item} message={t('money.watchlist.deleted')} />
      </PageScroll>
    </Page>
  );
}
