import { addDays, type DateRange, type LocalDate } from './localDate';

export const HORIZONS = ['today', 'week', 'month', 'year'] as const;
export type Horizon = (typeof HORIZONS)[number];

const DAY_COUNTS: Record<Horizon, number> = { today: 1, week: 7, month: 30, year: 365 };

export function getHorizonRange(horizon: Horizon, today: LocalDate): DateRange {
  return { from: today, to: addDays(today, DAY_COUNTS[horizon] - 1) };
}
