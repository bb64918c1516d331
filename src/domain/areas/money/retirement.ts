import type { QueryContext } from '../../context';
import type { Money } from '../../numbers/money';
import { deriveRecordId, putRecord, type RecordChange } from '../../records/changes';
import type { FieldsOf, RecordOf } from '../../records/collections';

export type RetirementPlan = FieldsOf<'retirementPlan'>;

export interface ForecastPoint {
  age: number;
  balance: Money;
  /** The starting balance and the contributions. The rest of `balance` is growth. */
  paidIn: Money;
}

/** There is one plan, and every device writes it under this ID. */
const RETIREMENT_PLAN_ID = deriveRecordId('retirementPlan');

export function loadRetirementPlan({ reader }: QueryContext): Promise<RecordOf<'retirementPlan'> | null> {
  return reader.getRecord('retirementPlan', RETIREMENT_PLAN_ID);
}

export function saveRetirementPlan(plan: RetirementPlan): RecordChange[] {
  return [putRecord('retirementPlan', RETIREMENT_PLAN_ID, plan)];
}

/** The plan at `age`, with monthly compounding and a contribution at the end of each month. */
export function calculateForecast(plan: RetirementPlan, age = plan.retireAge): ForecastPoint {
  const { currentBalanceMinor, monthlyContributionMinor, currency } = plan;
  const monthCount = (age - plan.currentAge) * 12;
  const monthlyRate = plan.annualReturnPct / 1200;
  const growthFactor = (1 + monthlyRate) ** monthCount;
  const paidInMinor = currentBalanceMinor + monthlyContributionMinor * monthCount;
  const balanceMinor =
    monthlyRate === 0
      ? paidInMinor
      : currentBalanceMinor * growthFactor + (monthlyContributionMinor * (growthFactor - 1)) / monthlyRate;
  return {
    age,
    balance: { amountMinor: Math.round(balanceMinor), currency },
    paidIn: { amountMinor: paidInMinor, currency },
  };
}

/** One point for each age from `currentAge` to `retireAge`. */
export function listForecastPoints(plan: RetirementPlan): ForecastPoint[] {
  return Array.from({ length: plan.retireAge - plan.currentAge + 1 }, (_, yearCount) =>
    calculateForecast(plan, plan.currentAge + yearCount),
  );
}
