import {
  calculateForecast,
  listForecastPoints,
  type RetirementPlan,
} from '../../domain/areas/money/retirement';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePalette } from '../../theme/theme';
import { Figure } from '../UI/Figure';
import { LineChart } from '../UI/LineChart';

const LABEL_INTERVAL_COUNTS = [5, 4, 6, 3, 2];

/** Evenly spaced whole ages, since the chart spreads its labels evenly. */
function listAgeLabels({ currentAge, retireAge }: RetirementPlan): string[] {
  const yearCount = retireAge - currentAge;
  const intervalCount = LABEL_INTERVAL_COUNTS.find((count) => yearCount % count === 0) ?? 1;
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    String(currentAge + (index * yearCount) / intervalCount),
  );
}

/** The balance at retirement and its curve. The dashed line is what is paid in. */
export function RetirementForecast({ plan, isCompact }: { plan: RetirementPlan; isCompact?: boolean }) {
  const { t, formatter } = useEnvironment();
  const palette = usePalette();
  const points = listForecastPoints(plan);
  const { balance, paidIn } = calculateForecast(plan);
  const growth = { ...balance, amountMinor: balance.amountMinor - paidIn.amountMinor };
  const amount = formatter.formatWholeMoney(balance);
  return (
    <>
      <Figure
        size={isCompact ? 'title' : 'display'}
        label={t('money.retirement.atAge', { age: plan.retireAge, count: plan.retireAge - plan.currentAge })}
        value={amount}
        detail={t('money.retirement.breakdown', {
          paidIn: formatter.formatWholeMoney(paidIn),
          growth: formatter.formatWholeMoney(growth),
        })}
      />
      <LineChart
        series={[
          {
            values: points.map((point) => point.balance.amountMinor),
            color: palette.areas.money,
            isFilled: true,
          },
          { values: points.map((point) => point.paidIn.amountMinor), color: palette.control, isDashed: true },
        ]}
        labels={isCompact ? [] : listAgeLabels(plan)}
        minimum={0}
        height={isCompact ? 56 : 156}
        accessibilityLabel={t('money.retirement.chart', {
          from: plan.currentAge,
          to: plan.retireAge,
          amount,
        })}
      />
    </>
  );
}
