import type { Bill, PaidOccurrence } from '../../domain/areas/money/billOccurrences';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePalette } from '../../theme/theme';
import { sumBy } from '../../utils/collections';
import { BarChart } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';

const BAR_COUNT = 6;
const MIN_BAR_COUNT = 3;

/** The latest payments of a bill whose amount varies. `history` is newest first. */
export function PaymentChart({ bill, history }: { bill: Bill; history: readonly PaidOccurrence[] }) {
  const { t, formatter } = useEnvironment();
  const palette = usePalette();
  const { currency } = bill;
  const payments = history
    .filter(({ amount }) => amount.currency === currency)
    .slice(0, BAR_COUNT)
    .reverse();
  const values = payments.map(({ amount }) => amount.amountMinor);
  if (values.length < MIN_BAR_COUNT || new Set(values).size === 1) return null;

  const getLabel = ({ dueDate }: PaidOccurrence) =>
    bill.repeat === 'yearly' ? dueDate.slice(0, 4) : formatter.formatDate(dueDate, 'monthAbbreviation');
  const averageMinor = Math.round(sumBy(values, (value) => value) / values.length);
  return (
    <Card>
      <Figure
        label={t('money.bills.average', { paymentCount: values.length })}
        value={formatter.formatMoney({ amountMinor: averageMinor, currency })}
      />
      <BarChart
        values={values}
        labels={payments.map(getLabel)}
        color={palette.areas.money}
        accessibilityLabel={payments
          .map((payment) => `${getLabel(payment)} ${formatter.formatMoney(payment.amount)}`)
          .join(', ')}
      />
    </Card>
  );
}
