import { useNavigation } from '@react-navigation/native';

import type { SalesDay } from '../../domain/areas/money/sales';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { capitalizeText } from '../../utils/text';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

export function SalesDayRow({ day }: { day: SalesDay }) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  return (
    <SwipeActions onDelete={() => deleteRecord(day, { message: t('money.sales.deleted') })}>
      <Row
        title={capitalizeText(formatter.formatDate(day.date, 'weekdayShort'))}
        subtitle={t('money.sales.unitCount', { count: day.units, units: formatter.formatNumber(day.units) })}
        value={formatter.formatMoney({ amountMinor: day.proceedsMinor, currency: day.currency })}
        onPress={() => navigation.navigate('SalesDayForm', { id: day.id })}
      />
    </SwipeActions>
  );
}
