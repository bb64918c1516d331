import { View } from 'react-native';

import { countDaysLeft, type Countdown } from '../../domain/areas/countdowns/queries';
import { useEnvironment } from '../../hooks/useEnvironment';
import { Typography } from '../UI/Typography';

export interface DayCountProps {
  countdown: Countdown;
  size: 'display' | 'hero';
  alignment: 'flex-start' | 'center' | 'flex-end';
}

/** The days left in large numerals, or the days since once the date has passed. */
export function DayCount({ countdown, size, alignment }: DayCountProps) {
  const { t, formatter, today } = useEnvironment();
  const dayCount = countDaysLeft(countdown, today);
  const count = Math.abs(dayCount);
  return (
    <View accessible style={{ alignItems: alignment }}>
      <Typography variant={size} isTabular tone={dayCount < 0 ? 'secondaryText' : 'text'}>
        {dayCount === 0 ? formatter.formatDay(today) : formatter.formatNumber(count)}
      </Typography>
      {dayCount !== 0 && (
        <Typography variant="caption" tone="secondaryText">
          {t(dayCount > 0 ? 'countdowns.daysLeft' : 'countdowns.daysSince', { count })}
        </Typography>
      )}
    </View>
  );
}
