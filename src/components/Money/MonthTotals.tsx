import type { BillsOverview } from '../../domain/areas/money/billQueries';
import type { Money } from '../../domain/numbers/money';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePalette } from '../../theme/theme';
import { Figure } from '../UI/Figure';
import { ProgressBar } from '../UI/ProgressBar';
import { Stack } from '../UI/Stack';
import { AmountPair } from './AmountPair';

/** This month's bills: what is left to pay and what is paid, one line per currency. */
export function MonthTotals({ overview }: { overview: BillsOverview }) {
  const { t, formatter, today, settings } = useEnvironment();
  const palette = usePalette();
  const { dueTotals, paidTotals, dueCount, paidCount } = overview;
  const billCount = dueCount + paidCount;
  const zeroAmount = { amountMinor: 0, currency: (dueTotals[0] ?? paidTotals[0] ?? settings).currency };
  const formatLines = (totals: Money[]) =>
    (totals.length > 0 ? totals : [zeroAmount]).map(formatter.formatMoney).join('\n');
  return (
    <Stack>
      <AmountPair>
        <Figure
          label={t('money.bills.dueInMonth', { month: formatter.formatDate(today, 'month') })}
          value={formatLines(dueTotals)}
        />
        <Figure
          label={
            billCount > 0 ? t('money.bills.paidProgress', { paidCount, billCount }) : t('money.bills.paid')
          }
          value={formatLines(paidTotals)}
        />
      </AmountPair>
      {billCount > 0 && (
        <ProgressBar
          progress={paidCount / billCount}
          color={palette.areas.money}
          accessibilityLabel={t('money.bills.paidProgress', { paidCount, billCount })}
        />
      )}
    </Stack>
  );
}
