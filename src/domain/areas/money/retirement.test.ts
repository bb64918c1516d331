import { calculateForecast, listForecastPoints } from './retirement';

const plan = {
  currentBalanceMinor: 1_000_000,
  monthlyContributionMinor: 50_000,
  currency: 'USD',
  annualReturnPct: 6,
  currentAge: 40,
  retireAge: 65,
};

test.each([
  [{}, 39_114_668],
  [{ currentBalanceMinor: 2_000_000 }, 43_579_638],
  [{ annualReturnPct: 0 }, 16_000_000],
])('forecasts the plan with %j as %d minor units', (changes, expectedMinor) => {
  expect(calculateForecast({ ...plan, ...changes }).balance.amountMinor).toBe(expectedMinor);
});

test('lists what is paid in at each age, starting from the current balance', () => {
  const points = listForecastPoints({ ...plan, retireAge: 42 });
  expect(points.map(({ paidIn }) => paidIn.amountMinor)).toEqual([1_000_000, 1_600_000, 2_200_000]);
});
