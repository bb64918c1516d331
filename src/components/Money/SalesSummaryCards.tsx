import { useState } from 'react';

import type { SalesPeriod, SalesSummary } from '../../domain/areas/money/sales';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePalette } from '../../theme/theme';
import { BarChart } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { ChoiceChips } from '../UI/ChoiceChips';
import { Columns } from '../UI/Columns';
import { Figure } from '../UI/Figure';
import { Stack } from '../UI/Stack';
import { Typography } from '../UI/Typography';

function PeriodFigure({ period: { dayCount, proceeds, units, changeRatio } }: { period: SalesPeriod }) {
  const { t, formatter } = useEnvironment();
  const percent = changeRatio === null ? null : Math.round(changeRatio * 100);

  function describeChange(): string {
    if (percent === null) return t('money.sales.change.unknown');
    if (percent === 0) return t('money.sales.change.none', { dayCount });
    return t(percent > 0 ? 'money.sales.change.up' : 'money.sales.change.down', {
      percent: formatter.formatNumber(Math.abs(percent)),
      dayCount,
    });
  }

  return (
    <Stack gap="xs">
      <Figure
        label={t('money.sales.lastDays', { dayCount })}
        value={formatter.formatMoney(proceeds)}
        detail={t('money.sales.unitCount', { count: units, units: formatter.formatNumber(units) })}
      />
      <Typography
        variant="caption"
        weight="medium"
        tone={percent !== null && percent > 0 ? 'success' : 'secondaryText'}
      >
        {describeChange()}
      </Typography>
    </Stack>
  );
}

/** The 7- and 30-day totals and the daily chart, in one currency at a time. */
export function SalesSummaryCards({ summaries }: { summaries: readonly SalesSummary[] }) {
  const { t, formatter } = useEnvironment();
  const palette = usePalette();
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const summary = summaries.find(({ currency }) => currency === chosenCurrency) ?? summaries[0];
  if (!summary) return null;
  const { currency, range, dailyProceedsMinor, week, month } = summary;
  const bestDayMinor = Math.max(...dailyProceedsMinor);
  const bestDayAmount = formatter.formatMoney({ amountMinor: bestDayMinor, currency });

  return (
    <>
      {summaries.length > 1 && (
        <ChoiceChips
          accessibilityLabel={t('fields.currency')}
          options={summaries.map((option) => option.currency)}
          value={currency}
          getLabel={(option) => option}
          onChange={setChosenCurrency}
        />
      )}
      <Card>
        <Columns>
          <PeriodFigure period={week} />
          <PeriodFigure period={month} />
        </Columns>
      </Card>
      <Card>
        <Figure label={t('money.sales.bestDay')} value={bestDayAmount} />
        <BarChart
          values={dailyProceedsMinor}
          labels={[range.from, range.to].map((date) => formatter.formatDate(date, 'short'))}
          color={palette.areas.money}
          highlightedIndex={dailyProceedsMinor.lastIndexOf(bestDayMinor)}
          height={96}
          accessibilityLabel={t('money.sales.chart', {
            range: formatter.formatDateRange(range),
            amount: bestDayAmount,
          })}
        />
      </Card>
    </>
  );
}
